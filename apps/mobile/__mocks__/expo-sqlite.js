const { DatabaseSync } = require('@photostructure/sqlite');

const databases = new Map();

/** expo-sqlite's calls over a real SQLite in memory. A database outlives the app's mount, as a file would. */
async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new DatabaseSync(':memory:'));
  const database = databases.get(name);
  // expo-sqlite hands blobs back as plain Uint8Arrays.
  const plain = (row) => (row.value ? { ...row, value: new Uint8Array(row.value) } : row);
  const getAllAsync = async (query, values) =>
    database
      .prepare(query)
      .all(...values)
      .map(plain);
  return {
    getAllAsync,
    getFirstAsync: async (query, values) => (await getAllAsync(query, values))[0] ?? null,
    execAsync: async (query) => database.exec(query),
    runAsync: async (query, values) => database.prepare(query).run(...values),
    async withTransactionAsync(work) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

module.exports = { databases, openDatabaseAsync };
