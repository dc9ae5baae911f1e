import * as v from 'valibot';
import { declareTable } from './table';

const identity = v.object({
  /** New at each install or restore. */
  device: v.string(),
  /** The last counter that this device gave a version. */
  counter: v.number(),
  /** A random id in local mode; the account's once signed in. */
  userId: v.string(),
  role: v.picklist(['member', 'lead']),
  /** What to add to this device's clock to get the server's. */
  clockOffset: v.number(),
});

/** Who writes this store's versions. */
export type Identity = v.InferOutput<typeof identity>;

export const identityTable = declareTable('identity', identity, 'device');
export const IDENTITY_KEY = 'self';
