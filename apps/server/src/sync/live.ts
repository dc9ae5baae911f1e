import { Refusal } from '@ca/core/accounts/refusals';
import { HEARTBEAT, type Notice } from '@ca/core/sync/protocol';
import { encodeNotice } from '@ca/core/sync/wire';
import type { WebSocket } from 'ws';
import { authenticate, requireMember } from '../accounts/caller';
import type { Api, Context } from '../context';
import { teamLog } from './team-log';
import { watchTeam } from './watch';

/** PostgreSQL refuses a notification of 8,000 bytes, and quoting can double a message. */
export const MESSAGE_BYTES = 3500;
/** A socket this far behind is dropped. Its device then catches up over HTTP, compressed. */
const BACKLOG_BYTES = 64 * 1024;
const INTERNAL_ERROR = 1011;
/** Added to a refusal's HTTP status to make the close code. */
const REFUSED = 4000;

/** Tells the team's sockets on every node of a commit. `deviceId` made it, and has had its reply. */
export function announce({ bus }: Context, teamId: string, notice: Notice | undefined, deviceId?: string): void {
  if (!notice) return;
  const full = encodeNotice(notice);
  const message = Buffer.byteLength(full) <= MESSAGE_BYTES ? full : encodeNotice({ ...notice, pull: undefined });
  bus.publish({ type: 'records', teamId, commit: { seq: notice.mark[0], message, deviceId } });
}

function send(socket: WebSocket, message: string): void {
  if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
  else socket.send(message);
}

function refuse(socket: WebSocket, reason: unknown): void {
  if (reason instanceof Refusal) socket.close(REFUSED + reason.status, reason.code);
  else socket.close(INTERNAL_ERROR);
}

async function join(api: Api, socket: WebSocket, teamId: string, token: string): Promise<void> {
  const caller = requireMember(await authenticate(api, token), teamId);
  if (socket.readyState !== socket.OPEN) return;
  const log = teamLog(api.db, teamId);
  let announced = 0;
  async function hello() {
    const mark = await log.end();
    announced = mark[0];
    send(socket, encodeNotice({ mark }));
  }
  const stop = watchTeam(api, caller, {
    onCommit({ seq, message, deviceId }) {
      announced = Math.max(announced, seq);
      if (deviceId !== caller.deviceId) send(socket, message);
    },
    onTeam: hello,
    async onCheck() {
      if ((await log.end())[0] > announced) await hello();
    },
    onEnd: (reason) => refuse(socket, reason),
  });
  socket.once('close', stop);
  await hello();
}

/** The team's channel. The client sends its access token and nothing more: all writes go over HTTP. */
export function registerLive(api: Api): void {
  api.app.get<{ Params: { teamId: string } }>('/teams/:teamId/live', { websocket: true }, (socket, { params }) => {
    // A socket that never sends its token is dropped at the first beat.
    let answered = false;
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      // Scripts cannot see a ping.
      socket.send('');
    }, HEARTBEAT);
    socket.once('close', () => clearInterval(heartbeat));
    socket.once('message', (token) => {
      answered = true;
      socket.on('pong', () => {
        answered = true;
      });
      join(api, socket, params.teamId, String(token)).catch((reason) => refuse(socket, reason));
    });
  });
}
