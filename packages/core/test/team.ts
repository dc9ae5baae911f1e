import { runAtOnce } from '../src/steps';
import { Store } from '../src/store/store';
import { mergeShared, teamChanges } from '../src/sync/carry';
import { unpack } from '../src/sync/columns';
import { exchange } from '../src/sync/exchange';
import { LocalTeam } from '../src/sync/local-sync-store';
import { follow } from '../src/sync/membership';
import { hasReady } from '../src/sync/outbox';
import { BUDGET } from '../src/sync/protocol';
import { decodeReply, encodeReply, encodeRequest } from '../src/sync/wire';
import { manualClock, memoryStorage } from './device';

const overJson = (message) => JSON.parse(JSON.stringify(message));

/** Syncs until the device is level and has nothing to send. Returns the records that were rejected. */
export async function syncFully(store, remote, budget = BUDGET.first) {
  const rejected = [];
  for (let requests = 0; requests < 500; requests++) {
    const outcome = await exchange(store, remote, budget);
    rejected.push(...outcome.rejected);
    if (!outcome.more && !hasReady(store)) return rejected;
  }
  throw new Error('The outbox does not drain');
}

export const importHeads = (tx, file, roster) => runAtOnce(mergeShared(tx, teamChanges(tx.store, file), roster));

/** A team in memory: the server's own rules, real stores, and the wire format between them. Ids repeat run to run. */
export function localTeam(roles = { lead: 'lead', ana: 'member', ben: 'member' }, teamId = 'team') {
  let ids = 0;
  const newId = () => `id${String(++ids).padStart(12, '0')}`;
  const clock = manualClock();
  const server = new LocalTeam({ clock, newId });
  for (const [userId, role] of Object.entries(roles)) server.roles.set(userId, role);

  /** With no user, it is in local mode. */
  async function device(userId = undefined) {
    const storage = memoryStorage();
    const ports = { storage, newId, clock: { now: () => clock.now() + self.skew, monotonic: clock.monotonic } };
    const direct = server.storeFor(userId);
    const deliver = async ({ push, ...position }) =>
      overJson(encodeReply(await direct.push(position, push ? unpack(push) : [])));
    const push = async (position, changes) => {
      const request = overJson(encodeRequest(position, changes));
      self.requests.push(request);
      return decodeReply(await self.link(request, deliver));
    };
    const self = {
      userId,
      storage,
      store: undefined,
      skew: 0,
      requests: [],
      /** Replace it to lose, repeat or delay messages. */
      link: (request, send) => send(request),
      remote: { ...direct, push, pull: (position) => push(position, []) },
      do: (change) => self.store.transact(change),
      sync: (budget = undefined) => syncFully(self.store, self.remote, budget),
      learnRole: () => self.do((tx) => follow(tx, { userId, team: { id: teamId, role: server.roles.get(userId) } })),
      async restart() {
        self.store = await Store.open(ports);
      },
    };
    await self.restart();
    if (userId) await self.learnRole();
    return self;
  }

  return {
    server,
    clock,
    device,
    devices: async (...userIds) => {
      const made = [];
      for (const userId of userIds) made.push(await device(userId));
      return made;
    },
    roster: () => [...server.roles].map(([userId, role]) => ({ userId, role })),
  };
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}
