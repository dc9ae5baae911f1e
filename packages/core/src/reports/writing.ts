import { formatDate } from '../dates';
import type { NewSection } from '../documents/actions';
import { oneLine, placeName, sentences } from '../documents/annex/wording';
import { SOURCE_LIMIT } from '../documents/records';
import { gistOf } from '../engagements/brief-document';
import { type Kind, type Stored, summaryOf, titleOf } from '../records/catalog';
import { ENGAGEMENT_NAMES } from '../records/engagement';
import { conditionText, waterSupply } from '../sites/reading';
import { present } from '../store/actions';
import type { Store } from '../store/store';
import { count, firstLine, joinPresent } from '../text';

export interface Report {
  title: string;
  sections: NewSection[];
}

/** The records that a report may draw on: the real ones or the sample's, never a mix. */
export interface Scope {
  store: Store;
  all<K extends Kind>(kind: K): Stored<K>[];
}

export const scopeOf = (store: Store, sample: boolean): Scope => ({
  store,
  all: (kind) => store.list(kind).filter((record) => record.sample === sample),
});

/** Beyond this a list stops being read, and says how many it leaves out. */
const MOST_LINES = 200;

/** A section with one bullet a record. */
export function listing(heading: string, lines: (readonly [record: Stored, text: string])[]): NewSection {
  const kept = lines.slice(0, MOST_LINES);
  const rest = lines.length - kept.length;
  const bullets = kept.map(([, text]) => `- ${oneLine(text).replaceAll('|', '/').slice(0, 1200)}`);
  return {
    heading,
    body: joinPresent([bullets.join('\n'), rest > 0 && `${count(rest, 'more record')} not listed.`], '\n\n'),
    sources: kept.map(([record]) => record),
  };
}

export const each = <Record extends Stored>(records: readonly Record[], write: (record: Record) => string) =>
  records.map((record) => [record as Stored, write(record)] as const);

export function tabled(heading: string, rows: string[][], sources: readonly Stored[] = []): NewSection {
  const body = rows.map((row) => `| ${row.map((cell) => oneLine(cell).replaceAll('|', '/')).join(' | ')} |`).join('\n');
  return { heading, body: rows.length > 1 ? body : '', sources: sources.slice(0, SOURCE_LIMIT) };
}

export const namesOf = (store: Store, ids: readonly string[]) =>
  present(store, 'contact', ids)
    .map(({ name }) => name)
    .join(', ');

export function meetingLine(store: Store, meeting: Stored<'engagement'>, held = true): string {
  const who = namesOf(store, meeting.contactIds);
  const where = placeName(meeting.place, meeting.position);
  const opening = joinPresent(
    [`${formatDate(meeting.startAt)}: ${ENGAGEMENT_NAMES[meeting.type]}`, who && `with ${who}`, where && `at ${where}`],
    ' ',
  );
  const result =
    held && (meeting.outcome || meeting.notes) && `${meeting.outcome ? 'Outcome' : 'Notes'}: ${gistOf(meeting)}`;
  return sentences(opening, firstLine(meeting.objectives), result);
}

export const promiseLine = (store: Store, promise: Stored<'promise'>) =>
  `${promise.text} (${joinPresent([summaryOf(promise), namesOf(store, [promise.contactId ?? ''])], '; ').replace(' · ', ', ')})`;

export const taskLine = (task: Stored<'task'>) =>
  `${task.title} (${joinPresent([summaryOf(task), task.unit], '; ').replace(' · ', ', ')})`;

export function visitLine(store: Store, visit: Stored<'assessment'>): string {
  const site = store.get('site', visit.siteId);
  const where = site && !site.deleted ? ` of ${placeName(site.name, site.position)}` : '';
  return sentences(
    `${formatDate(visit.visitedAt)}: ${titleOf(visit)}${where}`,
    `Condition: ${conditionText(visit.condition).toLowerCase()}`,
    waterSupply(visit.answers)?.text,
    visit.photos.length > 0 && `${count(visit.photos.length, 'photo')} taken`,
  );
}
