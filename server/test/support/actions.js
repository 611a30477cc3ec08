import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { historyOf } from '@toeboard/core/actions/history.js';
import {
  anAction,
  anAnswer,
  anInspection,
  anObservation,
  aPhoto,
  aSignature,
} from '@toeboard/core/test/support/records.js';
import { compact } from 'es-toolkit';
import supertest from 'supertest';
import { siteWalk } from './checklists.js';
import { anEmail } from './people.js';
import { submit } from './reports.js';
import { push } from './sync.js';

export const aParty = (responsibleParty = 'Apex Framing') => ({
  responsibleParty,
  responsibleEmail: anEmail('party'),
});

/**
 * A completed and signed site walk with one finding for each of `wanted`, each with an action.
 * @param {{ severity?: number, notes?: string, photo?: Buffer }[]} wanted With any action fields.
 */
export async function raiseActions(user, wanted, inspectionFields) {
  const checklist = await siteWalk(user);
  const inspection = anInspection({
    groupId: user.group.id,
    checklistId: checklist.id,
    status: 'completed',
    contactEmail: anEmail('contact'),
    ...inspectionFields,
  });
  const records = [inspection];
  for (const [
    index,
    { severity = 3, notes = 'No guardrail on the east edge.', photo, ...fields },
  ] of wanted.entries()) {
    const item = checklist.items[index];
    const observation = anObservation(inspection, { itemId: item?.id, severity, notes });
    records.push(observation, anAction(observation, fields));
    if (item) records.push(anAnswer(inspection, item, 'deficient'));
    if (photo) {
      const { sha256 } = await user.ok.upload('/media', photo);
      records.push(aPhoto(observation, { sha256 }));
    }
  }
  const results = await push(user, [...records, aSignature(records)]);
  assert.deepEqual(
    results.filter(({ status }) => status !== 'synced'),
    [],
  );
  return { inspection, actions: records.filter(({ type }) => type === 'correctiveAction') };
}

/** Submits the report to the site contact. */
export async function submitToContact(user, { id }) {
  const { inspection } = await user.ok.get(`/inspections/${id}`);
  return submit(user.ok, { inspection, contentHash: inspection.contentHash }, { format: 'docx' });
}

export const readAction = (user, { id }) => user.ok.get(`/actions/${id}`);

/** Lays patches and new history entries over what the server has, as a device in sync would. */
export async function saveEdits(user, edits) {
  const { serverTime } = await user.ok.post('/sync', { deviceId: 'phone', records: [] });
  const records = [];
  for (const edit of edits) {
    const stored = edit.type === 'actionEvent' ? {} : await readAction(user, edit);
    records.push({ ...stored, baseUpdatedAt: stored.updatedAt, ...edit, updatedAt: serverTime });
  }
  return push(user, records);
}

export const patchAction = async (user, { id }, fields) =>
  (await saveEdits(user, [{ id, ...fields }]))[0];

/** What the functions of core/actions/edits.js take. */
export const editorFor = (server, { user, company }, people = [user]) => ({
  user,
  people,
  now: server.clock.now(),
  timeZone: company.timeZone,
  newId: randomUUID,
});

/** An action's history, one line an entry: `Closed: Rail is up. [Sample Admin]` */
export async function readHistory(user, action) {
  const { inspectionId } = await readAction(user, action);
  const { records } = await user.ok.get(`/inspections/${inspectionId}`);
  const events = records.filter(({ actionId }) => actionId === action.id);
  return historyOf(events, user.company).map(({ headline, text, who }) =>
    compact([compact([headline, text]).join(': '), who && `[${who}]`]).join(' '),
  );
}

export const fixLinkIn = (mail) => mail.links.find((link) => link.includes('/fix/')).split('#')[0];

export const openLink = (url, path = '') => supertest(url).get(path);

/** Sends a fix page's form for one action. */
export function replyAt(url, action, { photo, ...fields } = {}) {
  const request = supertest(url)
    .post(`/items/${action.id}`)
    .field({ name: 'Sample Foreman', note: 'The rail is back up.', ...fields });
  return photo ? request.attach('file', photo, 'image.jpg') : request;
}
