import { deepEqual } from 'fast-equals';
import pLimit from 'p-limit';
import * as v from 'valibot';
import type { Role } from '../records/permissions';
import type { Store } from '../store/store';
import { Connection } from './connection';
import { type AuthPorts, HttpAuthProvider } from './http-auth-provider';
import { isRefusal, Refusal } from './refusals';
import { type Device, device, done, profile } from './schemas';
import { amendSession, sessionOf } from './session';

/** What a user can do with their account and team. Each change is written to the session row. */
export class Account {
  readonly auth: HttpAuthProvider;
  readonly connection: Connection;
  private readonly store: Store;
  // Replies that overtook each other could put the user back in a team that they have left.
  private readonly inOrder = pLimit(1);

  constructor(ports: AuthPorts) {
    this.store = ports.store;
    this.auth = new HttpAuthProvider(ports);
    this.connection = new Connection(ports.store, this.auth, ports.fetch);
  }

  /** Fetches the user's team, role and roster. */
  reload(): Promise<void> {
    return this.fetchProfile('GET', '/auth/me');
  }

  /** Signs out the user's other devices too. */
  async changePassword(current: string, password: string): Promise<void> {
    await this.connection.call('POST', '/auth/password', done, { current, password });
  }

  async delete(password: string): Promise<void> {
    const session = sessionOf(this.store);
    await this.connection.call('POST', '/auth/delete-account', done, { password });
    // Signing out alone would keep the team's records, for a sign-in that can no longer come.
    if (session) await amendSession(this.store, session, { team: null });
    await this.auth.signOut();
  }

  /** The user's own, and for a lead the whole team's. */
  devices(): Promise<Device[]> {
    return this.connection.call('GET', '/devices', v.array(device));
  }

  async revokeDevice(id: string): Promise<void> {
    await this.connection.call('DELETE', `/devices/${id}`, done);
  }

  createTeam(name: string): Promise<void> {
    return this.changeProfile('POST', '/teams', { name });
  }

  joinTeam(code: string): Promise<void> {
    return this.changeProfile('POST', '/teams/join', { code });
  }

  renewInvite(): Promise<void> {
    return this.changeTeam('POST', 'invite');
  }

  setRole(userId: string, role: Role): Promise<void> {
    return this.changeTeam('PUT', `members/${userId}`, { role });
  }

  removeMember(userId: string): Promise<void> {
    return this.changeTeam('DELETE', `members/${userId}`);
  }

  leaveTeam(): Promise<void> {
    return this.changeTeam('POST', 'leave');
  }

  private async changeTeam(method: string, path: string, body?: object): Promise<void> {
    const team = sessionOf(this.store)?.team;
    if (!team) throw new Refusal('not-a-member');
    await this.changeProfile(method, `/teams/${team.id}/${path}`, body);
  }

  private async changeProfile(method: string, path: string, body?: object): Promise<void> {
    try {
      await this.fetchProfile(method, path, body);
    } catch (error) {
      // These mean that the screen was out of date, as after a lost reply. The refusal is what the user needs to see.
      if (isRefusal(error, 'already-in-team', 'not-a-member', 'lead-only', 'not-found'))
        await this.reload().catch(() => {});
      throw error;
    }
  }

  private fetchProfile(method: string, path: string, body?: object): Promise<void> {
    return this.inOrder(async () => {
      const asked = sessionOf(this.store);
      const reply = await this.connection.call(method, path, profile, body);
      if (asked && !deepEqual(reply, { user: asked.user, team: asked.team })) {
        await amendSession(this.store, asked, reply);
      }
    });
  }
}
