import { formatDate, formatDateTime } from '../dates';
import { toMgrs } from '../geo/mgrs';
import { type Stored, titleOf } from '../records/catalog';
import { ENGAGEMENT_NAMES, ENGAGEMENT_STATUSES } from '../records/engagement';
import type { Position } from '../records/fields';
import { ACCURACY, cellName, RELIABILITY } from '../records/finding';
import { TASK_LEVELS, TASK_STATUSES } from '../records/task';
import { present } from '../store/actions';
import type { Store } from '../store/store';
import { joinPresent } from '../text';
import { LIMITS, type Source } from './protocol';

/** Nothing else can be attached: not fitness results, and not a contact's own card. */
export const ATTACHABLE = ['mission', 'engagement', 'finding', 'task'] as const;
export type Attachable = Stored<(typeof ATTACHABLE)[number]>;

type Lines = Record<string, string | null>;

const where = ({ place, position }: { place: string; position: Position | null }) =>
  joinPresent([place, position && toMgrs(position)], ', ');

function contactsOf(store: Store, ids: readonly string[]): string {
  const contacts = present(store, 'contact', ids);
  return contacts.map(({ name, role, organisation }) => joinPresent([name, role, organisation], ', ')).join('; ');
}

function linesOf(store: Store, record: Attachable): Lines {
  switch (record.kind) {
    case 'mission':
      return {
        'Supported unit': record.supportedUnit,
        Mission: record.statement,
        'Commander’s intent': record.intent,
        Objectives: store.linkedTo('objective', record.id).map(titleOf).join('; '),
        Team: record.team,
        'Team’s mission': record.teamMission,
      };
    case 'engagement':
      return {
        [ENGAGEMENT_NAMES[record.type]]: `${formatDateTime(record.startAt)} (${ENGAGEMENT_STATUSES[record.status]})`,
        Place: where(record),
        With: contactsOf(store, record.contactIds),
        Objectives: record.objectives,
        Notes: record.notes,
        Outcome: record.outcome,
      };
    case 'finding':
      return {
        [cellName(record)]: record.text,
        'So what': record.implication,
        Place: where(record),
        'As of': formatDate(record.asOf),
        Confidence: joinPresent(
          [record.reliability && RELIABILITY[record.reliability], record.accuracy && ACCURACY[record.accuracy]],
          '; ',
        ),
      };
    case 'task':
      return {
        Task: record.title,
        Details: record.description,
        Status: `${TASK_STATUSES[record.status]}, ${TASK_LEVELS[record.level].toLowerCase()} priority`,
        Due: record.dueOn && formatDate(record.dueOn),
        Unit: record.unit,
      };
  }
}

export const shorten = (text: string, limit: number) => (text.length > limit ? `${text.slice(0, limit - 1)}…` : text);

/** A record as the text that is sent: one `Label: value` a line. */
export function describeRecord(store: Store, record: Attachable): Source {
  const lines = Object.entries(linesOf(store, record)).flatMap(([label, value]) =>
    value ? `${label}: ${value.replace(/\s+/g, ' ')}` : [],
  );
  const { kind, id } = record;
  return { kind, id, title: shorten(titleOf(record), 80), text: shorten(lines.join('\n'), LIMITS.sourceText) };
}
