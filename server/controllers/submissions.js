import {
  previewSchema,
  redeliverySchema,
  submissionSchema,
} from '@toeboard/core/submissions/schemas.js';
import { retryDelivery } from '../logic/deliveries.js';
import { countPreview } from '../logic/previews.js';
import { readHistory, submitReport } from '../logic/submissions.js';
import { idParams } from './params.js';

export const SUBMISSION_ROUTES = [
  {
    method: 'post',
    path: '/inspections/:id/previews',
    summary: 'Count one opening of the report',
    access: 'user',
    params: idParams,
    body: previewSchema,
    handle: ({ services, user, params, body }) =>
      countPreview(services, user, { ...body, inspectionId: params.id }),
  },
  {
    method: 'post',
    path: '/inspections/:id/submit',
    summary: 'Make the report and mail it',
    access: 'user',
    params: idParams,
    body: submissionSchema,
    handle: ({ services, user, params, body }) =>
      submitReport(services, user, { ...body, inspectionId: params.id }),
  },
  {
    method: 'get',
    path: '/inspections/:id/submissions',
    summary: "List the reports sent, newest first, with each recipient's state",
    access: 'user',
    params: idParams,
    handle: ({ services, user, params }) => readHistory(services, user, params.id),
  },
  {
    method: 'post',
    path: '/deliveries/:id/retry',
    summary: 'Send a failed mail again, to the same or a corrected address',
    access: 'user',
    params: idParams,
    body: redeliverySchema,
    handle: ({ services, user, params, body }) =>
      retryDelivery(services, user, { ...body, ...params }),
  },
];
