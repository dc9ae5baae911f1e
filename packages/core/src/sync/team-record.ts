import type { Ref } from '../records/fields';
import { clearIfRemoved, mergeInto, type Parts, type Placed, removalOf, versionsIn } from './parts';
import type { Change, Sent } from './protocol';
import { changedFields, idOf, keepsFields, winner } from './version';

interface Arrival {
  seq: number;
  /** Who pushed it, when that was not its author. */
  carrier?: string;
  /** The part has had one head at a time since this point, and these fields changed at these later ones. */
  line?: { from: number; fields: Record<string, number> };
}

/** A record as the server keeps it. */
export interface TeamRecord extends Ref {
  /** Where its last change is in the team's log. */
  seq: number;
  parts: Parts;
  /** By `part/version`. */
  arrivals: Record<string, Arrival>;
  /** When a tombstone last cleared it. */
  clearedSeq: number;
  /** When it went in the trash, by the server's clock, which no device can set. */
  deletedAt: number | null;
}

const arrivalKey = ({ part, version }: Placed) => `${part}/${idOf(version)}`;

export const blankRecord = ({ kind, id }: Ref): TeamRecord => ({
  kind,
  id,
  seq: 0,
  parts: {},
  arrivals: {},
  clearedSeq: 0,
  deletedAt: null,
});

function onlyHead({ parts, arrivals }: TeamRecord, part: string) {
  const [version, rival] = parts[part] ?? [];
  return version && !rival ? { version, ...(arrivals[arrivalKey({ part, version })] as Arrival) } : undefined;
}

function lineTo({ part, version }: Placed, before: TeamRecord, seq: number): Arrival['line'] {
  const base = onlyHead(before, part);
  if (!base || !keepsFields(base.version.body, version.body)) return undefined;
  const changed = Object.keys(changedFields(base.version.body, version.body)).map((field) => [field, seq]);
  return { from: base.line?.from ?? base.seq, fields: { ...base.line?.fields, ...Object.fromEntries(changed) } };
}

export function withVersions(
  before: TeamRecord,
  versions: readonly Placed[],
  { seq, now, pusher }: { seq: number; now: number; pusher?: string },
): TeamRecord {
  const parts = clearIfRemoved(mergeInto(before.parts, versions));
  const arrivals = versionsIn(parts).map((head) => {
    const alone = parts[head.part]?.length === 1;
    const earlier = before.arrivals[arrivalKey(head)];
    const carrier = head.version.author === pusher ? undefined : pusher;
    const arrival = earlier ?? { seq, carrier, line: lineTo(head, before, seq) };
    return [arrivalKey(head), alone ? arrival : { ...arrival, line: undefined }];
  });
  return {
    ...before,
    seq,
    parts,
    arrivals: Object.fromEntries(arrivals),
    clearedSeq: removalOf(parts) && before.parts.main ? seq : before.clearedSeq,
    deletedAt: winner(parts.main)?.body.deleted === true ? (before.deletedAt ?? now) : null,
  };
}

/** The whole version, if the patch's base is the head that a device level at `since` holds. */
export function expandPatch(record: TeamRecord, sent: Sent, since: number): Sent | undefined {
  const base = onlyHead(record, sent.part);
  if (!base || base.seq > since) return undefined;
  return { ...sent, patch: false, version: { ...sent.version, body: { ...base.version.body, ...sent.version.body } } };
}

export const wholeChange = ({ kind, id, parts }: TeamRecord): Change => ({
  kind,
  id,
  whole: true,
  versions: versionsIn(parts),
});

/** What a device that was level at `since` lacks, less the versions that it has just pushed. */
export function changeSince(record: TeamRecord, since: number, pushed?: readonly Placed[]): Change {
  if (record.clearedSeq > since) return wholeChange(record);
  const known = new Set(pushed?.map(arrivalKey));
  const versions = versionsIn(record.parts).flatMap((head): Sent[] => {
    const { seq, line } = record.arrivals[arrivalKey(head)] as Arrival;
    if (seq <= since || known.has(arrivalKey(head))) return [];
    if (!line || line.from > since) return [head];
    const changed = Object.entries(head.version.body).filter(([field]) => (line.fields[field] ?? 0) > since);
    return [{ part: head.part, patch: true, version: { ...head.version, body: Object.fromEntries(changed) } }];
  });
  return { kind: record.kind, id: record.id, versions };
}
