import { dateTimeGroup, formatDate, formatDateTime } from '../dates';
import { sentences } from '../documents/annex/wording';
import { type DocumentModel, facts, title } from '../documents/model';
import { formatMgrs } from '../geo/mgrs';
import { currentMission } from '../mission/picture';
import { trackRecord } from '../promises/ledger';
import { type Stored, summaryOf, titleOf } from '../records/catalog';
import { RATINGS } from '../records/contact';
import { ENGAGEMENT_NAMES } from '../records/engagement';
import { waterSupply } from '../sites/reading';
import type { Store } from '../store/store';
import { joinPresent } from '../text';
import type { Brief } from './brief';
import { noteLines } from './notes';

const GIST = 240;

/** What came of a meeting, short enough to leave the brief one page. */
export function gistOf({ outcome, notes, objectives }: Stored<'engagement'>): string {
  const text = sentences(...noteLines(outcome || notes || objectives || 'Nothing was written down'));
  return text.length > GIST ? `${text.slice(0, GIST)}…` : text;
}

const lines = (texts: string[]) => joinPresent(texts, '\n');

/** The brief on paper, since phones often stay outside. */
export function briefDocument(store: Store, brief: Brief): DocumentModel {
  const { engagement, people } = brief;
  const { startAt, place, position } = engagement;
  const name = joinPresent(['Meeting brief', people.map(titleOf).join(', ')], ': ');
  const describe = (person: Stored<'contact'>) =>
    joinPresent(
      [
        joinPresent([person.name, summaryOf(person)], ', '),
        person.rating && RATINGS[person.rating - 1],
        trackRecord(store.linkedTo('promise', person.id), 'theirs'),
        person.notes,
      ],
      '. ',
    );
  const pledge = (each: Stored<'promise'>) => {
    const who = people.length > 1 && people.find(({ id }) => id === each.contactId)?.name;
    return `${each.text} (${joinPresent([summaryOf(each), who])})`;
  };
  const visit = (each: Stored<'assessment'>) =>
    joinPresent([
      store.get('site', each.siteId)?.name ?? titleOf(each),
      summaryOf(each),
      waterSupply(each.answers)?.text,
    ]);
  // One table, since headings would push it past a page.
  const blocks = [
    title(name),
    facts({
      [ENGAGEMENT_NAMES[engagement.type]]:
        `${formatDateTime(startAt)} local (${dateTimeGroup(startAt, currentMission(store)?.zone)})`,
      Where: joinPresent([place, position && formatMgrs(position)], ', '),
      Who: lines(people.map(describe)),
      Interpreter: engagement.interpreter,
      'Also attending': engagement.attendees,
      Objectives: lines([engagement.objectives, ...brief.supports.map(({ text }) => `Supports: ${text}`)]),
      'Talking points': engagement.talkingPoints,
      'Do not promise': engagement.doNotPromise,
      'Open promises': lines(brief.promises.map(pledge)),
      'Requests, not promised': lines(brief.requests.map(pledge)),
      'Last meetings': lines(brief.meetings.map((meeting) => `${formatDate(meeting.startAt)}: ${gistOf(meeting)}`)),
      Sites: lines(brief.visits.map(visit)),
      'What we learned': lines(brief.findings.map(titleOf)),
      'Worth asking': lines(brief.questions.map(({ question }) => question)),
    }),
  ];
  return { title: name, notice: engagement.sample ? 'FICTIONAL SAMPLE' : undefined, parts: [{ blocks }] };
}
