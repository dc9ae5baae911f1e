import { sessionOf } from '../accounts/session';
import type { Store } from '../store/store';
import { exportHeads, importHeads, previewImport, type Roster } from '../sync/carry';
import { gather } from './gather';
import type { OnProgress, Parcel } from './parcel';
import { receive } from './receive';
import { sharedSince } from './since';

/** The team as last seen. Empty on a restored device that has not signed in. */
export const rosterOf = (store: Store): Roster => sessionOf(store)?.team?.members ?? [];

export const gatherTeamFile = (store: Store, { since, photos }: { since?: number; photos?: boolean } = {}) =>
  gather(store, 'team', exportHeads(store, sharedSince(store, since)), photos);

export const previewTeamFile = (store: Store, parcel: Parcel) => previewImport(store, parcel.body, rosterOf(store));

export const importTeamFile = (store: Store, parcel: Parcel, onProgress?: OnProgress) =>
  receive(store, parcel, (tx) => importHeads(tx, parcel.body, rosterOf(store)), onProgress);
