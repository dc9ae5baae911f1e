import { fold, words } from '../text';
import { type Stored, titleOf, typeOf } from './catalog';

/** Filters records to those that hold every typed word, whatever its case or accents. Remembers their folded text. */
export function createMatcher() {
  const folded = new WeakMap<Stored, string>();
  function textOf(record: Stored): string {
    const text = folded.get(record) ?? fold([titleOf(record), ...typeOf(record.kind).text(record)].join('\n'));
    folded.set(record, text);
    return text;
  }
  return <Record extends Stored>(records: readonly Record[], query: string): readonly Record[] => {
    const wanted = words(query);
    if (wanted.length === 0) return records;
    return records.filter((record) => wanted.every((word) => textOf(record).includes(word)));
  };
}
