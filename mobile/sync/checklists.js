import { limitAsync } from 'es-toolkit';
import { checklistReply, checklistsReply } from '../api/replies.js';
import {
  findChecklist,
  listChecklistIdsInUse,
  listMissingChecklistIds,
  putChecklist,
} from '../database/checklists.js';
import { readValue, writeValue } from '../database/values.js';
import { oneAtATime } from './oneAtATime.js';

const DOWNLOADS_AT_ONCE = 4;

/** Keeps every current checklist on the device, and each older version that an inspection uses. */
export function createChecklists({ api, db }) {
  // A few at a time, or a new device's first inspections would queue behind all of them.
  const download = limitAsync(async (id) => {
    const checklist = await api.get(`/checklists/${id}`, undefined, { reply: checklistReply });
    await db.write((sql) => putChecklist(sql, checklist));
    return checklist;
  }, DOWNLOADS_AT_ONCE);

  async function downloadMissing(ids) {
    const missingIds = await db.read((sql) => listMissingChecklistIds(sql, ids));
    await Promise.all(missingIds.map(download));
  }

  // A checklist is offered only once its items are here, so any on offer can be run offline.
  const refresh = oneAtATime(async () => {
    const { checklists } = await api.get('/checklists', undefined, { reply: checklistsReply });
    await downloadMissing(checklists.map(({ id }) => id));
    await db.write((sql) => writeValue(sql, 'checklists', checklists));
    return checklists;
  });

  return {
    refresh,
    keepThoseInUse: async () => downloadMissing(await db.read(listChecklistIdsInUse)),
    list: async () => (await db.read((sql) => readValue(sql, 'checklists'))) ?? refresh(),
    find: async (id) => (await db.read((sql) => findChecklist(sql, id))) ?? download(id),
  };
}
