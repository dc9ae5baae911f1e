/** The sample gives way once the user has records of their own, so that it never enters their trends or bests. */
export function ownOrSample<Item extends { sample: boolean }>(records: readonly Item[]): readonly Item[] {
  const own = records.filter(({ sample }) => !sample);
  return own.length > 0 ? own : records;
}
