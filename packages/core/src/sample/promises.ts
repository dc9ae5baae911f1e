import { learnedOn } from '../engagements/actions';
import type { PromiseStatus, Side } from '../records/promise';
import type { Transaction } from '../store/transaction';
import { sampleId, sampleKit } from './kit';

const PROMISES: [side: Side, status: PromiseStatus, contact: string, meeting: string, dueIn: number, text: string][] = [
  ['ours', 'promised', 'orlu', 'first-call', -2, 'Engineer survey of the east pump'],
  ['theirs', 'promised', 'orlu', 'first-call', 3, 'List of displaced families'],
  ['theirs', 'kept', 'orlu', 'first-call', -12, 'Open the sports hall as a shelter'],
  ['ours', 'requested', 'orlu', 'first-call', 7, 'A tanker of diesel for the district'],
  ['theirs', 'promised', 'serrano', 'clinic-visit', 1, 'Daily counts of diarrhoea cases'],
  ['ours', 'kept', 'lund', 'coordination', -6, 'A count of the families on the river flats'],
  ['ours', 'declined', 'vanu', 'market-walk', 2, 'A guard for the traders’ warehouse'],
];

export function addPromises(tx: Transaction): void {
  const { add, day } = sampleKit(tx);
  for (const [index, [side, status, contact, meeting, dueIn, text]] of PROMISES.entries()) {
    const madeOn = learnedOn(tx.get('engagement', sampleId(meeting))?.startAt, tx.store.clock.now());
    add('promise', `promise-${index + 1}`, {
      text,
      side,
      status,
      dueOn: day(dueIn),
      madeOn,
      settledOn: { kept: day(dueIn), declined: madeOn }[status as string],
      contactId: sampleId(contact),
      engagementId: sampleId(meeting),
    });
  }
}
