import { SyncService } from '@ca/core/sync/service';
import { teamIn } from '@ca/core/sync/tables';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startServer } from '../../../e2e/support/server';
import { clientsOf } from './server';

export const EVENTUALLY = { timeout: 90_000 };

/** `ca-planner serve` from source, as a process of its own, so that it can be killed. */
export async function spawnNode({ data, databaseUrl = '' }) {
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
  vi.stubEnv('DATABASE_URL', databaseUrl);
  const starting = startServer({ command: 'apps/cli/src/main.ts', data, args: ['--log-level', 'error'] });
  vi.unstubAllEnvs();
  const node = await starting;
  onTestFinished(() => node.stop());
  return { ...node, ...clientsOf({ url: node.url, enrolmentCode: node.printedAddress.split('code=')[1] }) };
}

/** Runs the app's sync for a client. `nodeNow` stands for a load balancer, and names the node for each request. */
export async function syncThrough(client, nodeNow) {
  const routed = (url) => url.replace(new URL(url).host, new URL(nodeNow(url).url).host);
  client.link.fetch = (url, request) => fetch(routed(url), request);
  const openSocket = (url) => new WebSocket(routed(url));
  const sync = new SyncService({ store: client.store, account: client.account, openSocket });
  onTestFinished(sync.start());
  sync.setOnline(true);
  await expect.poll(() => teamIn(client.store)?.mark && sync.status.live, EVENTUALLY).toBe(true);
  return sync;
}

export const shareContacts = (client, total) =>
  client.store.transact((tx) => {
    for (let n = 0; n < total; n++)
      tx.create('contact', { name: `Contact ${n}`, notes: tx.store.newId().repeat(20) }, { shared: true });
  });
