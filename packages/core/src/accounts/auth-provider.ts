import type { Credentials } from './schemas';

export interface AuthUser {
  uid: string;
  email: string;
}

export interface AuthProvider {
  signIn(server: string, credentials: Credentials): Promise<AuthUser>;
  /** Works offline. */
  signOut(): Promise<void>;
  /** Gets a new access token. Only the server's explicit refusal ends the session. */
  refresh(): Promise<void>;
  /** Calls back when someone signs in, signs out or is signed out. Returns the way to stop. */
  onChange(listener: (user: AuthUser | null) => void): () => void;
}

/** Needs no server and accepts any password. For tests. */
export class LocalAuthProvider implements AuthProvider {
  private readonly listeners = new Set<(user: AuthUser | null) => void>();

  async signIn(_server: string, { email }: Credentials): Promise<AuthUser> {
    const user = { uid: `local-${email.replace(/\W/g, '-')}`, email };
    this.announce(user);
    return user;
  }

  async signOut(): Promise<void> {
    this.announce(null);
  }

  async refresh(): Promise<void> {}

  onChange(listener: (user: AuthUser | null) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private announce(user: AuthUser | null): void {
    for (const listener of this.listeners) listener(user);
  }
}
