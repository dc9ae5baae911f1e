/** The distinct lines of some notes, without their bullets. */
export const noteLines = (notes: string) => [
  ...new Set(notes.split('\n').flatMap((line) => line.replace(/^\s*[-*•]\s+/, '').trim() || [])),
];
