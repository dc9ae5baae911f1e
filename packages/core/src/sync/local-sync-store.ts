import pLimit from 'p-limit';
import { Refusal } from '../accounts/refusals';
import type { Clock } from '../clock';
import type { Role } from '../records/permissions';
import type { Bytes } from '../vault/ports';
import { concatBytes } from '../vault/sealing';
import { keyOf } from './parts';
import {
  type Change,
  EMPTY_LOG,
  fileKey,
  type Mark,
  type Notice,
  type Position,
  type Subscriber,
  type SyncStore,
  sameMark,
} from './protocol';
import { mayUpload, namesFile, purge, purgeDeadline, type Serving, serve, type TeamLog } from './serve';
import type { TeamRecord } from './team-record';

export interface LocalData {
  marks: Mark[];
  records: Map<string, TeamRecord>;
  files: Map<string, { size: number; bytes: Bytes }>;
}

function memoryLog({ marks, records, files }: LocalData): TeamLog {
  const after = (cursor: number) => [...records.values()].filter(({ seq }) => seq > cursor);
  return {
    end: async () => marks.at(-1) ?? EMPTY_LOG,
    has: async (mark) => marks.some((each) => sameMark(each, mark)),
    get: async (wanted) => wanted.flatMap((record) => records.get(keyOf(record)) ?? []),
    after: async (cursor) => after(cursor),
    countAfter: async (cursor) => after(cursor).length,
    async commit(written, mark) {
      marks.push(mark);
      for (const record of written) {
        // Deleted first, so that the map's order is the log's.
        records.delete(keyOf(record));
        records.set(keyOf(record), record);
      }
    },
    async removeFiles(record, dropped) {
      for (const file of dropped) files.delete(fileKey({ ...record, file }));
    },
  };
}

/** A team's database in memory, under the same rules as the server's. */
export class LocalTeam {
  data: LocalData = { marks: [], records: new Map(), files: new Map() };
  readonly roles = new Map<string, Role>();
  private readonly subscribers = new Set<Subscriber>();
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly ports: { clock: Clock; newId(): string }) {}

  /** The `SyncStore` of one member. */
  storeFor(userId: string): SyncStore {
    const member = () => {
      const role = this.roles.get(userId);
      if (!role) throw new Refusal('not-a-member');
      return { userId, role, roleOf: (author: string) => this.roles.get(author) ?? 'member' };
    };
    const push = (position: Position, changes: Change[]) =>
      this.serving(async (serving) => {
        const { reply, notice } = await serve(serving, member(), position, changes);
        this.announce(notice);
        return reply;
      });
    return {
      push,
      pull: (position) => push(position, []),
      subscribe: (subscriber) => {
        this.subscribers.add(subscriber);
        subscriber.hello(this.data.marks.at(-1) ?? EMPTY_LOG);
        return () => this.subscribers.delete(subscriber);
      },
      putFile: async (target, { offset, size, bytes }) => {
        const record = this.data.records.get(keyOf(target));
        if (!namesFile(record, target.file) || !mayUpload(member(), record)) throw new Refusal('not-found');
        const stored = this.data.files.get(fileKey(target)) ?? { size, bytes: new Uint8Array() };
        if (offset !== stored.bytes.length || offset + bytes.length > stored.size) return stored.bytes.length;
        this.data.files.set(fileKey(target), { ...stored, bytes: concatBytes(stored.bytes, bytes) });
        return offset + bytes.length;
      },
      getFile: async (target) => {
        member();
        const stored = this.data.files.get(fileKey(target));
        return stored && stored.bytes.length === stored.size ? stored.bytes : undefined;
      },
      abort() {},
    };
  }

  purgeTrash(): Promise<void> {
    return this.serving(async (serving) => {
      const isDue = ({ deletedAt }: TeamRecord) => deletedAt !== null && deletedAt <= purgeDeadline(serving.now);
      this.announce(await purge(serving, [...this.data.records.values()].filter(isDue)));
    });
  }

  private serving<Result>(work: (serving: Serving) => Promise<Result>): Promise<Result> {
    const { clock, newId } = this.ports;
    return this.oneAtATime(() => work({ log: memoryLog(this.data), now: clock.now(), tag: newId().slice(-12) }));
  }

  private announce(notice: Notice | undefined): void {
    if (notice) for (const subscriber of this.subscribers) subscriber.notice(notice);
  }
}
