import { randomUUID } from 'node:crypto';
import { Problem } from '@toeboard/core/problems.js';
import {
  findChecklist,
  findChecklists,
  insertChecklist,
  listCurrentChecklists,
  markRetired,
} from '../data/checklists.js';
import { readChecklistFile } from './checklistFile.js';

const DEFAULT_SECTOR = 'General';

export const listChecklists = ({ db }, user) => listCurrentChecklists(db, user.companyId);

/** Old and retired versions stay readable, since inspections keep the one they started with. */
export async function getChecklist({ db }, user, id) {
  const [checklist] = await findChecklists(db, user.companyId, [id]);
  if (!checklist) throw new Problem('not_found');
  return checklist;
}

async function getOwnChecklist(services, user, id) {
  const checklist = await getChecklist(services, user, id);
  if (checklist.isCustom) return checklist;
  throw new Problem('forbidden', {
    message: 'A built-in checklist cannot be changed. Download it and upload your own copy.',
  });
}

/**
 * Stores a checklist under a new id, in place of `previous` if there is one.
 * @returns {Promise<string>} The id.
 */
export async function addVersion(trx, { items, ...fields }, previous) {
  const id = randomUUID();
  const isAdded = await insertChecklist(trx, {
    ...fields,
    id,
    previousId: previous?.id,
    version: (previous?.version ?? 0) + 1,
    items: items.map((item, index) => ({
      id: randomUUID(),
      checklistId: id,
      ...item,
      order: index + 1,
    })),
  });
  if (!isAdded) {
    throw new Problem('changed', {
      message: 'This checklist already has a newer version. Open that one and try again.',
    });
  }
  if (previous) await markRetired(trx, [previous.id], fields.createdAt);
  return id;
}

export async function uploadChecklist(services, user, { bytes, title, sector, replacesId }) {
  const { db, clock } = services;
  const previous = replacesId ? await getOwnChecklist(services, user, replacesId) : undefined;
  const checklist = {
    companyId: user.companyId,
    title,
    sector: sector || previous?.sector || DEFAULT_SECTOR,
    items: await readChecklistFile(bytes),
    createdAt: clock.now(),
  };
  const id = await db.transaction((trx) => addVersion(trx, checklist, previous));
  return findChecklist(db, id);
}

/** Takes a checklist out of the list for new inspections. */
export async function retireChecklist(services, user, id) {
  await getOwnChecklist(services, user, id);
  await markRetired(services.db, [id], services.clock.now());
}
