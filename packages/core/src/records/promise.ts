import * as v from 'valibot';
import { formatDate } from '../dates';
import { firstLine, joinPresent } from '../text';
import { declareRecord } from './declare';
import { day, id, maybe, oneOf, PROSE_LIMIT, prose, refsTo, required } from './fields';

/** Who would have to deliver. */
export const SIDES = { ours: 'We deliver', theirs: 'They deliver' } as const;

export const PROMISE_STATUSES = {
  requested: 'Requested',
  promised: 'Promised',
  kept: 'Kept',
  broken: 'Broken',
  declined: 'Declined',
} as const;

export type Side = keyof typeof SIDES;
export type PromiseStatus = keyof typeof PROMISE_STATUSES;

// Treating a request as a promise is how teams lose trust, so only `promised` ever says "owe".
const WORDING: Record<PromiseStatus, Record<Side, string>> = {
  requested: { ours: 'They asked us', theirs: 'We asked them' },
  promised: { ours: 'We owe', theirs: 'They owe' },
  kept: { ours: 'We delivered', theirs: 'They delivered' },
  broken: { ours: 'We did not deliver', theirs: 'They did not deliver' },
  declined: { ours: 'We declined', theirs: 'They declined' },
};

export const standingOf = ({ side, status }: { side: Side; status: PromiseStatus }) => WORDING[status][side];

/** Nobody ever agreed to it. */
export const isRequest = ({ status }: { status?: PromiseStatus }) => status === 'requested' || status === 'declined';

export const isSettled = ({ status }: { status?: PromiseStatus }) => status !== 'requested' && status !== 'promised';

function timingOf(p: { status: PromiseStatus; dueOn: string | null; settledOn: string | null }) {
  if (isSettled(p) && p.settledOn) return formatDate(p.settledOn);
  return p.dueOn && `${p.status === 'requested' ? 'wanted by' : 'due'} ${formatDate(p.dueOn)}`;
}

/** The least that makes a promise, as it is jotted down inside an engagement. */
export const promiseCore = {
  text: required('Write what was asked or promised', PROSE_LIMIT),
  side: oneOf(SIDES, 'Choose who would deliver'),
  status: v.optional(oneOf(PROMISE_STATUSES), 'requested'),
  dueOn: maybe(day),
};

export const promise = declareRecord({
  noun: 'Promise',
  shareable: true,
  schema: v.object({
    ...promiseCore,
    /** The day it was promised or, for a request, asked. */
    madeOn: maybe(day),
    /** The day it was kept, broken or declined. */
    settledOn: maybe(day),
    contactId: maybe(id),
    engagementId: maybe(id),
    notes: prose(),
  }),
  title: (p) => firstLine(p.text),
  summary: (p) => joinPresent([standingOf(p), timingOf(p)]),
  text: (p) => [p.text, p.notes],
  links: (p) => [...refsTo('contact', p.contactId), ...refsTo('engagement', p.engagementId)],
  placedBy: (p) => [...refsTo('engagement', p.engagementId), ...refsTo('contact', p.contactId)],
  sortKey: (p) => p.dueOn ?? 'undated',
});
