import * as v from 'valibot';
import { isKind, typeOf } from '../records/catalog';
import type { Ref } from '../records/fields';
import { type Actor, canWrite, type Role } from '../records/permissions';
import { joinFields } from '../store/entry';
import { accessOf, mergeInto, type Parts, type Placed, PRESENCE_STATES, removalOf, writeOf } from './parts';
import { counterOf, covered } from './version';

export interface Offered extends Placed {
  /** The server once accepted it, so its author had the right then, whoever owns the record now. */
  settled?: boolean;
}

export interface Judges {
  /** Who hands the versions over. Absent for a file. */
  carrier?: Actor;
  /** An author's role; a former member counts as a member. Absent where only the carrier is in question. */
  roleOf?(userId: string): Role;
}

/** Concurrent heads of one part are about one per device. */
const HEAD_LIMIT = 100;

/** Names become object keys and database keys. */
export const isName = (name: string) => /^[^/\p{C}]{1,200}$/u.test(name) && !(name in Object.prototype);

const name = v.pipe(v.string(), v.check(isName));
const vector = v.record(v.string(), v.pipe(v.number(), v.safeInteger(), v.minValue(1)));

const BODIES: Record<string, v.GenericSchema> = {
  access: v.object({ ownerId: name }),
  presence: v.object({
    state: v.picklist(PRESENCE_STATES),
    follows: v.record(v.string(), v.object({ vv: vector, lost: vector })),
  }),
};

/** The last instant that a `Date` can hold. */
const END_OF_TIME = 8.64e15;

export function wellFormed({ part, version }: Placed): boolean {
  const names = [part, version.author, ...Object.keys(version.vv), ...Object.keys(version.lost)];
  if (!names.every(isName) || !(counterOf(version) >= 1) || !(Math.abs(version.at) < END_OF_TIME)) return false;
  return !BODIES[part] || v.is(BODIES[part], version.body);
}

function permitted(before: Parts, now: Parts, { part, version, settled }: Offered, judges: Judges): boolean {
  const removal = removalOf(now);
  if (removal && (part !== 'presence' || removalOf(before) === 'purged')) return false;
  const write = { ...writeOf(now, part, version.body), first: !before[part]?.length };
  if (part !== 'access' && !write.access) return false;
  if (judges.carrier && !canWrite(judges.carrier, write)) return false;
  if (!judges.roleOf || settled) return true;
  // Whoever unshares keeps the only copy, so not even a lead may do it for someone else.
  if (part === 'presence' && version.body.state !== 'purged') return version.author === write.access?.ownerId;
  // A record may have been handed over before it ever left its author's hands.
  const access = before.access || part === 'access' ? write.access : { ownerId: version.author };
  return canWrite({ userId: version.author, role: judges.roleOf(version.author) }, { ...write, access });
}

/** Access and presence decide what else may be written, so they go first; a tombstone is lifted before all. */
function inOrder<Each extends Placed>(held: Parts, offered: readonly Each[]): Each[] {
  const gates = removalOf(held) ? ['access', 'presence'] : ['presence', 'access'];
  return [...offered].sort((a, b) => gates.indexOf(b.part) - gates.indexOf(a.part));
}

/** Those of the offered versions that `held` lacks and that may be merged into it. */
export function permittedAmong<Each extends Offered>(held: Parts, offered: readonly Each[], judges: Judges): Each[] {
  let now = held;
  return inOrder(held, offered).filter((each) => {
    if (covered(now[each.part], each.version) || !permitted(held, now, each, judges)) return false;
    now = mergeInto(now, [each]);
    return true;
  });
}

function readable(kind: string, of: Parts): boolean {
  if (!accessOf(of)) return false;
  if (removalOf(of)) return true;
  return Boolean(of.main) && (!isKind(kind) || v.is(typeOf(kind).schema, joinFields(typeOf(kind), of)));
}

/** The one gate for versions from elsewhere, on the server and in a file import. Returns those to merge. */
export function admit<Each extends Offered>(
  record: Ref,
  held: Parts,
  offered: readonly Each[],
  judges: Judges,
): Each[] {
  const { kind, id } = record;
  if (!isName(kind) || !isName(id) || (isKind(kind) && !typeOf(kind).shareable)) return [];
  const counts = new Map<string, number>();
  const fits = ({ part }: Placed) => (counts.set(part, (counts.get(part) ?? 0) + 1).get(part) ?? 0) <= HEAD_LIMIT;
  const allowed = permittedAmong(held, offered.filter(wellFormed).filter(fits), judges);
  const merged = mergeInto(held, allowed);
  if (removalOf(merged)) return allowed;
  const readsIn = (others: Parts) => (each: Each) => readable(kind, { ...others, [each.part]: [each.version] });
  if (held.main) return allowed.filter(readsIn(held));
  // A new record stands or falls whole, since its parts need each other.
  const losers = allowed.filter(({ part }) => (merged[part]?.length ?? 0) > 1);
  return readable(kind, merged) && losers.every(readsIn(merged)) ? allowed : [];
}
