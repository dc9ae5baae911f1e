import type * as v from 'valibot';
import { MINUTE } from '../clock';
import type { Store } from '../store/store';
import type { AuthProvider } from './auth-provider';
import { exchange, type Fetch, type Outgoing, send } from './http';
import { Refusal } from './refusals';
import { type Session, sessionOf } from './session';

const REFRESH_MARGIN = 2 * MINUTE;

/** The one way to the signed-in server. It sends nothing unless asked. */
export class Connection {
  constructor(
    private readonly store: Store,
    private readonly auth: AuthProvider,
    private readonly transport: Fetch,
  ) {}

  /**
   * Resolves to a successful response with its body unread, so it may be binary or streamed. Throws `Refusal` for the
   * server's own errors and `Unreachable` for everything else. The time limit is the caller's, through `signal`.
   */
  fetch(path: string, request: Outgoing = {}): Promise<Response> {
    return this.authorised((token, { server }) =>
      send(this.transport, server + path, {
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${token}` },
      }),
    );
  }

  /** A small JSON exchange. */
  call<Reply>(method: string, path: string, reply: v.GenericSchema<unknown, Reply>, body?: object): Promise<Reply> {
    return exchange((request) => this.fetch(path, request), method, reply, body);
  }

  /** Runs `attempt` with a fresh token, and once more after a 401. For transports other than fetch. */
  async authorised<Result>(attempt: (token: string, session: Session) => Promise<Result>): Promise<Result> {
    const session = sessionOf(this.store);
    if (!session) throw new Refusal('token-invalid');
    if (this.tokensOf(session).expiresAt - this.store.clock.now() < REFRESH_MARGIN) await this.auth.refresh();
    const token = this.tokensOf(session).access;
    try {
      return await attempt(token, session);
    } catch (error) {
      if (!(error instanceof Refusal && error.status === 401)) throw error;
      // Another request may have renewed it while this one travelled.
      if (this.tokensOf(session).access === token) await this.auth.refresh();
      return attempt(this.tokensOf(session).access, session);
    }
  }

  /** A current access token, for a socket. */
  token(): Promise<string> {
    return this.authorised(async (token) => token);
  }

  /** A request belongs to the sign-in that made it, and is never sent under a later one. */
  private tokensOf(asked: Session) {
    const current = sessionOf(this.store);
    if (current?.deviceId !== asked.deviceId) throw new Refusal('token-invalid');
    if (!current.tokens) throw new Refusal(current.ended ?? 'token-invalid');
    return current.tokens;
  }
}
