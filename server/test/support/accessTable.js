import { randomUUID } from 'node:crypto';
import { checklistCsv } from './checklists.js';
import { anEmail, PASSWORD } from './people.js';
import { aSend } from './reports.js';

export const OK = 'ok';

// The answers to another company's admin, and to an inspector of another group.
const ANY_USER = { stranger: OK, colleague: OK };
const ANY_ADMIN = { stranger: OK, colleague: 403 };
const ITS_COMPANY = { stranger: 404, colleague: OK };
const ITS_ADMINS = { stranger: 404, colleague: 403 };
const ITS_GROUP = { stranger: 404, colleague: 404 };

const to = (answers, request) => ({
  answers: { nobody: 401, deactivated: 401, ...answers },
  ...request,
});

/** A public route answers everyone alike. */
const toAll = (status, request) =>
  to(
    { nobody: status, deactivated: status, stranger: status, colleague: status },
    { isPublic: true, ...request },
  );

/**
 * A good request for every route, aimed at the `owned` things, and who may make it. Rows run in
 * this order, so those that destroy come last.
 */
export function accessTable(owned) {
  const { owner, member, signed, submission, photo } = owned;
  const at = ({ id }, body) => ({ params: { id }, body });
  const inspection = (body) => at(signed.inspection, body);
  const [delivery] = submission.deliveries;
  const guess = {
    email: owner.user.email,
    code: 'WRONG',
    name: 'Guess',
    password: 'a wrong guess',
  };
  const schedule = { name: 'Weekly', cadence: 'weekly', recipients: [anEmail()] };
  const project = {
    provider: 'project_email',
    projectRef: 'P',
    address: anEmail(),
    siteName: 'Yard',
  };

  return {
    'GET /health': toAll(OK),
    'POST /auth/signup': toAll(422, { body: { ...guess, companyName: 'Guess' } }),
    'POST /auth/signin': toAll(401, { body: { email: guess.email, password: guess.password } }),
    'POST /auth/refresh': toAll(401, { body: { refreshToken: owned.deactivated.refreshToken } }),
    'POST /auth/code': toAll(OK, { body: guess }),
    'POST /auth/reset': toAll(401, { body: guess }),
    'POST /auth/accept': toAll(422, { body: { ...guess, email: owned.invitation.email } }),
    'POST /auth/signout': toAll(OK),
    'GET /deliveries/:id/file': toAll(404, { ...at(delivery), query: { token: '0'.repeat(64) } }),

    'GET /account': to(ANY_USER),
    'PATCH /account': to(ANY_USER, { body: { name: 'Renamed' } }),
    'POST /account/password': to(ANY_USER, {
      body: { currentPassword: PASSWORD, password: PASSWORD },
    }),
    'GET /account/reminders': to(ANY_USER),
    'PUT /account/reminders': to(ANY_USER, { body: { enabled: false } }),
    'PATCH /company': to(ANY_ADMIN, { body: { timeZone: 'America/Denver' } }),
    'PUT /company/branding': to(ANY_ADMIN, { body: { logoSha256: null } }),
    'GET /users': to(ANY_ADMIN),
    'PATCH /users/:id': to(ITS_ADMINS, at(member.user, { role: 'admin' })),
    'POST /auth/invite': to(ANY_ADMIN, { body: { email: anEmail() } }),
    'GET /invitations': to(ANY_ADMIN),
    'POST /invitations/:id/resend': to(ITS_ADMINS, at(owned.invitation)),
    'GET /groups': to(ANY_USER),
    'POST /groups': to(ANY_ADMIN, { body: { name: 'North' } }),
    'PATCH /groups/:id': to(ITS_ADMINS, at(owner.group, { kind: 'company' })),
    'GET /plan': to(ANY_USER),
    'POST /plan/trial': to(ANY_ADMIN),
    'POST /plan/upgrade-request': to(ANY_ADMIN),

    'GET /checklists': to(ANY_USER),
    'POST /checklists': to(ANY_ADMIN, { file: checklistCsv([2]), body: { title: 'Yard' } }),
    'GET /checklists/template.csv': to(ANY_USER),
    'GET /checklists/:id': to(ITS_COMPANY, at(owned.checklist)),
    'GET /checklists/:id/items.csv': to(ITS_COMPANY, at(owned.checklist)),

    'GET /sync': to(ANY_USER),
    'POST /sync': to(ANY_USER, { body: { deviceId: 'other', records: owned.edits } }),
    'POST /media': to(ANY_USER, { file: owned.otherImage }),
    'GET /media/:key': to(ITS_GROUP, { params: { key: photo.remoteKey } }),
    'GET /inspections': to(ANY_USER),
    'GET /inspections/:id': to(ITS_GROUP, inspection()),
    'PUT /inspections/:id/archive': to(ITS_GROUP, inspection()),
    'DELETE /inspections/:id/archive': to(ITS_GROUP, inspection()),
    'POST /inspections/:id/previews': to(ITS_GROUP, inspection({ id: randomUUID() })),
    'POST /inspections/:id/submit': to(ITS_GROUP, inspection(aSend(signed, { id: submission.id }))),
    'GET /inspections/:id/submissions': to(ITS_GROUP, inspection()),
    'POST /deliveries/:id/retry': to(ITS_GROUP, at(delivery)),

    'GET /actions': to(ANY_USER),
    'GET /actions.csv': to(ANY_USER),
    'GET /actions/counts': to(ANY_USER, { count: 'open' }),
    'GET /actions/:id': to(ITS_GROUP, at(owned.action)),
    'GET /inspections/:id/closeout.pdf': to(ITS_GROUP, inspection()),
    'GET /inspections/:id/fix-links': to(ITS_GROUP, inspection()),
    'POST /inspections/:id/fix-links': to(ITS_GROUP, inspection(owned.link)),

    'GET /analytics': to(ANY_USER, { count: 'inspectionCount' }),
    'GET /analytics/choices': to(ANY_USER),
    'GET /analytics/findings.csv': to(ANY_USER, { query: { groupId: owner.group.id } }),
    'GET /dashboard': to(ANY_ADMIN, { count: 'openActions' }),
    'GET /schedules': to(ANY_ADMIN),
    'POST /schedules': to(ANY_ADMIN, { body: schedule }),
    'PUT /schedules/:id': to(ITS_ADMINS, at(owned.schedule, schedule)),
    'POST /schedules/:id/send': to(ITS_ADMINS, at(owned.schedule)),
    'GET /integrations': to(ANY_ADMIN),
    'POST /integrations': to(ANY_ADMIN, { body: project }),
    'POST /integrations/:id/test': to(ITS_ADMINS, at(owned.integration)),

    'DELETE /integrations/:id': to(ITS_ADMINS, at(owned.integration)),
    'DELETE /schedules/:id': to(ITS_ADMINS, at(owned.schedule)),
    'DELETE /inspections/:id/fix-links/:linkId': to(ITS_GROUP, {
      params: { id: signed.inspection.id, linkId: owned.link.id },
    }),
    'DELETE /conflicts/:id': to(ITS_GROUP, at(owned.conflict)),
    'DELETE /checklists/:id': to(ITS_ADMINS, at(owned.checklist)),
    'DELETE /invitations/:id': to(ITS_ADMINS, at(owned.invitation)),
  };
}
