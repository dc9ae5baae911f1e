import { STALL } from '../accounts/requests';
import { HEARTBEAT, type Subscriber } from './protocol';
import { decodeNotice } from './wire';

/** The part of the standard WebSocket that is used. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'message' | 'close' | 'error', listener: (event: { data?: unknown }) => void): void;
}

/** Listens to a team's channel until it is lost. Returns the way to stop. */
export function listen(openSocket: () => Socket, token: Promise<string>, subscriber: Subscriber): () => void {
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
  const open = (access: string) => {
    if (ended) return;
    socket = openSocket();
    // The token is the first message, because addresses end up in proxies' logs.
    socket.addEventListener('open', () => socket?.send(access));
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
  token.then(open).catch(lost);
  return end;
}
