import { randomUUID } from 'node:crypto';
import { anEvent, anInspection, edited, MADE_AT } from '@toeboard/core/test/support/records.js';
import { aSignedInspection } from '@toeboard/core/test/support/signedInspection.js';
import { pick } from 'es-toolkit';
import { buildDownloadLink } from '../../logic/downloads.js';
import { aParty, fixLinkIn } from './actions.js';
import { checklistCsv, uploadChecklist } from './checklists.js';
import { aJpeg } from './images.js';
import { anEmail, PASSWORD as password } from './people.js';
import { aSend, storeSigned, submit } from './reports.js';
import { pull, push } from './sync.js';

const SITE = 'Riverside Tower';
const timeZone = 'America/Chicago';

async function aConflictCopy(admin, checklist) {
  const inspection = anInspection({ groupId: admin.group.id, checklistId: checklist.id });
  await push(admin, [edited(inspection, { client: 'Later' })], 'phone');
  await push(admin, [inspection], 'tablet');
  return (await pull(admin)).conflicts[0];
}

/**
 * A company with one of everything, and for each route a request that it answers with success.
 * `requestFor` gives the parts that the route takes, of `params`, `query` and `body`.
 */
export async function aFullCompany(server) {
  const admin = await server.signUp({ plan: 'full', timeZone });
  const { user, refreshToken } = await server.addInspector(admin);
  const groupId = admin.group.id;
  const checklist = await uploadChecklist(admin, [2, 2]);
  const photo = await aJpeg({ width: 64, height: 48 });
  const { sha256, remoteKey } = await admin.ok.upload('/media', photo);
  const party = aParty();
  const finding = { contributingFactors: ['Training'], photos: [{ sha256, marks: 'M1 1 L9 9' }] };
  const findings = [{ ...finding, action: { ...party, assigneeId: user.id } }];
  const signed = await storeSigned(admin, checklist, { findings });
  const inspectionId = signed.inspection.id;
  const [delivery] = (await submit(admin.ok, signed, { format: 'docx' })).deliveries;
  const fixUrl = fixLinkIn(await server.inbox.waitFor(party.responsibleEmail));
  const { links } = await admin.ok.get(`/inspections/${inspectionId}/fix-links`);

  const scope = { groupId, site: SITE, checklistId: checklist.id, inspectorId: admin.user.id };
  const filterJson = { ...scope, standard: '1926.501', severity: 3 };
  const schedule = { name: 'Weekly', cadence: 'weekly', recipients: [anEmail()], filterJson };
  const project = { provider: 'project_email', projectRef: 'P-1', address: anEmail() };
  const integration = { ...project, siteName: SITE, client: 'Sample Builders' };
  const actionIn = (records) => records.find(({ type }) => type === 'correctiveAction');

  // By the first word of the paths that take them.
  const ids = {
    actions: actionIn(signed.records).id,
    checklists: checklist.id,
    conflicts: (await aConflictCopy(admin, checklist)).id,
    deliveries: delivery.id,
    groups: groupId,
    inspections: inspectionId,
    integrations: (await admin.ok.post('/integrations', integration)).id,
    invitations: (await admin.ok.post('/auth/invite', { email: anEmail() })).id,
    schedules: (await admin.ok.post('/schedules', schedule)).id,
    users: user.id,
  };

  function newRecords() {
    const position = { lat: 41.2, lng: -95.9, locationSource: 'gps', locationAccuracy: 5 };
    const { records } = aSignedInspection(checklist, { groupId, findings, ...position });
    return [...records, anEvent(actionIn(records), { sha256 })];
  }

  async function withMailedCode(path, email, pattern) {
    await admin.ok.post(path, { email, purpose: 'reset' });
    const [code] = pattern.exec((await server.inbox.waitFor(email)).text);
    return { email, code, name: 'Sample Inspector', password };
  }

  const page = { afterTime: MADE_AT, afterId: inspectionId };
  const due = { dueFrom: '2024-01-01', dueTo: '2024-12-31', overdue: true };
  const actions = { ...due, status: 'open', assigneeId: user.id, site: SITE, search: 'rail' };
  const analytics = { ...filterJson, from: '2024-01-01', to: '2024-12-31' };
  const access = { role: 'inspector', groupIds: [groupId] };
  const newcomer = async () => (await server.addInspector(admin)).user.email;
  const inputs = {
    'post /auth/signup': { companyName: 'A', name: 'B', email: anEmail(), password, timeZone },
    'post /auth/signin': { email: user.email, password },
    'post /auth/refresh': { refreshToken, useCookie: false },
    'post /auth/reset': async () => withMailedCode('/auth/code', await newcomer(), /\b\d{6}\b/),
    'post /auth/code': { email: user.email, purpose: 'signin' },
    'post /auth/signout': { refreshToken },
    'post /auth/invite': { ...access, email: anEmail() },
    'post /auth/accept': () => withMailedCode('/auth/invite', anEmail(), /(?<=code=)\w+/),
    'patch /account': { name: 'Sample Admin' },
    'post /account/password': { currentPassword: password, password },
    'put /account/reminders': { enabled: true },
    'patch /company': { name: 'Sample Safety', timeZone },
    'put /company/branding': { logoSha256: sha256, coverLetterTemplate: 'Dear {contact},' },
    'patch /users/:id': { ...access, active: true },
    'post /groups': { name: 'West', kind: 'user' },
    'patch /groups/:id': { name: 'East', kind: 'company' },
    'post /checklists': { file: checklistCsv([1, 5]), title: 'Roofs', sector: 'Construction' },
    'post /sync': { deviceId: 'phone', records: newRecords() },
    'get /sync': { ...page, since: MADE_AT, began: MADE_AT },
    'post /media': { file: photo },
    'get /media/:key': { size: 'small' },
    'get /inspections': { ...page, search: 'river', status: 'submitted', archived: false },
    'post /inspections/:id/previews': { id: randomUUID() },
    'post /inspections/:id/submit': aSend(signed, { format: 'docx', queuedAt: MADE_AT }),
    'post /inspections/:id/fix-links': { role: 'party', email: party.responsibleEmail },
    'post /deliveries/:id/retry': { email: delivery.email },
    'get /deliveries/:id/file': {
      token: buildDownloadLink(server.services.config, delivery).url.split('=')[1],
    },
    'get /actions': { ...actions, after: `1_0_${ids.actions}` },
    'get /actions.csv': actions,
    'get /actions/counts': { ...actions, inspectionId },
    'get /analytics': { ...analytics, rankBy: 'group' },
    'get /analytics/findings.csv': analytics,
    'post /schedules': schedule,
    'put /schedules/:id': schedule,
    'post /integrations': integration,
  };

  async function requestFor({ method, path, params, query, upload, body = upload }) {
    const given = inputs[`${method} ${path}`];
    const input = typeof given === 'function' ? await given() : given;
    if ((query || body) && !input) throw new Error(`Add a valid input for ${method} ${path}`);
    const linkId = links.find(({ id }) => id).id;
    const known = { id: ids[path.split('/')[1]], key: remoteKey, linkId };
    return {
      params: params && pick(known, Object.keys(params.shape)),
      query: query && input,
      body: body && input,
    };
  }

  return { admin, ids, photo, sha256, fixUrl, newRecords, requestFor };
}
