import * as v from 'valibot';
import type { Fields } from '../records/declare';
import type { Ref } from '../records/fields';
import type { Access, Write } from '../records/permissions';
import { type Ancestry, ancestry, covered, type Heads, markOf, merge, type Version, winner } from './version';

/** A record's heads by part. An editor holds on to these as they were when it opened. */
export type Parts = Readonly<Record<string, Heads>>;

export const parts = v.custom<Parts>(
  (value) => typeof value === 'object' && value !== null && Object.values(value).every(Array.isArray),
);

/** A version and the part that it belongs to. */
export interface Placed {
  part: string;
  version: Version;
}

export const keyOf = ({ kind, id }: Ref) => `${kind}/${id}`;

export const versionsIn = (of: Parts): Placed[] =>
  Object.entries(of).flatMap(([part, heads]) => heads.map((version) => ({ part, version })));

export function mergeInto(of: Parts, newcomers: readonly Placed[]): Parts {
  if (newcomers.length === 0) return of;
  const merged = { ...of };
  for (const { part, version } of newcomers) merged[part] = merge(merged[part] ?? [], version);
  return merged;
}

/** The heads of `of` that `by` neither holds nor follows. */
export const uncovered = (of: Parts, by: Parts) =>
  versionsIn(of).filter(({ part, version }) => !covered(by[part], version));

export const accessOf = (of: Parts) => (winner(of.access)?.body ?? null) as Access | null;

/** Whether this part is content of a record that is final. */
export const isFrozen = (of: Parts, part: string) =>
  part !== 'access' && part !== 'final' && winner(of.final)?.body.status === 'final';

/** It was added by someone who had not seen that the record is final. */
export const isLate = (of: Parts, part: string) =>
  isFrozen(of, part) && markOf(winner(of[part])) !== markOf(winner(of.final));

/** The question that `canWrite` is asked about a new body for one of these parts. */
export const writeOf = (of: Parts, part: string, body: Fields): Write => ({
  part,
  access: accessOf(of),
  first: !of[part]?.length,
  nextAccess: part === 'access' ? (body as unknown as Access) : undefined,
});

export const PRESENCE_STATES = ['shared', 'unshared', 'purged'] as const;

/** The body of the `presence` part, which a record lacks until it is first unshared or purged. */
export type Presence = {
  state: (typeof PRESENCE_STATES)[number];
  /** What its author had seen of each part, so that an edit they had not seen is kept for its own author. */
  follows: Record<string, Ancestry>;
};

export const presenceOf = (version: Version) => version.body as Presence;

export function presence(state: Presence['state'], seen: Parts): Presence {
  const follows = Object.entries(seen).map(([part, heads]) => [part, ancestry(heads)]);
  return { state, follows: Object.fromEntries(follows) };
}

/** A tombstone beats whatever was concurrent with it, whatever the clocks said. */
export function removalOf(of: Parts): 'purged' | 'unshared' | undefined {
  const states = of.presence?.map((head) => presenceOf(head).state) ?? [];
  return (['purged', 'unshared'] as const).find((state) => states.includes(state));
}

/** All that stays of a removed record: that it is gone, and who may say otherwise. */
export const clearIfRemoved = (of: Parts): Parts =>
  removalOf(of) ? { access: of.access ?? [], presence: of.presence ?? [] } : of;
