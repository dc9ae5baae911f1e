import { once } from 'node:events';
import { HttpSyncStore } from '@ca/core/sync/http-sync-store';
import { follow } from '@ca/core/sync/membership';
import { SyncService } from '@ca/core/sync/service';
import { syncFully } from '@ca/core/testing/team';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

const openSocket = (url) => new WebSocket(url);

/** Gives a signed-in client the means to sync by hand, one step at a time. */
export async function byHand(client, teamId = client.session.team.id) {
  const { store, session, connection } = client;
  await store.transact((tx) => follow(tx, { userId: session.user.id, team: session.team }));
  const remote = new HttpSyncStore({ connection, server: session.server, teamId, openSocket });
  return Object.assign(client, {
    remote,
    do: (change) => store.transact(change),
    sync: () => syncFully(store, remote),
  });
}

/** Runs the app's own sync loop for a client until the test ends. */
export function running({ store, account }, ports = {}) {
  const service = new SyncService({ store, account, openSocket, ...ports });
  onTestFinished(service.start());
  service.setOnline(true);
  return service;
}

/** A team's channel, opened with a client's token. `closed` resolves to the close code. */
export async function listen(client, teamId) {
  const socket = openSocket(`${client.session.server.replace('http', 'ws')}/teams/${teamId}/live`);
  const heard = [];
  socket.on('message', (data) => heard.push(String(data)));
  const closed = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(client.session.tokens.access);
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, heard, closed };
}
