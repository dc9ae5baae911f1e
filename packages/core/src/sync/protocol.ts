import { SECOND } from '../clock';
import type { Ref } from '../records/fields';
import type { Bytes } from '../vault/ports';
import type { Offered } from './admit';

/** A commit's sequence number and its random tag. */
export type Mark = [seq: number, tag: string];

export const EMPTY_LOG: Mark = [0, ''];

export const sameMark = (a: Mark | null, b: Mark) => a?.[0] === b[0] && a[1] === b[1];

export interface Sent extends Offered {
  /** The body holds only the fields that differ from the receiver's one head of this part. */
  patch?: boolean;
}

/** Versions of one record. */
export interface Change extends Ref {
  /** These are all of the server's heads, to be taken in place of those known before. */
  whole?: boolean;
  versions: Sent[];
}

export interface Position {
  mark: Mark | null;
  since: number;
  cursor: number;
  /** About how many characters of changes the reply should hold. */
  budget: number;
}

export interface Page {
  /** Pushed versions that were denied, as `[record, version]` positions. */
  denied: [number, number][];
  /** Positions of pushed records that were left alone, because a patch's base had moved. All else is acknowledged. */
  resend: number[];
  pull: Change[];
  cursor: number;
  /** Records after the cursor. */
  left: number;
  mark: Mark;
  now: number;
}

export type Reply = Page | { reset: true };

/** One commit, announced to the team. A small one carries its changes, so a device that was level asks for nothing. */
export interface Notice {
  after: Mark;
  mark: Mark;
  pull?: Change[];
}

export interface Subscriber {
  /** The channel has opened or the roster has changed, and the log ends here. */
  hello(mark: Mark): void;
  notice(notice: Notice): void;
  closed(): void;
}

/** A sealed file, and the record that names it. */
export interface FileRef extends Ref {
  file: string;
}

export const fileKey = ({ kind, id, file }: FileRef) => `${kind}/${id}/${file}`;

export interface Piece {
  offset: number;
  /** Of the whole. */
  size: number;
  bytes: Bytes;
}

export type OnProgress = (fraction: number) => void;

/** A team's database, as one member sees it. */
export interface SyncStore {
  /** Also pulls, to save a round trip. */
  push(position: Position, changes: Change[]): Promise<Reply>;
  pull(position: Position): Promise<Reply>;
  subscribe(subscriber: Subscriber): () => void;
  /** Adds `bytes` if they start where the stored ones end. Resolves to how many are stored. */
  putFile(target: FileRef, piece: Piece): Promise<number>;
  /** Undefined until the whole file has been uploaded. */
  getFile(target: FileRef, onProgress?: OnProgress): Promise<Bytes | undefined>;
  /** Abandons the requests in flight, which may be on a link that no longer exists. */
  abort(): void;
}

export const BUDGET = { least: 16_000, first: 64_000, most: 1_000_000 };
/** A smaller body fits one packet anyway, and compressing it would cost more at both ends than it saves. */
export const COMPRESS_FROM = 800;
export const REQUEST_LIMIT = 32 * 1024 * 1024;
/** An open socket says nothing else while the team is idle. */
export const HEARTBEAT = 30 * SECOND;
/** Of one part's body as JSON. A version must fit in one request, or it would stay in the outbox for ever. */
export const SHARED_PART_CHARACTERS = 2_000_000;
export const FILE_LIMIT = 25 * 1024 * 1024;

/** Roughly what a version adds to a message, besides its body. */
const VERSION_WEIGHT = 50;

export const weightOf = ({ versions }: Change) =>
  versions.reduce((sum, { version }) => sum + VERSION_WEIGHT + JSON.stringify(version.body).length, 0);
