import type * as v from 'valibot';
import { SECOND } from '../clock';
import type { Store } from '../store/store';
import { parseAddress } from './address';
import type { AuthProvider, AuthUser } from './auth-provider';
import { exchange, type Fetch, send } from './http';
import { isRefusal, Refusal } from './refusals';
import { access, type Credentials, done, type Registration, signedIn } from './schemas';
import { amendSession, SESSION_ENDINGS, SESSION_KEY, type Session, sessionOf, sessionTable } from './session';

export interface AuthPorts {
  store: Store;
  fetch: Fetch;
  /** How this device appears in the device list. */
  deviceName: string;
}

export class HttpAuthProvider implements AuthProvider {
  private refreshing?: { deviceId: string; finished: Promise<void> };

  constructor(private readonly ports: AuthPorts) {}

  signIn(server: string, credentials: Credentials): Promise<AuthUser> {
    return this.begin(server, '/auth/sign-in', credentials);
  }

  signUp(server: string, registration: Registration): Promise<AuthUser> {
    return this.begin(server, '/auth/sign-up', registration);
  }

  async signOut(): Promise<void> {
    const session = sessionOf(this.ports.store);
    await this.ports.store.transact((tx) => tx.remove(sessionTable, SESSION_KEY));
    this.release(session);
  }

  /** Callers that overlap share one request. */
  async refresh(): Promise<void> {
    const session = sessionOf(this.ports.store);
    if (!session?.tokens) throw new Refusal(session?.ended ?? 'token-invalid');
    if (this.refreshing?.deviceId !== session.deviceId) {
      const finished = this.renew(session, session.tokens.refresh).finally(() => {
        if (this.refreshing?.finished === finished) this.refreshing = undefined;
      });
      this.refreshing = { deviceId: session.deviceId, finished };
    }
    return this.refreshing.finished;
  }

  onChange(listener: (user: AuthUser | null) => void): () => void {
    let last = this.user();
    return this.ports.store.subscribe(() => {
      const user = this.user();
      if (user?.uid === last?.uid) return;
      last = user;
      listener(user);
    });
  }

  private user(): AuthUser | null {
    const session = sessionOf(this.ports.store);
    return session?.tokens ? { uid: session.user.id, email: session.user.email } : null;
  }

  private async begin(address: string, path: string, body: object): Promise<AuthUser> {
    const { store, deviceName } = this.ports;
    const { server } = parseAddress(address);
    const reply = await this.post(server + path, signedIn, { ...body, deviceName });
    const { user, team, deviceId } = reply;
    const replaced = sessionOf(store);
    const tokens = this.tokens(reply, reply.refreshToken);
    await store.transact((tx) => tx.put(sessionTable, SESSION_KEY, { server, user, team, deviceId, tokens }));
    this.release(replaced);
    return { uid: user.id, email: user.email };
  }

  private async renew(session: Session, refreshToken: string): Promise<void> {
    try {
      const reply = await this.post(`${session.server}/auth/refresh`, access, { refreshToken });
      await amendSession(this.ports.store, session, { tokens: this.tokens(reply, refreshToken) });
    } catch (error) {
      const ended = SESSION_ENDINGS.find((code) => isRefusal(error, code));
      if (ended) await amendSession(this.ports.store, session, { tokens: null, ended });
      throw error;
    }
  }

  /** If the server cannot be told, the token is gone from this device all the same, and expires there unused. */
  private release(session: Session | undefined): void {
    if (!session?.tokens) return;
    this.post(`${session.server}/auth/sign-out`, done, { refreshToken: session.tokens.refresh }).catch(() => {});
  }

  private tokens({ accessToken, expiresIn }: v.InferOutput<typeof access>, refresh: string) {
    return { access: accessToken, refresh, expiresAt: this.ports.store.clock.now() + expiresIn * SECOND };
  }

  private post<Reply>(url: string, schema: v.GenericSchema<unknown, Reply>, body: object): Promise<Reply> {
    return exchange((request) => send(this.ports.fetch, url, request), 'POST', schema, body);
  }
}
