import { checklistReply, checklistsReply } from '../api/replies.js';
import { findChecklist, listMissingChecklistIds, putChecklist } from '../database/checklists.js';
import { readValue, writeValue } from '../database/values.js';
import { oneAtATime } from './oneAtATime.js';

/** Keeps every current checklist on the device, and each older version that an inspection uses. */
export function createChecklists({ api, db }) {
  async function download(id) {
    const checklist = await api.get(`/checklists/${id}`, undefined, { reply: checklistReply });
    await db.write((sql) => putChecklist(sql, checklist));
    return checklist;
  }

  // A checklist is offered only once its items are here, so any on offer can be run offline.
  const refresh = oneAtATime(async () => {
    const { checklists } = await api.get('/checklists', undefined, { reply: checklistsReply });
    const currentIds = checklists.map(({ id }) => id);
    const missingIds = await db.read((sql) => listMissingChecklistIds(sql, currentIds));
    await Promise.all(missingIds.map(download));
    await db.write((sql) => writeValue(sql, 'checklists', checklists));
    return checklists;
  });

  return {
    refresh,
    list: async () => (await db.read((sql) => readValue(sql, 'checklists'))) ?? refresh(),
    find: async (id) => (await db.read((sql) => findChecklist(sql, id))) ?? download(id),
  };
}
