import { readFile } from 'node:fs/promises';
import { CATALOGUE } from '../checklists/catalogue.js';
import { lockBuiltIns, markRetired } from '../data/checklists.js';
import { readChecklistFile } from './checklistFile.js';
import { addVersion } from './checklists.js';
import { sha256Of } from './secrets.js';

/** @typedef {{ file: string, title: string, sector: string, bytes: Buffer }} Source */

/** @returns {Promise<Source[]>} The checklists that ship with the server. */
export const readLibrary = () =>
  Promise.all(
    CATALOGUE.map(async (entry) => ({
      ...entry,
      bytes: await readFile(new URL(`../checklists/${entry.file}`, import.meta.url)),
    })),
  );

const hashOf = ({ title, sector, bytes }) => sha256Of([title, sector, bytes].join('\n'));

async function readItems({ file, bytes }) {
  try {
    return await readChecklistFile(bytes);
  } catch (cause) {
    throw new Error(`Cannot load ${file}: ${JSON.stringify(cause)}`, { cause });
  }
}

/**
 * Makes the stored built-in checklists match the library, all or none. A changed file gets a new
 * version, and one that is gone is retired.
 * @param {Source[]} [library]
 * @returns {Promise<{ added: number, retired: number }>}
 */
export async function loadBuiltInChecklists({ db, clock }, library) {
  const sources = library ?? (await readLibrary());
  const createdAt = clock.now();

  return db.transaction(async (trx) => {
    const stored = await lockBuiltIns(trx);

    let added = 0;
    for (const source of sources) {
      const { file: sourceFile, title, sector } = source;
      const sourceHash = hashOf(source);
      const previous = stored.find((version) => version.sourceFile === sourceFile);
      if (previous?.sourceHash === sourceHash && !previous.retiredAt) continue;

      const items = await readItems(source);
      await addVersion(trx, { title, sector, items, sourceFile, sourceHash, createdAt }, previous);
      added += 1;
    }

    const removedIds = stored
      .filter(({ sourceFile }) => !sources.some(({ file }) => file === sourceFile))
      .map(({ id }) => id);
    return { added, retired: await markRetired(trx, removedIds, createdAt) };
  });
}
