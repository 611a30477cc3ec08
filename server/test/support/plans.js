import { anInspection } from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { uploadChecklist } from './checklists.js';
import { storeSigned, submit } from './reports.js';

/** A clock that stands still, to test single milliseconds. Hand it in as a stand-in. */
export function createStoppedClock(start) {
  let moment = start;
  return {
    now: () => new Date(moment),
    set(next) {
      moment = next;
    },
  };
}

export const several = (count, make) => range(count).map(() => make());

/** A new company on the free plan. Its reports are Word files, which need no browser. */
export async function aFreeCompany(server) {
  const admin = await server.signUp();
  const checklist = await uploadChecklist(admin, [2, 2]);
  return {
    admin,
    checklist,
    newInspection: (fields) =>
      anInspection({ groupId: admin.group.id, checklistId: checklist.id, ...fields }),
    tryPush: (records, client = admin) => client.post('/sync', { deviceId: 'phone', records }),
    storeSigned: (options) => storeSigned(admin, checklist, options),
    send: (signed, fields, client = admin) => submit(client, signed, { format: 'docx', ...fields }),
    usage: async () => (await admin.ok.get('/plan')).usage,
  };
}

/** Spends all three monthly counters, and gives one of the two inspections. */
export async function spendTheMonth({ storeSigned: store, send }) {
  await store();
  const signed = await store({ siteName: 'Mill Street Garage' });
  const kinds = [...several(2, () => 'full'), ...several(5, () => 'courtesy')];
  await Promise.all(kinds.map((kind) => send(signed, { kind }).expect(200)));
  return signed;
}

/** `ok`, or the counter whose limit refused the request. */
export async function verdictOf(request) {
  const { status, body } = await request;
  if (status === 200) return 'ok';
  return status === 403 && body.error.code === 'limit_reached' ? body.error.counter : body.error;
}
