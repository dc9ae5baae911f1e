import { sessionOf } from '../accounts/session';
import type { Watch } from '../steps';
import type { Store } from '../store/store';
import { exportHeads, mergeShared, type Roster, teamChanges } from '../sync/carry';
import { gather } from './gather';
import type { Parcel } from './parcel';
import { receive } from './receive';
import { sharedSince } from './since';

/** The team as last seen. Empty on a restored device that has not signed in. */
export const rosterOf = (store: Store): Roster => sessionOf(store)?.team?.members ?? [];

export const gatherTeamFile = (store: Store, { since, photos }: { since?: number; photos?: boolean } = {}) =>
  gather(store, 'team', exportHeads(store, sharedSince(store, since)), photos);

export const importTeamFile = (store: Store, parcel: Parcel, watch?: Watch) =>
  receive(store, parcel, (tx) => mergeShared(tx, teamChanges(store, parcel.body), rosterOf(store)), watch);
