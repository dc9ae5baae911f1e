import { DAY } from '../clock';
import { plainDate, toDate } from '../dates';
import type { Input, Kind } from '../records/catalog';
import type { Position } from '../records/fields';
import type { Transaction } from '../store/transaction';
import { PLACES } from './island';

/** Sample records have fixed ids, so that one part of the sample can link to another. */
export const sampleId = (name: string) => `sample-${name}`;

export const at = (place: keyof typeof PLACES) => ({
  place: PLACES[place].name,
  position: [...PLACES[place].position] as Position,
});

/** Dates count from today, so the sample always looks current. */
export function sampleKit(tx: Transaction) {
  const day = (offset: number) => plainDate(tx.store.clock.now() + offset * DAY);
  return {
    day,
    time: (offset: number, clock: string) => toDate(`${day(offset)}T${clock}`).toISOString(),
    add: <K extends Kind>(kind: K, name: string, input: Input<K>) =>
      tx.create(kind, input, { id: sampleId(name), sample: true }),
  };
}
