import { gzipSync } from 'fflate';
import * as v from 'valibot';
import type { Connection } from '../accounts/connection';
import type { Outgoing } from '../accounts/http';
import { isRefusal, Refusal, Unreachable } from '../accounts/refusals';
import { SECOND } from '../clock';
import type { Bytes } from '../vault/ports';
import { concatBytes, fromUtf8, utf8 } from '../vault/sealing';
import {
  type Change,
  COMPRESS_FROM,
  type FileRef,
  HEARTBEAT,
  type Position,
  type Subscriber,
  type SyncStore,
} from './protocol';
import { decodeNotice, decodeReply, encodeRequest } from './wire';

/** The part of the standard WebSocket that is used. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'message' | 'close' | 'error', listener: (event: { data?: unknown }) => void): void;
}

export interface HttpPorts {
  connection: Connection;
  server: string;
  teamId: string;
  openSocket(url: string): Socket;
}

const STALL = 20 * SECOND;
/** An upload reports no progress, so it gets the time that half of a 9.6 kbit/s link would take. */
const SLOWEST_BYTES_PER_SECOND = 600;

export const SIZE_HEADER = 'x-file-size';
export const storedBytes = v.object({ stored: v.number() });

export class HttpSyncStore implements SyncStore {
  private readonly inFlight = new Set<AbortController>();
  private readonly base: string;

  constructor(private readonly ports: HttpPorts) {
    this.base = `/teams/${ports.teamId}`;
  }

  pull(position: Position) {
    return this.push(position, []);
  }

  push(position: Position, changes: Change[]) {
    const json = utf8(JSON.stringify(encodeRequest(position, changes)));
    const compress = json.length >= COMPRESS_FROM;
    const body = compress ? (gzipSync(json, { mtime: 0 }) as Bytes) : json;
    const headers = { 'content-type': 'application/json', ...(compress && { 'content-encoding': 'gzip' }) };
    return this.send('/sync', { method: 'POST', headers, body }, (bytes) => decodeReply(JSON.parse(fromUtf8(bytes))));
  }

  putFile(target: FileRef, { offset, size, bytes }: { offset: number; size: number; bytes: Bytes }) {
    const request = { method: 'PUT', headers: { 'content-type': 'application/octet-stream' }, body: bytes };
    const read = (reply: Bytes) => v.parse(storedBytes, JSON.parse(fromUtf8(reply))).stored;
    return this.send(`${filePath(target)}?offset=${offset}&size=${size}`, request, read);
  }

  async getFile(target: FileRef, offset: number, length: number) {
    const read = (bytes: Bytes, { headers }: Response) => ({
      bytes,
      size: v.parse(v.pipe(v.string(), v.digits(), v.transform(Number)), headers.get(SIZE_HEADER)),
    });
    try {
      return await this.send(`${filePath(target)}?offset=${offset}&length=${length}`, {}, read);
    } catch (error) {
      if (isRefusal(error, 'not-found')) return undefined;
      throw error;
    }
  }

  subscribe(subscriber: Subscriber): () => void {
    const { connection, server, openSocket } = this.ports;
    let socket: Socket | undefined;
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    let ended = false;
    const end = () => {
      ended = true;
      clearTimeout(watchdog);
      socket?.close();
    };
    const lost = () => {
      if (ended) return;
      end();
      subscriber.closed();
    };
    // A link that dies in silence closes no socket.
    const expectWithin = (time: number) => {
      clearTimeout(watchdog);
      watchdog = setTimeout(lost, time);
    };
    const heard = (text: string) => {
      expectWithin(HEARTBEAT + STALL);
      if (text === '') return;
      const { after, mark, pull } = decodeNotice(text);
      if (after) subscriber.notice({ after, mark, pull });
      else subscriber.hello(mark);
    };
    const open = (token: string) => {
      if (ended) return;
      socket = openSocket(`${server.replace(/^http/, 'ws')}${this.base}/live`);
      // The token is the first message, because addresses end up in proxies' logs.
      socket.addEventListener('open', () => socket?.send(token));
      socket.addEventListener('close', lost);
      socket.addEventListener('error', lost);
      socket.addEventListener('message', ({ data }) => {
        try {
          if (!ended) heard(String(data));
        } catch {
          lost();
        }
      });
      expectWithin(STALL);
    };
    connection.token().then(open).catch(lost);
    return end;
  }

  abort(): void {
    for (const request of this.inFlight) request.abort();
  }

  /** Gives up when nothing arrives for a while, however long the whole reply takes. */
  private async send<Result>(path: string, request: Outgoing, read: (bytes: Bytes, response: Response) => Result) {
    const control = new AbortController();
    const giveUpIn = (time: number) => setTimeout(() => control.abort(), time);
    let timer = giveUpIn(STALL + ((request.body?.length ?? 0) / SLOWEST_BYTES_PER_SECOND) * SECOND);
    this.inFlight.add(control);
    try {
      const response = await this.ports.connection.fetch(this.base + path, { ...request, signal: control.signal });
      const reader = response.body?.getReader();
      const pieces: Uint8Array[] = [];
      for (;;) {
        clearTimeout(timer);
        timer = giveUpIn(STALL);
        const piece = (await reader?.read())?.value;
        if (!piece) return read(concatBytes(...pieces), response);
        pieces.push(piece);
      }
    } catch (error) {
      // Only the server's own refusal means anything. A reply that cannot be read is no reply.
      throw error instanceof Refusal || error instanceof Unreachable ? error : new Unreachable(error);
    } finally {
      clearTimeout(timer);
      this.inFlight.delete(control);
    }
  }
}

const filePath = ({ kind, id, file }: FileRef) => `/files/${[kind, id, file].map(encodeURIComponent).join('/')}`;
