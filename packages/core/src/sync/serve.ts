import { DAY } from '../clock';
import type { Ref } from '../records/fields';
import { type Actor, canWrite, type Role } from '../records/permissions';
import { TRASH_DAYS } from '../store/actions';
import { filesOf } from '../store/entry';
import { admit, isName } from './admit';
import { accessOf, keyOf, presence, writeOf } from './parts';
import {
  type Change,
  type Mark,
  type Notice,
  type Page,
  type Position,
  type Reply,
  type Sent,
  SHARED_PART_CHARACTERS,
  weightOf,
} from './protocol';
import { blankRecord, changeSince, expandPatch, type TeamRecord, wholeChange, withVersions } from './team-record';
import { covered, idOf, successor } from './version';

/** One team's records in the order of their last change. The caller holds it alone for the whole of a request. */
export interface TeamLog {
  end(): Promise<Mark>;
  has(mark: Mark): Promise<boolean>;
  get(records: readonly Ref[]): Promise<TeamRecord[]>;
  /** The next records, as many as is convenient to read. */
  after(cursor: number): Promise<TeamRecord[]>;
  countAfter(cursor: number): Promise<number>;
  commit(records: readonly TeamRecord[], mark: Mark): Promise<void>;
  removeFiles(record: Ref, files: readonly string[]): Promise<void>;
}

export interface Serving {
  log: TeamLog;
  now: number;
  /** Random, for a commit. */
  tag: string;
}

export interface Asker extends Actor {
  roleOf(userId: string): Role;
}

/** Sockets do not compress, so a larger commit is cheaper to fetch. */
const NOTICE_WEIGHT = 1500;
/** The device of the versions that the server writes. */
const SERVER = 'server';

type Written = [before: TeamRecord, after: TeamRecord];

async function commit({ log, tag }: Serving, after: Mark, written: Written[]): Promise<Notice | undefined> {
  if (written.length === 0) return undefined;
  const records = written.map(([, record]) => record);
  const mark: Mark = [after[0] + records.length, tag];
  await log.commit(records, mark);
  for (const [before, record] of written) {
    const named = filesOf(record.kind, record.parts);
    const dropped = filesOf(record.kind, before.parts).filter((file) => !named.includes(file));
    if (dropped.length > 0) await log.removeFiles(record, dropped);
  }
  const pull: Change[] = [];
  let weight = 0;
  for (const record of records) {
    const change = changeSince(record, after[0]);
    weight += weightOf(change);
    if (weight > NOTICE_WEIGHT) return { after, mark };
    pull.push(change);
  }
  return { after, mark, pull };
}

/** Null if a patch cannot be expanded. Otherwise the versions to store, and the positions of those denied. */
function judge(record: TeamRecord, change: Change, asker: Asker, since: number) {
  // A covered version is acknowledged before any other check, so a retry is never denied.
  const known = ({ part, version }: Sent) => isName(part) && covered(record.parts[part], version);
  const offered = change.versions.map((sent) =>
    sent.patch && isName(sent.part) && !known(sent) ? expandPatch(record, sent, since) : sent,
  );
  if (!offered.every((sent) => sent !== undefined)) return null;
  const fitting = offered.filter(({ version }) => JSON.stringify(version.body).length <= SHARED_PART_CHARACTERS);
  const accepted = admit(record, record.parts, fitting, { carrier: asker, roleOf: asker.roleOf });
  const taken = new Set(accepted);
  return { accepted, denied: offered.flatMap((sent, at) => (taken.has(sent) || known(sent) ? [] : [at])) };
}

/** Answers one sync request. `notice` is for the rest of the team, once the caller has made the commit durable. */
export async function serve(
  serving: Serving,
  asker: Asker,
  position: Position,
  push: readonly Change[],
): Promise<{ reply: Reply; notice?: Notice }> {
  const { log, now } = serving;
  const end = await log.end();
  const { mark, since, cursor } = position;
  const sameLog = !mark || mark[0] === 0 || (mark[0] === end[0] ? mark[1] === end[1] : await log.has(mark));
  if (!sameLog || since > cursor || cursor > (mark?.[0] ?? 0)) return { reply: { reset: true } };

  const held = await log.get(push.filter(({ kind, id }) => isName(kind) && isName(id)));
  const records = new Map(held.map((record) => [keyOf(record), record]));
  const page: Page = { denied: [], resend: [], pull: [], cursor, left: 0, mark: end, now };
  const written: Written[] = [];
  const pushed = new Map<string, Sent[]>();
  const sentWhole = new Set<string>();
  for (const [at, change] of push.entries()) {
    const key = keyOf(change);
    const before = records.get(key) ?? blankRecord(change);
    const verdict = pushed.has(key) ? null : judge(before, change, asker, since);
    if (!verdict) {
      page.resend.push(at);
      continue;
    }
    let record = before;
    if (verdict.accepted.length > 0) {
      record = withVersions(before, verdict.accepted, { seq: end[0] + written.length + 1, now, pusher: asker.userId });
      written.push([before, record]);
    }
    pushed.set(key, change.versions);
    for (const version of verdict.denied) page.denied.push([at, version]);
    // Unless each version is now a head, the pusher's picture of this record is wrong, and no base for a patch.
    const isHead = ({ part, version }: Sent) => record.parts[part]?.some((head) => idOf(head) === idOf(version));
    if (verdict.denied.length > 0 || !change.versions.every(isHead)) {
      page.pull.push(wholeChange(record));
      sentWhole.add(key);
    }
  }

  const notice = await commit(serving, end, written);
  page.mark = notice?.mark ?? end;
  // When the pusher was level, all that follows its cursor is what it has just sent.
  if (cursor === end[0] && since === cursor && written.every(([, record]) => record.clearedSeq <= since)) {
    page.cursor = page.mark[0];
  }
  await fill(page, log, position.budget, (record) =>
    sentWhole.has(keyOf(record)) ? undefined : changeSince(record, since, pushed.get(keyOf(record))),
  );
  return { reply: page, notice };
}

async function fill(page: Page, log: TeamLog, budget: number, changeOf: (record: TeamRecord) => Change | undefined) {
  let weight = 0;
  while (page.cursor < page.mark[0]) {
    const records = await log.after(page.cursor);
    if (records.length === 0) page.cursor = page.mark[0];
    for (const record of records) {
      const change = changeOf(record);
      if (change?.versions.length) {
        if (weight >= budget) {
          page.left = await log.countAfter(page.cursor);
          return;
        }
        weight += weightOf(change);
        page.pull.push(change);
      }
      page.cursor = record.seq;
    }
  }
}

/** Records deleted at or before this time are due to be purged. */
export const purgeDeadline = (now: number) => now - TRASH_DAYS * DAY;

/** Replaces these records with tombstones. */
export async function purge(serving: Serving, due: readonly TeamRecord[]): Promise<Notice | undefined> {
  const { log, now, tag } = serving;
  const end = await log.end();
  const written = due.map((record, at): Written => {
    const seq = end[0] + at + 1;
    // The tag keeps its id unique even when a restored server uses a sequence number twice.
    const stamp = {
      device: `${SERVER}-${tag}`,
      counter: seq,
      author: accessOf(record.parts)?.ownerId ?? SERVER,
      at: now,
    };
    const version = successor(record.parts.presence ?? [], stamp, presence('purged', record.parts));
    return [record, withVersions(record, [{ part: 'presence', version }], { seq, now })];
  });
  return commit(serving, end, written);
}

export const namesFile = (record: TeamRecord | undefined, file: string): record is TeamRecord =>
  record !== undefined && filesOf(record.kind, record.parts).includes(file);

export const mayUpload = (actor: Actor, record: TeamRecord) => canWrite(actor, writeOf(record.parts, 'main', {}));
