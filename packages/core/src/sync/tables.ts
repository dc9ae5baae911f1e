import * as v from 'valibot';
import type { Store } from '../store/store';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';
import { parts } from './parts';
import type { Version } from './version';

export const TEAM_KEY = 'self';

const team = v.object({
  teamId: v.string(),
  /** The end of the server's log as last heard. A server that does not know it was restored from a backup. */
  mark: v.nullable(v.tuple([v.number(), v.string()])),
  /** This device holds everything that the server had at this point in its log. */
  since: v.number(),
  /** How far the present download has come. Equal to `since` once it is complete. */
  cursor: v.number(),
  /** Records received and still to come, while a download takes several requests. */
  download: v.optional(v.object({ done: v.number(), left: v.number() })),
  /** Set when much of the outbox may be on the server already. */
  pullFirst: v.optional(v.boolean()),
  syncedAt: v.optional(v.number()),
});

/** The team that this store's shared records and outbox belong to. It outlives a sign-in. */
export type TeamState = v.InferOutput<typeof team>;
export const teamTable = declareTable('sync/team', team, 'device');

export const teamIn = (store: Store) => store.rows(teamTable).get(TEAM_KEY);
export const teamOf = (tx: Transaction) => tx.read(teamTable, TEAM_KEY);

const record = { kind: v.string(), id: v.string() };

const unsent = v.object({
  ...record,
  /** The server's heads as last known: the base of patches, and what a denial goes back to. */
  confirmed: parts,
  /** Ids of versions that the server once accepted, by this device's memory or a file's word. */
  settled: v.array(v.string()),
});

/** There is a row, keyed `kind/id`, for each record with a head that the server is not known to cover. */
export type Unsent = v.InferOutput<typeof unsent>;
export const outboxTable = declareTable('sync/outbox', unsent, 'device');

/** By file id, the record that names a file which the server may lack. */
export const uploadTable = declareTable('sync/uploads', v.object(record), 'device');

const conflict = v.object({
  ...record,
  part: v.string(),
  version: v.custom<Version>((value) => typeof value === 'object' && value !== null),
  /** It lost to a concurrent edit or final mark, the server denied it, or its record was taken away. */
  reason: v.picklist(['lost', 'final', 'rejected', 'removed']),
  listedAt: v.number(),
  seenAt: v.optional(v.number()),
  /** Some of its fields are back in the record, beside someone else's. */
  partlyRestored: v.optional(v.boolean()),
});

/** Text that is no longer in its record. Keyed `kind/id/part/version`. */
export type Conflict = v.InferOutput<typeof conflict>;
export const conflictTable = declareTable('sync/conflicts', conflict, 'carried');

export const PAUSED_KEY = 'paused';
export const syncSettingsTable = declareTable('sync/settings', v.boolean(), 'device');
