import { join, resolve } from 'node:path';
import { formatCode } from '@ca/core/accounts/schemas';
import type { Context } from '@ca/server/context';
import type { Command } from 'commander';
import { dataOption, storageFrom } from './storage-options';

const accounts = () => import('@ca/server/admin/accounts');
const backups = () => import('@ca/server/admin/backup');

/** Names are typed by users, so control characters must not reach the operator's terminal. */
function table(rows: string[][]): string {
  const cells = rows.map((row) => row.map((cell) => cell.replace(/\p{Cc}/gu, ' ')));
  const widths = cells[0]?.map((_, column) => Math.max(...cells.map((row) => row[column]?.length ?? 0))) ?? [];
  const line = (row: string[]) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ');
  return cells.map((row) => line(row).trimEnd()).join('\n');
}

async function list({ db }: Context): Promise<string> {
  const users = await (await accounts()).listAccounts(db);
  if (users.length === 0) return 'There are no accounts yet.';
  return table([
    ['E-mail', 'Name', 'Team', 'Role', 'Status', 'Devices', 'Last seen (UTC)'],
    ...users.map(({ email, name, team, role, disabledAt, devices, lastSeenAt }) => [
      email,
      name,
      team ?? '-',
      team ? role : '-',
      disabledAt === null ? 'active' : 'disabled',
      String(devices),
      lastSeenAt ? new Date(lastSeenAt).toISOString().slice(0, 16).replace('T', ' ') : '-',
    ]),
  ]);
}

export function addAdmin(program: Command): void {
  const admin = program
    .command('admin')
    .description('manage a server’s accounts and data, whether or not it is running')
    .addOption(dataOption())
    .configureHelp({ showGlobalOptions: true });

  /** `work` gets the command's one argument, and returns what to print. */
  function add(usage: string, description: string, work: (context: Context, argument: string) => Promise<string>) {
    const command = admin.command(usage).description(description);
    return command.action(async () => {
      const { administer } = await import('@ca/server/admin/context');
      const run = (context: Context) => work(context, command.args[0] ?? '');
      console.log(await administer(storageFrom(admin.opts()), run, { create: command.name() === 'restore' }));
    });
  }

  add('list', 'list the accounts', list);
  add('disable <email>', 'refuse an account, and close its connections', async (context, email) => {
    await (await accounts()).disableAccount(context, email);
    return `Disabled ${email}.`;
  });
  add('enable <email>', 'let a disabled account sign in again', async (context, email) => {
    await (await accounts()).enableAccount(context, email);
    return `Enabled ${email}.`;
  });
  add('reset-password <email>', 'set a random password, and sign out every device', async (context, email) => {
    return `The new password for ${email} is ${await (await accounts()).resetPassword(context, email)}`;
  });
  add('make-lead <email>', 'make a member a lead of their team', async (context, email) => {
    await (await accounts()).makeLead(context, email);
    return `${email} is now a lead.`;
  });
  const code: Command = add('enrolment-code', 'print the code that allows sign-up', async (context) => {
    return formatCode(await (await accounts()).currentEnrolmentCode(context, Boolean(code.opts().renew)));
  }).option('--renew', 'replace it first');
  add('backup <file>', 'copy accounts, teams and records to one file', async ({ db }, file) => {
    await (await backups()).backUp(db, resolve(file));
    return `Wrote ${file}. It is not encrypted: keep it as you would the server.`;
  });
  add('restore <file>', 'replace the server’s data with a backup', async ({ db, clock }, file) => {
    const undo = join(admin.opts().data, `before-restore-${clock.now()}.sqlite`);
    await (await backups()).restore(db, file, undo);
    return `Restored ${file}. What it replaced is in ${undo}; delete that when you no longer need it.`;
  });
}
