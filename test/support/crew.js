import { anInspection } from '@toeboard/core/test/support/records.js';
import { uploadChecklist } from '../../server/test/support/checklists.js';
import { Phone } from './phone.js';

export const ALL_BACKED_UP = { waitingCount: 0, failedCount: 0, conflictCount: 0 };

/** A new company with a three-item checklist, its admin's phone, and an inspection not yet saved. */
export async function aCrew(server, { plan = 'full' } = {}) {
  const admin = await server.signUp({ plan });
  const checklist = await uploadChecklist(admin, [2, 2, 3]);
  const newInspection = (fields) =>
    anInspection({ groupId: admin.group.id, checklistId: checklist.id, ...fields });

  return {
    admin,
    checklist,
    items: checklist.items,
    phone: await Phone.of(server, admin),
    inspection: newInspection(),
    newInspection,
    colleaguesPhone: async () =>
      Phone.of(server, await server.addInspector(admin, { name: 'Sample Colleague' })),
    onServer: ({ id }) => admin.ok.get(`/inspections/${id}`),
  };
}
