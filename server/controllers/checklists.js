import { BOUNDS } from '@toeboard/core/bounds.js';
import { checklistFileName, TEMPLATE_FILE_NAME } from '@toeboard/core/checklists/fileNames.js';
import { checklistUploadSchema } from '@toeboard/core/checklists/schemas.js';
import { TEMPLATE_ITEMS } from '../checklists/template.js';
import { writeChecklistFile } from '../logic/checklistFile.js';
import {
  getChecklist,
  listChecklists,
  retireChecklist,
  uploadChecklist,
} from '../logic/checklists.js';
import { CSV_TYPE } from '../reports/csv.js';
import { idParams } from './params.js';

function sendFile(res, name, items) {
  res.attachment(name).type(CSV_TYPE).send(writeChecklistFile(items));
}

export const CHECKLIST_ROUTES = [
  {
    method: 'get',
    path: '/checklists',
    summary: 'List the current checklists, without their items',
    access: 'user',
    handle: async ({ services, user }) => ({ checklists: await listChecklists(services, user) }),
  },
  {
    method: 'post',
    path: '/checklists',
    summary: 'Import a CSV file as a new checklist, or as the next version of one',
    access: 'admin',
    upload: { maxBytes: BOUNDS.checklistBytes },
    body: checklistUploadSchema,
    handle: ({ services, user, body, file }) =>
      uploadChecklist(services, user, { ...body, bytes: file.buffer }),
  },
  {
    method: 'get',
    path: '/checklists/template.csv',
    summary: 'Download a file to start a checklist from',
    access: 'user',
    produces: 'text/csv',
    handle: ({ res }) => sendFile(res, TEMPLATE_FILE_NAME, TEMPLATE_ITEMS),
  },
  {
    method: 'get',
    path: '/checklists/:id',
    summary: 'Read any version of a checklist, with its items',
    access: 'user',
    params: idParams,
    handle: ({ services, user, params }) => getChecklist(services, user, params.id),
  },
  {
    method: 'get',
    path: '/checklists/:id/items.csv',
    summary: 'Download a checklist as a file that can be edited and uploaded',
    access: 'user',
    params: idParams,
    produces: 'text/csv',
    async handle({ services, user, params, res }) {
      const checklist = await getChecklist(services, user, params.id);
      sendFile(res, checklistFileName(checklist), checklist.items);
    },
  },
  {
    method: 'delete',
    path: '/checklists/:id',
    summary: "Retire one of the company's checklists. Inspections that use it keep it",
    access: 'admin',
    params: idParams,
    handle: ({ services, user, params }) => retireChecklist(services, user, params.id),
  },
];
