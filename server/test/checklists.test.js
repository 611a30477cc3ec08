import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { omit, sumBy } from 'es-toolkit';
import { loadBuiltInChecklists, readLibrary } from '../logic/builtInChecklists.js';
import { checklistCsv, SITE_WALK, siteWalk, uploadChecklist } from './support/checklists.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const TITLE = { title: 'Yard walk' };
const listed = async (user) => (await user.ok.get('/checklists')).checklists;
const ownIds = async (user) =>
  (await listed(user)).filter(({ isCustom }) => isCustom).map(({ id }) => id);
const wording = ({ items }) => items.map((item) => omit(item, ['id', 'checklistId']));

test('every built-in file is offered, cites its rules and survives download and upload', async () => {
  const admin = await server.signUp();
  const library = await listed(admin);
  const files = await readdir(new URL('../checklists', import.meta.url));
  assert.equal(library.length, files.filter((name) => name.endsWith('.csv')).length);
  assert.ok(sumBy(library, ({ itemCount }) => itemCount) >= 1000);

  for (const { id } of library) {
    const checklist = await admin.ok.get(`/checklists/${id}`);
    assert.ok(
      checklist.items.every((item) => item.standardCode && item.standardUrl && item.recommendation),
    );
    const file = await admin.ok.download(`/checklists/${id}/items.csv`);
    assert.deepEqual(
      wording(await admin.ok.upload('/checklists', file, TITLE)),
      wording(checklist),
    );
  }
});

test('the template can be uploaded as it is', async () => {
  const admin = await server.signUp();
  const file = await admin.ok.download('/checklists/template.csv');
  const { sector, version, itemCount } = await admin.ok.upload('/checklists', file, TITLE);
  assert.deepEqual([sector, version, itemCount], ['General', 1, 2]);
});

test('a bad row, too many rows or too many bytes import nothing', async () => {
  const admin = await server.signUp();
  const { body } = await admin.upload('/checklists', checklistCsv([2, 9, 2]), TITLE).expect(422);
  assert.deepEqual(
    body.error.rows.map(({ row }) => row),
    [3],
  );
  await admin
    .upload('/checklists', checklistCsv(Array(BOUNDS.checklistRows + 1).fill(1)), TITLE)
    .expect(413);
  await admin.upload('/checklists', Buffer.alloc(BOUNDS.checklistBytes + 1), TITLE).expect(413);
  assert.deepEqual(await ownIds(admin), []);
});

test('one new version takes the place of the old, and old and retired ones stay readable', async () => {
  const admin = await server.signUp();
  const first = await uploadChecklist(admin, [1], { sector: 'Ports' });
  const replace = () =>
    admin.upload('/checklists', checklistCsv([2, 3]), { ...TITLE, replacesId: first.id });
  const replies = await Promise.all([replace(), replace()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

  const second = replies.find(({ ok }) => ok).body;
  assert.deepEqual([second.version, second.sector], [2, 'Ports']);
  assert.deepEqual(await ownIds(admin), [second.id]);

  await admin.delete(`/checklists/${second.id}`).expect(204);
  assert.deepEqual(await ownIds(admin), []);
  for (const version of [first, second])
    await admin.get(`/checklists/${version.id}`).expect(200, version);
});

test("only a company's admins change its checklists, and nobody a built-in one", async () => {
  const [admin, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const inspector = await server.addInspector(admin);
  const own = await uploadChecklist(admin, [1]);

  for (const [user, { id }, status] of [
    [stranger, own, 404],
    [inspector, own, 403],
    [admin, await siteWalk(admin), 403],
  ]) {
    await user
      .upload('/checklists', checklistCsv([1]), { ...TITLE, replacesId: id })
      .expect(status);
    await user.delete(`/checklists/${id}`).expect(status);
  }
  await stranger.get(`/checklists/${own.id}`).expect(404);
  await stranger.get(`/checklists/${own.id}/items.csv`).expect(404);
  assert.deepEqual([await ownIds(stranger), await ownIds(inspector)], [[], [own.id]]);
});

test('a changed built-in file becomes one new version, and a removed one is retired', async () => {
  const admin = await server.signUp();
  const load = (sources) => loadBuiltInChecklists(server.services, sources);
  const library = await readLibrary();
  const source = library.find(({ title }) => title === SITE_WALK);
  const others = library.filter((other) => other !== source);
  const original = await siteWalk(admin);
  assert.deepEqual(await load(library), { added: 0, retired: 0 });

  const changed = [...others, { ...source, bytes: checklistCsv([4]) }];
  const results = await Promise.all([load(changed), load(changed)]);
  assert.equal(
    sumBy(results, ({ added }) => added),
    1,
  );
  const { version, itemCount } = await siteWalk(admin);
  assert.deepEqual([version, itemCount], [2, 1]);
  await admin.get(`/checklists/${original.id}`).expect(200, original);

  await assert.rejects(load([{ ...source, bytes: checklistCsv([9]) }]), /site-walk\.csv.*"row":2/);
  assert.deepEqual(await load(others), { added: 0, retired: 1 });
  assert.equal((await listed(admin)).length, others.length);

  await load(library);
  assert.equal((await siteWalk(admin)).version, 3);
});
