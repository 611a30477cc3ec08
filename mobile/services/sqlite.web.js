import { once, retry } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

// Each page is one call to the browser's file system, and the call costs more than its bytes.
const PAGE_BYTES = 65_536;
const LOCK = 'toeboard-database';
// After a reload, the page that was here before needs a moment to let go.
const PATIENCE_MS = 1000;

let opener;

/**
 * Only one tab can have the file open, and it lets go only by unloading. So a tab holds the lock
 * for life, and reloads when another asks for it, which puts it at the back of the line.
 */
const becomeTheOnlyTab = once(async () => {
  const channel = new BroadcastChannel(LOCK);
  const reload = () => window.location.reload();
  channel.onmessage = reload;

  const takeOver = () => channel.postMessage('take over');
  const timer = setTimeout(() => opener.onBlocked(takeOver), PATIENCE_MS);
  await new Promise((granted) => {
    navigator.locks.request(LOCK, () => new Promise(() => granted()));
  });
  clearTimeout(timer);
  channel.onmessage = () => opener.beforeHandOver().finally(reload);
  await retry(touchFiles, { retries: 200, delay: 50 });
});

/** Fails while the last page's worker, which can outlive its lock, still holds a file. */
async function touchFiles() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const handles = await Array.fromAsync(folder.values());
  await Promise.all(handles.map(async (handle) => (await handle.createWritable()).abort()));
}

export const sqlite = {
  /**
   * @param {object} listeners
   * @param {(takeOver: () => void) => void} listeners.onBlocked Another tab has the file.
   * @param {() => Promise<void>} listeners.beforeHandOver Finishes this tab's writes.
   */
  async open(listeners) {
    if (!window.isSecureContext) throw new Error('Open Toeboard at its https address.');
    opener = listeners;
    await becomeTheOnlyTab();
    const database = await openDatabaseAsync('toeboard.db');
    // No other connection exists, so the journal and the cache can be kept between transactions.
    await database.execAsync(`
      PRAGMA page_size = ${PAGE_BYTES};
      PRAGMA locking_mode = EXCLUSIVE;
      PRAGMA temp_store = MEMORY`);
    return database;
  },
};
