import { anInspection } from '@toeboard/core/test/support/records.js';
import { inCompanyWrite } from '../../logic/companyWrite.js';
import { writeRecords } from '../../logic/records.js';
import { uploadChecklist } from './checklists.js';

/** A new company on the full plan, with a checklist and a builder of inspections that use it. */
export async function aCompany(server, weights = [2, 2]) {
  const admin = await server.signUp({ plan: 'full' });
  const checklist = await uploadChecklist(admin, weights);
  const newInspection = (fields) =>
    anInspection({ groupId: admin.group.id, checklistId: checklist.id, ...fields });
  return { admin, items: checklist.items, newInspection };
}

export const push = async (client, records, deviceId = 'phone') =>
  (await client.ok.post('/sync', { deviceId, records })).results;

/** Follows a pull to its last page, and gives that with the records of all pages. */
export async function pull(client, since) {
  const pages = [await client.ok.get('/sync', { since })];
  while (pages.at(-1).next) pages.push(await client.ok.get(pages.at(-1).next));
  return { ...pages.at(-1), pages, records: pages.flatMap((page) => page.records) };
}

/** Marks inspections submitted, one after another, without making their reports. */
export async function markSubmitted({ services }, { company }, inspections) {
  for (const { type, id } of inspections) {
    await inCompanyWrite(services, company.id, (write) =>
      writeRecords(services, write, {
        inspectionId: id,
        records: [{ type, id, submittedAt: write.stamp }],
      }),
    );
  }
}

/** Each result in a word: its status, or why it failed. */
export const outcomesOf = (results) =>
  results.map(({ status, error }) =>
    error ? (error.reason ?? Object.keys(error.fields ?? {})[0] ?? error.code) : status,
  );

export const idsOf = (records) => records.map((record) => record.id).sort();
