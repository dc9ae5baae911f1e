import type { Line } from './lines';

export const PARAGRAPH_NUMBER = /^([A-Z]|\d{1,2})[-–](\d{1,3})\.(?: |$|(?=[A-Z]))/;

const CROSS_REFERENCE = /\b(?:figures?|tables?|paragraphs?|pages?|[A-Z]{2,4})$/;
const LOOK_BACK = 80;

interface Candidate {
  at: number;
  label: string;
  chapter: number;
  number: number;
  score: number;
  before?: Candidate;
}

/** How well one number follows another. Undefined when it cannot. */
function step(from: Candidate, to: Candidate): number | undefined {
  if (to.chapter === from.chapter) return to.number > from.number ? 1 / (to.number - from.number) : undefined;
  return to.chapter > from.chapter ? (to.number === 1 ? 0.5 : 0.01) : undefined;
}

/**
 * The lines that start numbered paragraphs, with their numbers. "G-9." and a wrapped "figure 1-1." look the same,
 * so the numbers taken are those that make the longest rising run.
 */
export function paragraphStarts(lines: readonly Line[]): Map<number, string> {
  const candidates: Candidate[] = [];
  for (const [at, { text }] of lines.entries()) {
    const [, chapter, number] = PARAGRAPH_NUMBER.exec(text) ?? [];
    if (!chapter) continue;
    const previous = lines[at - 1]?.text ?? '';
    const wrapped = /[a-z]/.test(previous) && CROSS_REFERENCE.test(previous.slice(-12));
    const doubt = (wrapped ? 0.4 : 0) + (text.length < 8 ? 0.4 : 0);
    const candidate: Candidate = {
      at,
      label: `${chapter}-${number}`,
      // Appendixes follow chapters.
      chapter: Number(chapter) || 100 + chapter.charCodeAt(0),
      number: Number(number),
      score: 1 - doubt,
    };
    for (const before of candidates.slice(-LOOK_BACK)) {
      const score = before.score + (step(before, candidate) ?? Number.NaN) - doubt;
      if (score >= candidate.score) Object.assign(candidate, { score, before });
    }
    candidates.push(candidate);
  }
  const run: [number, string][] = [];
  let last = candidates.reduce<Candidate | undefined>(
    (best, next) => (best && best.score > next.score ? best : next),
    undefined,
  );
  for (; last; last = last.before) run.push([last.at, last.label]);
  return new Map(run.reverse());
}
