import { generateKeyBetween } from 'fractional-indexing';
import * as v from 'valibot';
import { formatDate } from '../dates';
import { joinPresent } from '../text';
import { declareRecord } from './declare';
import { day, id, line, listOf, maybe, oneOf, prose, refsTo, required } from './fields';

export const TASK_STATUSES = { todo: 'To do', doing: 'Doing', blocked: 'Blocked', done: 'Done' } as const;
export const TASK_LEVELS = { low: 'Low', med: 'Medium', high: 'High' } as const;

export const TITLE_LIMIT = 120;
export const taskTitle = required('Enter a title', TITLE_LIMIT);

function isRank(key: string): boolean {
  try {
    return generateKeyBetween(key, null) > key;
  } catch {
    return false;
  }
}

/** A fractional index, so that a drag rewrites one task only. */
const rank = v.pipe(v.string(), v.regex(/^[0-9A-Za-z]{2,1000}$/), v.check(isRank));

/** A task's scope is Team when it is shared, and Mine otherwise. */
export const task = declareRecord({
  noun: 'Task',
  shareable: true,
  schema: v.object({
    title: taskTitle,
    description: prose(),
    level: v.optional(oneOf(TASK_LEVELS), 'med'),
    status: v.optional(oneOf(TASK_STATUSES), 'todo'),
    /** Set while it is done. Reports go by this, since a later edit says nothing of when the work was finished. */
    doneOn: maybe(day),
    rank,
    dueOn: maybe(day),
    assigneeId: maybe(id),
    /** The element that Annex K tasks with it. */
    unit: line(),
    parentId: maybe(id),
    engagementId: maybe(id),
    promiseId: maybe(id),
    objectiveIds: listOf(id),
  }),
  parts: { assigneeId: 'access', status: 'status', doneOn: 'status', rank: 'rank' },
  title: (t) => t.title,
  summary: ({ status, doneOn, dueOn }) =>
    status === 'done' && doneOn
      ? `Done ${formatDate(doneOn)}`
      : joinPresent([TASK_STATUSES[status], dueOn && `due ${formatDate(dueOn)}`]),
  text: (t) => [t.description, t.unit],
  links: (t) => [
    ...refsTo('task', t.parentId),
    ...refsTo('engagement', t.engagementId),
    ...refsTo('promise', t.promiseId),
    ...refsTo('objective', ...t.objectiveIds),
  ],
  sortKey: (t) => t.rank,
});

/** Where this user dragged a team task in Mine. It has the task's id. */
export const taskOrder = declareRecord({
  noun: 'Task order',
  shareable: false,
  schema: v.object({ rank }),
  title: () => 'Task order',
  text: () => [],
  sortKey: (order) => order.rank,
});
