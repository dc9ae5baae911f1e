import type { Connection } from '../accounts/connection';
import { PIECE } from '../accounts/pace';
import { isRefusal, Unreachable } from '../accounts/refusals';
import { Requests } from '../accounts/requests';
import { type Clock, systemClock } from '../clock';
import type { Bytes } from '../vault/ports';
import { fromUtf8, utf8 } from '../vault/sealing';
import { Pieces } from './pieces';
import {
  type Change,
  COMPRESS_FROM,
  type FileRef,
  type OnProgress,
  type Piece,
  type Position,
  type Reply,
  type Subscriber,
  type SyncStore,
} from './protocol';
import { listen, type Socket } from './socket';
import { decodeReply, encodeRequest, gzip, parcelName, unwrapChanges, wrap } from './wire';

export interface HttpPorts {
  connection: Connection;
  server: string;
  teamId: string;
  openSocket(url: string): Socket;
  clock?: Clock;
}

export class HttpSyncStore implements SyncStore {
  private readonly requests: Requests;
  private readonly pieces: Pieces;
  /** The last exchange did not get through, perhaps because it was too long for the link. */
  private interrupted = false;

  constructor(private readonly ports: HttpPorts) {
    this.requests = new Requests(ports.connection, `/teams/${ports.teamId}`);
    this.pieces = new Pieces(this.requests, ports.clock ?? systemClock);
  }

  pull(position: Position) {
    return this.push(position, []);
  }

  async push(position: Position, changes: Change[]): Promise<Reply> {
    try {
      const reply = await this.exchange(position, changes);
      this.interrupted = false;
      return reply;
    } catch (error) {
      // The server drops parcels when it likes, and the next attempt makes them again.
      const failure = isRefusal(error, 'not-found') ? new Unreachable(error) : error;
      if (failure instanceof Unreachable) this.interrupted = true;
      throw failure;
    }
  }

  putFile(target: FileRef, piece: Piece) {
    return this.pieces.put(filePath(target), piece);
  }

  getFile(target: FileRef, onProgress?: OnProgress) {
    return this.pieces.download(filePath(target), onProgress).catch((error) => {
      if (!isRefusal(error, 'not-found')) throw error;
      return undefined;
    });
  }

  subscribe(subscriber: Subscriber): () => void {
    const { connection, server, openSocket } = this.ports;
    const url = `${server.replace(/^http/, 'ws')}${this.requests.base}/live`;
    return listen(() => openSocket(url), connection.token(), subscriber);
  }

  abort(): void {
    this.requests.abandon();
  }

  /** Changes that are too long for one request go before it, or come after it, as a parcel that can be resumed. */
  private async exchange(position: Position, changes: Change[]): Promise<Reply> {
    const request = { ...encodeRequest(position, changes), inPieces: this.interrupted || undefined };
    let outgoing = post(request);
    if (outgoing.body.length > Math.max(PIECE.least, this.interrupted ? 0 : position.budget)) {
      const bytes = wrap(request.push);
      const parcel = parcelName(bytes);
      await this.pieces.upload(`/parcels/${parcel}`, bytes);
      outgoing = post({ ...request, push: undefined, parcel });
    }
    const read = (bytes: Bytes) => decodeReply(JSON.parse(fromUtf8(bytes)));
    const reply = await this.requests.send('/sync', outgoing, read);
    if ('reset' in reply || !reply.parcel) return reply;
    return { ...reply, pull: unwrapChanges(await this.pieces.download(`/parcels/${reply.parcel}`)) };
  }
}

function post(message: object) {
  const json = utf8(JSON.stringify(message));
  const compress = json.length >= COMPRESS_FROM;
  const headers = { 'content-type': 'application/json', ...(compress && { 'content-encoding': 'gzip' }) };
  return { method: 'POST', headers, body: compress ? gzip(json) : json };
}

const filePath = ({ kind, id, file }: FileRef) => `/files/${[kind, id, file].map(encodeURIComponent).join('/')}`;
