import type { Bytes, KeyValue } from '@ca/core/vault/ports';
import { openDB } from 'idb';

const STORE = 'values';

// Keys are ASCII, so this sorts after every key that has the prefix.
const range = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\x7f`);

export async function openStorage(name = 'sealed'): Promise<KeyValue> {
  const database = await openDB<{ values: { key: string; value: Bytes } }>(name, 1, {
    upgrade: (created) => void created.createObjectStore(STORE),
  });

  return {
    get: (key) => database.get(STORE, key),
    keys: (prefix) => database.getAllKeys(STORE, range(prefix)),
    async entries(prefix) {
      const { store } = database.transaction(STORE);
      const [keys, values] = await Promise.all([store.getAllKeys(range(prefix)), store.getAll(range(prefix))]);
      return keys.map((key, index) => [key, values[index] as Bytes]);
    },
    async write(batch) {
      const transaction = database.transaction(STORE, 'readwrite', { durability: 'strict' });
      const requests: Promise<unknown>[] = [transaction.done];
      try {
        for (const [key, value] of batch) {
          requests.push(value ? transaction.store.put(value, key) : transaction.store.delete(key));
        }
      } catch (error) {
        // A request that throws does not abort the transaction, which would commit the ones before it.
        transaction.abort();
        await Promise.allSettled(requests);
        throw error;
      }
      await Promise.all(requests);
    },
    clear: () => database.clear(STORE),
  };
}
