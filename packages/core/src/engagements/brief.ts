import { plainDate } from '../dates';
import { coverageOf, MATRIX } from '../frameworks/coverage';
import { guideTo } from '../frameworks/guide';
import { groupOf, inLedgerOrder } from '../promises/ledger';
import type { Stored } from '../records/catalog';
import { wasHeld } from '../records/engagement';
import type { Store } from '../store/store';
import { words } from '../text';

type Engagement = Stored<'engagement'>;

const MEETINGS = 3;
const FINDINGS = 5;
const QUESTIONS = 4;

const live = <Record extends Stored>(record: Record | undefined) => (record && !record.deleted ? [record] : []);
const unique = <Item>(items: Item[]) => [...new Set(items)];

export type Brief = ReturnType<typeof briefFor>;

/** What to know before walking into a meeting, gathered from the records about the people in it. */
export function briefFor(store: Store, engagement: Engagement) {
  const people = engagement.contactIds.flatMap((id) => live(store.get('contact', id)));
  const held = unique(people.flatMap(({ id }) => store.linkedTo('engagement', id)))
    .filter((meeting) => meeting.id !== engagement.id && wasHeld(meeting, store.clock.now()))
    .sort((a, b) => b.startAt.localeCompare(a.startAt));
  const learned = unique(held.flatMap(({ id }) => store.linkedTo('finding', id)));

  // A promise from one of their meetings that names nobody may well be theirs.
  const unnamed = held.flatMap(({ id }) => store.linkedTo('promise', id)).filter(({ contactId }) => !contactId);
  const today = plainDate(store.clock.now());
  const pledges = inLedgerOrder([...people.flatMap(({ id }) => store.linkedTo('promise', id)), ...unnamed], today);

  return {
    engagement,
    people,
    meetings: held.slice(0, MEETINGS),
    findings: learned.slice(0, FINDINGS),
    visits: latestVisits(store, people, held),
    promises: pledges.filter(({ status }) => status === 'promised'),
    requests: pledges.filter((pledge) => groupOf(pledge, today) === 'requested'),
    supports: engagement.objectiveIds.flatMap((id) => live(store.get('objective', id))),
    questions: questionsFor(
      store,
      [engagement.objectives, ...people.flatMap((p) => [p.role, p.organisation])],
      learned,
    ),
  };
}

/** The latest assessment of each site that these people look after, or were met at. */
function latestVisits(store: Store, people: Stored<'contact'>[], meetings: Engagement[]) {
  const siteIds = unique([
    ...people.flatMap(({ id }) => store.linkedTo('site', id)).map(({ id }) => id),
    ...[...people, ...meetings].flatMap(({ id }) => store.linkedTo('assessment', id)).map(({ siteId }) => siteId),
  ]);
  const visits = siteIds.flatMap((id) => store.linkedTo('assessment', id).slice(0, 1));
  return visits.sort((a, b) => b.visitedAt.localeCompare(a.visitedAt)).slice(0, MEETINGS);
}

/** One question for each of the gaps that these people are likeliest to fill, never two from one variable. */
function questionsFor(store: Store, about: string[], learned: Stored<'finding'>[]) {
  const coverage = coverageOf(store.list('finding'), store.clock.now());
  // Five letters make "governor" meet "government".
  const stems = (text: string) =>
    new Set(
      words(text)
        .filter((word) => word.length > 4)
        .map((word) => word.slice(0, 5)),
    );
  const topics = stems(about.join(' '));
  const gaps = MATRIX.filter((cell) => coverage(cell).count === 0 || coverage(cell).stale).map((cell) => {
    const { belongs, questions } = guideTo(cell);
    const onTopic = [...stems(`${belongs} ${questions.join(' ')}`)].filter((stem) => topics.has(stem)).length;
    const known = learned.filter(({ pmesii }) => pmesii === cell.pmesii).length;
    // Asking civilians about armed forces unprompted looks like intelligence collection.
    const caution = cell.pmesii === 'military' && known === 0 ? 10 : 0;
    return {
      cell,
      question: questions[0] ?? '',
      stale: coverage(cell).stale,
      score: 2 * onTopic + Math.min(known, 3) - caution,
    };
  });
  const best = gaps.sort((a, b) => b.score - a.score).filter(({ score }) => score >= 0);
  return best.filter((gap) => gap === best.find(({ cell }) => cell.pmesii === gap.cell.pmesii)).slice(0, QUESTIONS);
}
