import * as v from 'valibot';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { KINDS, typeOf } from '../records/catalog';
import { loadSample } from '../sample/load';
import { utf8 } from '../vault/sealing';
import { draftKey, draftTable } from './drafts';
import { entryTable } from './entry';

const MARKER = 'MARKERzq7';

/** The record with the marker in every text field that will take it. */
function marked(kind, record) {
  const takesIt = (field) =>
    typeof record[field] === 'string' && v.is(typeOf(kind).schema, { ...record, [field]: MARKER });
  return {
    ...record,
    ...Object.fromEntries(
      Object.keys(record)
        .filter(takesIt)
        .map((field) => [field, MARKER]),
    ),
  };
}

test('a marker in every kind of record, draft and file is nowhere in the stored bytes', async () => {
  const { store, storage, preferences, reopen } = await newDevice();
  await store.transact(loadSample);
  await store.transact((tx) => {
    for (const kind of KINDS) {
      const [example] = store.list(kind);
      const id = `${MARKER}-${kind}`;
      // A kind with no sample is stored as a newer app would have left it, which takes the same way to the disk.
      const version = { device: 'other', author: 'other', vv: { other: 1 }, lost: {}, at: 0, body: { text: MARKER } };
      if (example) tx.create(kind, marked(kind, example), { id });
      else tx.put(entryTable(kind), id, { parts: { main: [version] } });
      tx.put(draftTable, draftKey(kind, id), {
        values: { text: MARKER },
        opened: {},
        savedAt: 0,
        label: MARKER,
        screen: { name: kind },
      });
    }
    tx.putFile('photo', utf8(MARKER));
  });

  const reopened = await reopen();
  for (const kind of KINDS) expect(JSON.stringify([...reopened.rows(entryTable(kind))])).toContain(MARKER);
  expect(reopened.rows(draftTable).size).toBe(KINDS.length);

  const stored = Buffer.concat([...storage.data, ...preferences].flat().map((piece) => Buffer.from(piece)));
  for (const encoding of ['utf8', 'utf16le']) expect(stored.includes(MARKER, 0, encoding)).toBe(false);
  expect(stored.includes(Buffer.from(MARKER).toString('base64'))).toBe(false);
  expect(KINDS.filter((kind) => stored.includes(`records/${kind}`))).toEqual([]);
});
