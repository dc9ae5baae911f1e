import { type Kysely, type Migration, Migrator } from 'kysely';
import { syncMigrations } from '../sync/migrations';
import type { Db } from './tables';

async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('settings')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createTable('teams')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .addColumn('inviteExpiresAt', 'bigint', (column) => column.notNull())
    .addColumn('createdBy', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('passwordHash', 'text', (column) => column.notNull())
    .addColumn('teamId', 'text', (column) => column.references('teams.id'))
    .addColumn('role', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('disabledAt', 'bigint')
    .execute();
  await schema.createIndex('usersByTeam').on('users').column('teamId').execute();
  await schema
    .createTable('devices')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('signedInAt', 'bigint', (column) => column.notNull())
    .addColumn('lastSeenAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema.createIndex('devicesByUser').on('devices').column('userId').execute();
  await schema
    .createTable('attempts')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('resetAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema.createIndex('attemptsByReset').on('attempts').column('resetAt').execute();
}

async function createMemberships(db: Db): Promise<void> {
  await db.schema
    .createTable('memberships')
    .addColumn('teamId', 'text', (column) => column.notNull().references('teams.id').onDelete('cascade'))
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('membershipsKey', ['teamId', 'userId'])
    .execute();
  const members = db.selectFrom('users').select(['teamId', 'id']).where('teamId', 'is not', null);
  await db.insertInto('memberships').columns(['teamId', 'userId']).expression(members).execute();
}

/** They run in the order of their names. A released one is never edited. */
const migrations: Record<string, Migration> = {
  '001-accounts': { up: createAccounts },
  '003-memberships': { up: createMemberships },
  ...syncMigrations,
};

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  // Kysely's wording for a migration that has run but that this build does not know.
  if (/previously executed migration/.test(String(error))) throw new Error('it was written by a newer version');
  if (error) throw error;
}
