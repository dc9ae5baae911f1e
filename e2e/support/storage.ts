/** Everything that the page has stored outside its own cached files, as one string of bytes. */
export function storedBytes(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const stored = [...Object.entries(localStorage).flat(), ...Object.entries(sessionStorage).flat(), document.cookie];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const rows = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([done(rows.getAllKeys()), done(rows.getAll())]);
        stored.push(
          ...keys,
          ...values.map((value) =>
            value instanceof Uint8Array ? new TextDecoder('latin1').decode(value) : JSON.stringify(value),
          ),
        );
      }
      database.close();
    }
    return stored.join('');
  });
}

/** Makes the page's writes fail as they do on a full disk, or work again. */
export function setDiskFull(page, full) {
  return page.evaluate((failing) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    const refuse = () => {
      throw new DOMException('No space', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = failing ? refuse : window.realPut;
  }, full);
}

/** Resolves once every write that the page has started is on disk. */
export async function writesSettled(page) {
  let before;
  for (let now = await storedBytes(page); now !== before; now = await storedBytes(page)) {
    before = now;
    await page.waitForTimeout(200);
  }
}
