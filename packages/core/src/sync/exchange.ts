import { SECOND } from '../clock';
import { isKind, typeOf } from '../records/catalog';
import type { Ref } from '../records/fields';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { downloadAgain } from './membership';
import { takeBatch } from './outbox';
import { keyOf, mergeInto, type Parts, type Placed, removalOf } from './parts';
import { type Change, type Notice, type Page, type SyncStore, sameMark } from './protocol';
import { confirmedOf, reconcile } from './replica';
import { TEAM_KEY, type TeamState, teamIn, teamOf, teamTable } from './tables';
import { covered, idOf } from './version';

export interface Outcome {
  /** The server has more, or asked for something to be sent again. */
  more: boolean;
  /** Records of which the server denied a version. */
  rejected: Ref[];
}

/** Undefined when a patch's base or the rest of the record is missing here, as after damage to storage. */
function withChange(confirmed: Parts, { whole, versions }: Change): Parts | undefined {
  if (whole) return mergeInto({}, versions);
  const expanded: Placed[] = [];
  for (const { part, version, patch } of versions) {
    const [base, rival] = confirmed[part] ?? [];
    if (!patch) expanded.push({ part, version });
    else if (covered(confirmed[part], version)) continue;
    else if (!base || rival) return undefined;
    else expanded.push({ part, version: { ...version, body: { ...base.body, ...version.body } } });
  }
  const merged = mergeInto(confirmed, expanded);
  return merged.access && (merged.main || removalOf(merged)) ? merged : undefined;
}

function applyPage(tx: Transaction, team: TeamState, page: Page, pushed: readonly Change[]): Outcome {
  const news = new Map<string, { record: Ref; confirmed: Parts; denied: Set<string> }>();
  const newsOf = (record: Ref) => {
    const known = news.get(keyOf(record)) ?? { record, confirmed: confirmedOf(tx, record), denied: new Set<string>() };
    news.set(keyOf(record), known);
    return known;
  };

  const denied = new Set(page.denied.map(String));
  const resend = new Set(page.resend);
  for (const [at, change] of pushed.entries()) {
    if (resend.has(at)) continue;
    const each = newsOf(change);
    for (const [index, head] of change.versions.entries()) {
      if (denied.has(String([at, index]))) each.denied.add(idOf(head.version));
      else each.confirmed = mergeInto(each.confirmed, [head]);
    }
  }

  let incomplete = false;
  for (const change of page.pull) {
    if (isKind(change.kind) && !typeOf(change.kind).shareable) continue;
    const each = newsOf(change);
    const confirmed = withChange(each.confirmed, change);
    if (confirmed) each.confirmed = confirmed;
    else incomplete = true;
  }

  const rejected: Ref[] = [];
  for (const { record, ...each } of news.values()) {
    reconcile(tx, record, each);
    if (each.denied.size > 0) rejected.push({ kind: record.kind, id: record.id });
  }

  const { teamId } = team;
  const { mark, cursor, left } = page;
  const download = { done: (team.download?.done ?? 0) + page.pull.length, left };
  const level = { teamId, mark, cursor, since: cursor, syncedAt: tx.store.clock.now() };
  tx.put(teamTable, TEAM_KEY, left > 0 ? { ...team, mark, cursor, download } : level);
  const again = incomplete && team.since > 0;
  if (again) downloadAgain(tx);
  return { more: left > 0 || resend.size > 0 || again, rejected };
}

/** The server's time falls somewhere within the round trip, so an offset that fits is left as it is. */
function correctClock(tx: Transaction, serverNow: number, roundTrip: number): void {
  const offset = Math.round(serverNow - (tx.store.clock.now() - roundTrip / 2));
  if (Math.abs(offset - tx.identity.clockOffset) > roundTrip / 2 + SECOND) tx.setIdentity({ clockOffset: offset });
}

/** One request, and its reply applied in one write. If it throws, nothing has changed and it can be tried again. */
export async function exchange(store: Store, remote: SyncStore, budget: number): Promise<Outcome> {
  const team = teamIn(store);
  if (!team) return { more: false, rejected: [] };
  const { whole, push } = takeBatch(store, budget);
  const position = { mark: team.mark, since: team.since, cursor: team.cursor, budget };
  const started = store.clock.monotonic();
  const reply = await (push.length > 0 ? remote.push(position, push) : remote.pull(position));
  return store.transact((tx) => {
    // The user changed team or imported a file meanwhile, so this answers a question no longer asked.
    if (teamOf(tx) !== team) return { more: true, rejected: [] };
    if ('reset' in reply) {
      downloadAgain(tx);
      return { more: true, rejected: [] };
    }
    correctClock(tx, reply.now, store.clock.monotonic() - started);
    return applyPage(tx, team, reply, whole);
  });
}

/** Resolves to whether the device is now level with the notice. Not to be called while a request is in flight. */
export function applyNotice(store: Store, { after, mark, pull }: Notice): Promise<boolean> {
  return store.transact((tx) => {
    const team = teamOf(tx);
    if (!team || team.pullFirst || team.since !== team.mark?.[0]) return false;
    if (sameMark(team.mark, mark)) return true;
    if (!pull || !sameMark(team.mark, after)) return false;
    return !applyPage(tx, team, { denied: [], resend: [], pull, cursor: mark[0], left: 0, mark, now: 0 }, []).more;
  });
}
