import { ACCOUNT_ROUTES } from './account.js';
import { ACTION_ROUTES } from './actions.js';
import { ANALYTICS_ROUTES } from './analytics.js';
import { AUTH_ROUTES } from './auth.js';
import { CHECKLIST_ROUTES } from './checklists.js';
import { DOWNLOAD_ROUTES } from './downloads.js';
import { FIX_LINK_ROUTES } from './fixLinks.js';
import { GROUP_ROUTES } from './groups.js';
import { HEALTH_ROUTES } from './health.js';
import { INSPECTION_ROUTES } from './inspections.js';
import { INTEGRATION_ROUTES } from './integrations.js';
import { INVITATION_ROUTES } from './invitations.js';
import { MEDIA_ROUTES } from './media.js';
import { PLAN_ROUTES } from './plan.js';
import { SCHEDULE_ROUTES } from './schedules.js';
import { SUBMISSION_ROUTES } from './submissions.js';
import { SYNC_ROUTES } from './sync.js';
import { USER_ROUTES } from './users.js';

/**
 * Every route under /api.
 * @type {import('./api.js').Route[]}
 */
export const ROUTES = [
  ...HEALTH_ROUTES,
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...INVITATION_ROUTES,
  ...USER_ROUTES,
  ...GROUP_ROUTES,
  ...PLAN_ROUTES,
  ...CHECKLIST_ROUTES,
  ...SYNC_ROUTES,
  ...SUBMISSION_ROUTES,
  ...DOWNLOAD_ROUTES,
  ...MEDIA_ROUTES,
  ...INSPECTION_ROUTES,
  ...ACTION_ROUTES,
  ...FIX_LINK_ROUTES,
  ...ANALYTICS_ROUTES,
  ...SCHEDULE_ROUTES,
  ...INTEGRATION_ROUTES,
];
