import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';
import { bytesType } from '../db/dialect';

declare module '../db/tables' {
  interface Tables {
    /** `state` is the JSON of the record's heads, and of when each arrived. */
    records: { teamId: string; key: string; seq: number; deletedAt: number | null; state: string };
    commits: { teamId: string; seq: number; tag: string };
    /** A file is kept as the pieces in which it was uploaded. `size` is the whole file's. Only a parcel expires. */
    filePieces: {
      teamId: string;
      key: string;
      start: number;
      end: number;
      size: number;
      bytes: Uint8Array;
      expiresAt: number | null;
    };
  }
}

const required = (column: ColumnDefinitionBuilder) => column.notNull();

async function createRecords(db: Kysely<unknown>): Promise<void> {
  const teamTable = (name: string) =>
    db.schema
      .createTable(name)
      .addColumn('teamId', 'text', (column) => column.notNull().references('teams.id').onDelete('cascade'));
  await teamTable('records')
    .addColumn('key', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .addColumn('state', 'text', required)
    .addPrimaryKeyConstraint('recordsKey', ['teamId', 'key'])
    .execute();
  await db.schema.createIndex('recordsBySeq').on('records').columns(['teamId', 'seq']).execute();
  await db.schema
    .createIndex('recordsInTrash')
    .on('records')
    .column('deletedAt')
    .where('deletedAt', 'is not', null)
    .execute();
  await teamTable('commits')
    .addColumn('seq', 'bigint', required)
    .addColumn('tag', 'text', required)
    .addPrimaryKeyConstraint('commitsKey', ['teamId', 'seq'])
    .execute();
  await teamTable('filePieces')
    .addColumn('key', 'text', required)
    .addColumn('start', 'integer', required)
    .addColumn('end', 'integer', required)
    .addColumn('size', 'integer', required)
    .addColumn('bytes', bytesType(db), required)
    .addPrimaryKeyConstraint('filePiecesKey', ['teamId', 'key', 'start'])
    .execute();
}

async function addParcels({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('filePieces').addColumn('expiresAt', 'bigint').execute();
  await schema
    .createIndex('parcels')
    .on('filePieces')
    .columns(['teamId', 'expiresAt'])
    .where('expiresAt', 'is not', null)
    .execute();
}

export const syncMigrations: Record<string, Migration> = {
  '002-records': { up: createRecords },
  '004-parcels': { up: addParcels },
};
