import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { fileURLToPath } from 'node:url';
import { addressWithCode } from '@ca/core/accounts/address';
import { formatCode } from '@ca/core/accounts/schemas';
import { UserError } from '@ca/core/errors';
import { type AssistantOptions, assistantFlags } from '@ca/server/assistant/options';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { dataOption, storageFrom } from './storage-options';

const DEFAULT_PORT = 4857;

interface Flags {
  host?: string;
  port: number;
  data: string;
  lan?: boolean;
  tlsCert?: string;
  tlsKey?: string;
  tlsProxy?: string;
  logLevel: string;
}

function parsePort(typed: string): number {
  if (!/^\d+$/.test(typed) || Number(typed) > 65_535) throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(typed);
}

function parseProxies(typed: string): string {
  for (const entry of typed.split(',')) {
    const [address = '', bits = '1'] = entry.trim().split('/');
    const longest = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
    if (!/^[1-9]\d*$/.test(bits) || Number(bits) > longest) {
      throw new InvalidArgumentError('Use IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8.');
    }
  }
  return typed;
}

async function readCertificate({ tlsCert, tlsKey }: Flags) {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new UserError('Give both --tls-cert and --tls-key.');
  const tls = { cert: await readFile(tlsCert, 'utf8'), key: await readFile(tlsKey, 'utf8') };
  const { createSecureContext } = await import('node:tls');
  try {
    createSecureContext(tls);
  } catch (cause) {
    throw new UserError(`${tlsCert} and ${tlsKey} are not a PEM certificate and its unencrypted key.`, { cause });
  }
  return tls;
}

async function prepareLan({ host, data }: Flags) {
  const { lanAddresses, lanCertificates } = await import('@ca/server/lan');
  const addresses = host && isIP(host) === 4 && host !== '0.0.0.0' ? [host] : lanAddresses();
  if (addresses.length === 0) throw new UserError('This computer is on no network. Join the team’s and try again.');
  return { addresses, ...(await lanCertificates(data, addresses)) };
}

async function printLanSteps(lan: Awaited<ReturnType<typeof prepareLan>>, port: number, code: string) {
  const { renderUnicodeCompact } = await import('uqr');
  console.log(`\nOn each device, first install the certificate ${lan.authorityPath}\nSHA-256 ${lan.fingerprint}`);
  for (const address of lan.addresses) {
    const origin = `https://${address}:${port}`;
    const link = addressWithCode(origin, code);
    console.log(`\nDownload it from ${origin}/ca.crt, then open ${link}\n${renderUnicodeCompact(link, { border: 2 })}`);
  }
}

async function serve(flags: Flags & AssistantOptions): Promise<void> {
  const { startServer } = await import('@ca/server/server');
  const lan = flags.lan ? await prepareLan(flags) : undefined;
  const storage = storageFrom(flags);
  const server = await startServer({
    ...storage,
    host: flags.host ?? (lan ? '0.0.0.0' : '127.0.0.1'),
    port: flags.port,
    tls: lan?.tls ?? (await readCertificate(flags)),
    tlsProxy: flags.tlsProxy,
    webRoot: fileURLToPath(new URL('web', import.meta.url)),
    log: { level: flags.logLevel, stream: process.stderr },
    assistant: flags,
  });
  // Only once, so that a second Ctrl-C ends the process without waiting.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());

  console.log(`CA Planner is at ${addressWithCode(server.url, server.enrolmentCode)}`);
  console.log(`Enrolment code ${formatCode(server.enrolmentCode)} lets its holder create an account here.`);
  console.log(storage.databaseUrl ? `Data is in PostgreSQL, files in ${flags.data}` : `Data is in ${flags.data}`);
  if (lan) await printLanSteps(lan, server.port, server.enrolmentCode);
}

export function addServe(program: Command): void {
  const command = program
    .command('serve')
    .description('serve the web app, accounts, team sync and the assistant')
    .option('--host <host>', 'address to listen on (default: 127.0.0.1, or every address with --lan)')
    .option('--port <port>', 'port to listen on; 0 takes a free one', parsePort, DEFAULT_PORT)
    .addOption(dataOption())
    .addOption(
      new Option('--lan', 'serve this network over https, with a local certificate authority').conflicts([
        'tlsCert',
        'tlsKey',
        'tlsProxy',
      ]),
    )
    .option('--tls-cert <file>', 'PEM certificate chain')
    .option('--tls-key <file>', 'its PEM key')
    .option('--tls-proxy <addresses>', 'the proxies that provide TLS in front of this server', parseProxies)
    .addOption(
      new Option('--log-level <level>', 'what to log on standard error')
        .choices(['debug', 'info', 'warn', 'error', 'silent'])
        .default('warn'),
    )
    .addHelpText('after', '\nSet DATABASE_URL to use PostgreSQL instead of SQLite.')
    .action(serve);
  for (const { flags, description, env } of assistantFlags) {
    const option = new Option(flags, description);
    command.addOption(env ? option.env(env) : option);
  }
}
