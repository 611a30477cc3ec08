import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MADE_AT, minutesAfter } from '@toeboard/core/test/support/records.js';
import { xor } from 'es-toolkit';
import { ROUTES } from '../controllers/routes.js';
import { accessTable, OK } from './support/accessTable.js';
import { uploadChecklist } from './support/checklists.js';
import { aJpeg } from './support/images.js';
import { anEmail } from './support/people.js';
import { storeSigned, submit } from './support/reports.js';
import { pull, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

// The owner's things are named with these, so that a leak shows in any reply.
const GROUP_SECRET = 'group-secret';
const COMPANY_SECRET = 'company-secret';

/** A submitted inspection with a photo, an action, a fix link and a conflict copy. */
async function fieldWorkOf(owner, checklist) {
  const photo = await owner.ok.upload('/media', await aJpeg());
  const finding = {
    notes: GROUP_SECRET,
    photos: [{ sha256: photo.sha256 }],
    action: { title: GROUP_SECRET },
  };
  const signed = await storeSigned(owner, checklist, {
    siteName: GROUP_SECRET,
    findings: [finding],
  });
  const action = signed.records.find(({ type }) => type === 'correctiveAction');
  const editAt = (minutes) => ({
    ...action,
    title: 'Edited',
    updatedAt: minutesAfter(MADE_AT, minutes),
  });
  await push(owner, [editAt(-1)], 'tablet');
  const { id, contactEmail: email } = signed.inspection;
  return {
    photo,
    signed,
    action,
    edits: [editAt(1)],
    conflict: (await pull(owner)).pages.flatMap(({ conflicts }) => conflicts)[0],
    submission: await submit(owner.ok, signed, { format: 'docx' }),
    link: await owner.ok.post(`/inspections/${id}/fix-links`, { role: 'contact', email }),
  };
}

const owner = await server.signUp({ plan: 'full', companyName: COMPANY_SECRET });
const otherGroup = await owner.ok.post('/groups', { name: COMPANY_SECRET });
const checklist = await uploadChecklist(owner, [2, 2], { title: COMPANY_SECRET });
const outsiders = {
  nobody: server.nobody,
  stranger: await server.signUp({ plan: 'full' }),
  colleague: await server.addInspector(owner, { groupIds: [otherGroup.id] }),
  deactivated: await server.addInspector(owner, { role: 'admin' }),
};
await owner.ok.patch(`/users/${outsiders.deactivated.user.id}`, { active: false });

const work = await fieldWorkOf(owner, checklist);
const table = accessTable({
  ...work,
  owner,
  checklist,
  deactivated: outsiders.deactivated,
  otherImage: await aJpeg(),
  member: await server.addInspector(owner, { name: COMPANY_SECRET }),
  invitation: await owner.ok.post('/auth/invite', { email: anEmail(COMPANY_SECRET) }),
  schedule: await owner.ok.post('/schedules', {
    name: COMPANY_SECRET,
    cadence: 'weekly',
    recipients: [anEmail()],
  }),
  integration: await owner.ok.post('/integrations', {
    provider: 'project_email',
    projectRef: COMPANY_SECRET,
    address: anEmail(),
    groupId: owner.group.id,
  }),
});

async function call(client, route) {
  const { params, query, body, file } = table[route];
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name] ?? assert.fail(name));
  const reply = await (file
    ? client.upload(path, file, body)
    : client[method.toLowerCase()](path, query ?? body));
  return { answer: reply.ok ? OK : reply.status, text: reply.text ?? '', body: reply.body };
}

test('every route has a row in support/accessTable.js', () => {
  const routes = ROUTES.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  assert.deepEqual(xor(routes, Object.keys(table)), []);
});

test('outsiders get what the table says, learn nothing and change no record', async (t) => {
  await server.settle();
  const before = await pull(owner);
  for (const [route, { answers, count }] of Object.entries(table)) {
    await t.test(route, async () => {
      for (const [who, client] of Object.entries(outsiders)) {
        const { answer, text, body } = await call(client, route);
        assert.equal(answer, answers[who], `${who} got ${answer}: ${text}`);
        const secrets = who === 'colleague' ? [GROUP_SECRET] : [GROUP_SECRET, COMPANY_SECRET];
        for (const secret of secrets) assert.ok(!text.includes(secret), `${who} saw a ${secret}`);
        if (count && answer === OK) assert.equal(body[count], 0, `${who} got ${text}`);
      }
    });
  }
  assert.deepEqual((await pull(owner)).records, before.records);
});

test("a submitted file is as private as its inspection's photos", async () => {
  for (const client of [outsiders.stranger, outsiders.colleague]) {
    await client.get(`/media/${work.submission.fileKey}`).expect(404);
  }
});

test('the same requests succeed for the owner, so those refusals were about access', async () => {
  for (const [route, { isPublic, count }] of Object.entries(table)) {
    if (isPublic) continue;
    const { answer, text, body } = await call(owner, route);
    assert.equal(answer, OK, `${route}: ${text}`);
    if (count) assert.equal(body[count], 1, `${route}: ${text}`);
  }
});
