import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { DAY, HOUR, MINUTE } from '../src/clock';
import { UserError } from '../src/errors';
import { entryTable, teamParts } from '../src/store/entry';
import { exportHeads } from '../src/sync/carry';
import { conflictsOf, mayRestore, restoreConflict } from '../src/sync/conflicts';
import { applyNotice, exchange } from '../src/sync/exchange';
import { allRecords } from '../src/sync/membership';
import { discardUnconfirmed, outboxOf } from '../src/sync/outbox';
import { keyOf, removalOf, versionsIn } from '../src/sync/parts';
import { conflictTable, outboxTable } from '../src/sync/tables';
import { counterOf, covered, editBase, idOf, winner } from '../src/sync/version';
import { decodeNotice, encodeNotice } from '../src/sync/wire';
import { importHeads, localTeam } from './team';

const USERS = ['lead', 'ana', 'ben'];
/** Ana has two devices, and so has the lead. */
const DEVICES = ['lead', 'ana', 'ben', 'ana', 'lead'];
const STATUSES = ['todo', 'doing', 'blocked', 'done'];
const LOST = new Error('lost');

const pick = (list, dice) => list[dice % list.length];
const entryOf = (device, { kind, id }) => device.store.rows(entryTable(kind)).get(id);
const headIds = (parts) =>
  versionsIn(parts)
    .map(({ part, version }) => `${part}/${idOf(version)}`)
    .sort();

const BLANKS = {
  contact: (text) => ({ name: text }),
  task: (text) => ({ title: text, rank: 'a0' }),
  engagement: (text) => ({ notes: text, startAt: '2027-01-06T08:00:00.000Z' }),
  document: (text) => ({ form: 'annexK', title: text }),
};
const TEXT_FIELDS = {
  contact: ['name', 'notes'],
  task: ['title', 'description'],
  engagement: ['notes', 'outcome'],
  document: ['title'],
};

/** One team's history. Each step is a name, a device and two dice; `finish` heals the links and checks the outcome. */
export class World {
  team = localTeam();
  devices = [];
  records = [];
  /** Every version that a user wrote, and the ids of those that an edit or a tombstone was made on top of. */
  edits = [];
  bases = new Set();
  /** Texts typed into private records, until their owner shares them. */
  secrets = new Set();
  /** Deletes and tombstones that the server has held since it was last restored. */
  removals = new Map();
  late = [];
  files = [];
  texts = 0;
  backup = undefined;

  /** `spoil` changes each request on its way, to show that the checks notice a broken protocol. */
  static async create(size, spoil = (request) => request) {
    const world = new World();
    world.devices = await world.team.devices(...DEVICES.slice(0, size));
    for (const device of world.devices) {
      device.notices = [];
      device.remote.subscribe({ hello() {}, notice: (notice) => device.notices.push(encodeNotice(notice)) });
      device.link = async (request, deliver) => {
        world.expectNoSecret(request);
        const send = () => deliver(spoil(request, world.team.server)).finally(() => world.watchServer());
        return device.trouble ? device.trouble(send) : send();
      };
    }
    return world;
  }

  async step({ name, who, a, b }) {
    this.team.clock.advance(MINUTE);
    await STEPS[name](this, pick(this.devices, who), a, b);
  }

  text(secret) {
    const text = `<${++this.texts}>`;
    if (secret) this.secrets.add(text);
    return text;
  }

  expectNoSecret(message) {
    for (const [text] of JSON.stringify(message).matchAll(/<\d+>/g)) {
      assert(!this.secrets.has(text), `4: private text ${text} left its device`);
    }
  }

  /** A user's action on one record, with a note of what it wrote and what it was written on. */
  async act(device, record, change, { opened = undefined, restores = false } = {}) {
    const before = entryOf(device, record)?.parts ?? {};
    const { counter, device: self } = device.store.identity;
    try {
      await device.do(change);
    } catch (error) {
      if (error instanceof UserError) return;
      throw error;
    }
    const entry = entryOf(device, record);
    const written = versionsIn({ ...entry?.tombstone, ...entry?.parts }).filter(
      ({ version }) => version.device === self && counterOf(version) > counter,
    );
    if (!entry?.parts.main || written.some(({ part }) => part === 'presence')) this.builtOn(before);
    for (const { part, version } of written) {
      const base = winner(opened ? editBase(opened[part] ?? [], before[part] ?? [], self) : before[part]);
      if (base) this.bases.add(idOf(base));
      if (part === 'main' && base?.body.deleted) assert(restores || version.body.deleted, '3: an edit undeleted');
      const changes = !isDeepStrictEqual(base?.body, version.body);
      if (changes && part !== 'rank' && part !== 'presence') this.edits.push({ device, record, part, version });
      if (entry.shared) for (const [text] of JSON.stringify(version.body).matchAll(/<\d+>/g)) this.secrets.delete(text);
    }
    // Erasing a private record erases its conflicts too.
    if (!entry?.parts.main && entry?.purged)
      this.edits = this.edits.filter((e) => e.device !== device || e.record !== record);
  }

  builtOn(parts) {
    for (const heads of Object.values(parts)) if (heads.length > 0) this.bases.add(idOf(winner(heads)));
  }

  /** One of the records that the device can see, and the same as the app shows it. */
  visible(device, dice, kind = undefined) {
    const shown = this.records.filter((record) => (kind ?? record.kind) === record.kind && device.store.find(record));
    const record = pick(shown, dice);
    return record && { record, shown: device.store.find(record) };
  }

  watchServer() {
    for (const record of this.team.server.data.records.values()) {
      if (removalOf(record.parts)) assert(!record.parts.main, '3: the server keeps removed content');
      for (const { part, version } of versionsIn(record.parts)) {
        const removes = part === 'presence' ? version.body.state !== 'shared' : version.body.deleted;
        if (removes) this.removals.set(idOf(version), { record, part, version });
      }
    }
  }

  async exchange(device, dice, trouble = undefined) {
    device.trouble = trouble;
    try {
      await exchange(device.store, device.remote, pick([1, 200, 64_000, 64_000], dice));
    } catch (error) {
      if (error !== LOST && !device.storage.failWrites) throw error;
    }
    device.trouble = undefined;
  }

  async finish() {
    for (const device of this.devices) await device.learnRole();
    const everyoneSyncs = async () => {
      for (let round = 0; round < 4; round++) for (const device of this.devices) await device.sync();
    };
    await everyoneSyncs();
    // What is left came from a file or a lost server, and nobody who holds it has the right to send it.
    for (let round = 0; round < 2; round++) {
      for (const device of this.devices) {
        await device.do((tx) => {
          for (const record of device.store.rows(outboxTable).values()) discardUnconfirmed(tx, record);
        });
      }
      await everyoneSyncs();
    }
    for (const device of this.devices) await device.restart();
    this.expectAgreement();
    this.expectNoEditVanished();
    this.expectRemovalsHold();
  }

  expectAgreement() {
    const { records } = this.team.server.data;
    for (const device of this.devices) {
      const { pending, unconfirmed } = outboxOf(device.store);
      assert.equal(pending.length + unconfirmed.length, 0, '1: an outbox did not drain');
      for (const record of [...allRecords(device.store), ...records.values()]) {
        const [here, there] = [teamParts(entryOf(device, record)), records.get(keyOf(record))?.parts ?? {}];
        assert.deepEqual(headIds(here), headIds(there), `1: heads of ${keyOf(record)} differ on ${device.userId}`);
        for (const part of Object.keys(there)) {
          assert.deepEqual(winner(here[part]), winner(there[part]), `1: ${keyOf(record)} differs on ${device.userId}`);
        }
      }
    }
  }

  expectNoEditVanished() {
    for (const { device, record, part, version } of this.edits) {
      const standing = winner(entryOf(device, record)?.parts[part]);
      const listed = device.store.rows(conflictTable).has(`${keyOf(record)}/${part}/${idOf(version)}`);
      // A status or an owner can be set to what another version already says, which is no conflict.
      const twin = this.edits.some(
        (other) =>
          other.record === record &&
          other.part === part &&
          other.version !== version &&
          isDeepStrictEqual(other.version.body, version.body),
      );
      const stands = standing && idOf(standing) === idOf(version);
      const kept = stands || listed || twin || this.bases.has(idOf(version));
      assert(kept, `2: ${keyOf(record)}/${part} ${JSON.stringify(version)} vanished`);
    }
  }

  expectRemovalsHold() {
    for (const { record, part, version } of this.removals.values()) {
      const { parts } = this.team.server.data.records.get(keyOf(record));
      const wasCleared = part === 'main' && parts.presence;
      assert(wasCleared || covered(parts[part], version), `3: a removal of ${keyOf(record)} was forgotten`);
      if (version.body.state === 'purged') assert.equal(removalOf(parts), 'purged', '3: purged content returned');
      if (!removalOf(parts)) continue;
      for (const device of this.devices) {
        const shown = device.store.find(record);
        assert(!shown?.shared, `3: ${keyOf(record)} is still shared on ${device.userId}`);
      }
    }
  }
}

/** A step that changes one visible record. */
const onRecord =
  (change, { kind = undefined, ...options } = {}) =>
  async (world, device, a, b) => {
    const { record, shown } = world.visible(device, a, kind) ?? {};
    if (record) await world.act(device, record, (tx) => change(tx, shown, b, world), options);
  };

function typed(world, { kind, shared }, dice) {
  const text = world.text(!shared);
  if (kind === 'document' && dice % 4 > 0) return { sections: { [`s${dice % 3}`]: { body: text } } };
  return { [pick(TEXT_FIELDS[kind], dice)]: text };
}

export const STEPS = {
  async create(world, device, a, b) {
    const record = { kind: pick(Object.keys(BLANKS), a), id: `r${world.records.length}` };
    const [shared, sample] = [b % 5 > 0, b % 20 === 1];
    world.records.push(record);
    const input = BLANKS[record.kind](world.text(!shared || sample));
    await world.act(device, record, (tx) => tx.create(record.kind, input, { id: record.id, shared, sample }));
  },
  /** Fitness, study and chat records cannot be shared, even when asked. */
  async workout(world, device) {
    await device.do((tx) =>
      tx.create(
        'workout',
        { date: '2027-01-06', exercises: [{ name: 'Run', sets: 1 }], notes: world.text(true) },
        { shared: true },
      ),
    );
  },
  edit: onRecord((tx, shown, dice, world) => tx.update(shown.kind, shown.id, typed(world, shown, dice))),
  status: onRecord((tx, { id }, dice) => tx.update('task', id, { status: pick(STATUSES, dice) }), { kind: 'task' }),
  assign: onRecord((tx, { id }, dice) => tx.update('task', id, { assigneeId: pick(USERS, dice) }), { kind: 'task' }),
  rank: onRecord((tx, { id }, dice) => tx.update('task', id, { rank: `a${dice % 10}` }), { kind: 'task' }),
  review: onRecord(
    (tx, { id, shared }, _, world) => {
      const review = { reviewerId: tx.identity.userId, at: '2027-01-06T08:00:00.000Z', comment: world.text(false) };
      if (shared) tx.update('engagement', id, { review });
    },
    { kind: 'engagement' },
  ),
  handOver: onRecord((tx, { kind, id, shared }, dice) => shared && tx.setOwner(kind, id, pick(USERS, dice))),
  trash: onRecord((tx, { kind, id }) => tx.trash(kind, id)),
  untrash: onRecord((tx, { kind, id, deleted }) => deleted && tx.restore(kind, id), { restores: true }),
  erase: onRecord((tx, { kind, id, deleted }) => deleted && tx.purge(kind, id)),
  toggleShare: onRecord((tx, { kind, id, shared }) => tx.setShared(kind, id, !shared)),
  openEditor(world, device, a) {
    const { record } = world.visible(device, a) ?? {};
    device.editor = record && { record, opened: device.store.baseOf(record.kind, record.id) };
  },
  async saveEditor(world, device, a) {
    const { record, opened } = device.editor ?? {};
    const shown = record && device.store.find(record);
    device.editor = undefined;
    if (!shown) return;
    await world.act(device, record, (tx) => tx.update(shown.kind, shown.id, typed(world, shown, a), opened), {
      opened,
    });
  },
  async restoreConflict(world, device, a) {
    const conflict = pick(conflictsOf(device.store), a);
    if (!conflict || !mayRestore(device.store, conflict)) return;
    const record = world.records.find(({ id }) => id === conflict.id);
    world.bases.add(idOf(conflict.version));
    await world.act(device, record, (tx) => restoreConflict(tx, conflict.key), { restores: true });
  },

  sync: (_, device) => device.sync(),
  request: (world, device, a) => world.exchange(device, a),
  loseRequest: (world, device, a) => world.exchange(device, a, () => Promise.reject(LOST)),
  loseReply: (world, device, a) => world.exchange(device, a, (send) => send().then(() => Promise.reject(LOST))),
  repeatRequest: (world, device, a) => world.exchange(device, a, (send) => send().then(send)),
  delayRequest: (world, device, a) =>
    world.exchange(device, a, (send) => {
      world.late.push(send);
      return Promise.reject(LOST);
    }),
  deliverLate: (world, _, a) => pick(world.late, a)?.(),
  editInFlight: (world, device, a, b) =>
    world.exchange(device, a, async (send) => {
      const reply = await send();
      await STEPS[pick(['edit', 'edit', 'status', 'toggleShare'], b)](world, device, a, b);
      return reply;
    }),
  async killBeforeWrite(world, device, a) {
    device.storage.failWrites = true;
    await world.exchange(device, a);
    device.storage.failWrites = false;
    await device.restart();
  },
  async hearSocket(_, device, a) {
    const heard = device.notices.splice(0).filter((_, at) => at !== a % 8);
    for (const message of heard) await applyNotice(device.store, decodeNotice(message));
  },

  setClock(_, device, a) {
    device.skew = pick([0, HOUR, -DAY, 365 * DAY, -365 * DAY], a);
  },
  changeRole(world, _, a) {
    const { roles } = world.team.server;
    const userId = pick(USERS, a);
    roles.set(userId, roles.get(userId) === 'lead' ? 'member' : 'lead');
  },
  learnRole: (_, device) => device.learnRole(),
  exportFile(world, device) {
    const file = JSON.parse(JSON.stringify(exportHeads(device.store)));
    world.expectNoSecret(file);
    world.files.push(file);
  },
  async importFile(world, device, a) {
    const file = a % 2 ? world.files.at(-1) : pick(world.files, a >> 1);
    if (file) await device.do((tx) => importHeads(tx, file, world.team.roster()));
  },
  async pass45Days(world) {
    const { server, clock } = world.team;
    clock.advance(45 * DAY);
    const before = [...server.data.records.values()];
    await server.purgeTrash();
    for (const record of before) if (server.data.records.get(keyOf(record)) !== record) world.builtOn(record.parts);
    world.watchServer();
  },
  backUpServer(world) {
    world.backup = structuredClone(world.team.server.data);
  },
  restoreServer(world) {
    if (!world.backup) return;
    world.team.server.data = structuredClone(world.backup);
    world.removals.clear();
    world.watchServer();
  },
};
