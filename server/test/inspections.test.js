import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  anAction,
  anEvent,
  anObservation,
  aPhoto,
  deleted,
  MADE_AT,
  minutesAfter,
} from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { updateCompany } from '../data/companies.js';
import { aJpeg, sha256Of } from './support/images.js';
import { aCompany, idsOf, push } from './support/sync.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test("inspections are found by site, client, inspector and status, within the user's groups", async () => {
  const { admin, newInspection } = await aCompany(server);
  const inspector = await server.addInspector(admin, { name: 'Night Inspector' });
  const north = await admin.ok.post('/groups', { name: 'North', kind: 'company' });
  const removed = newInspection({ siteName: 'Pier 1' });
  await push(admin, [
    newInspection({ siteName: 'Pier 7', client: 'Harbor Works', status: 'completed' }),
    newInspection({ siteName: 'Pier 9', groupId: north.id }),
    removed,
    deleted(removed),
  ]);
  await push(inspector, [newInspection({ siteName: 'École 100%' })]);

  async function sites(client, query) {
    const { inspections } = await client.ok.get('/inspections', query);
    return inspections.map((inspection) => inspection.siteName).sort();
  }
  assert.deepEqual(await sites(admin, { search: 'PIER' }), ['Pier 7', 'Pier 9']);
  assert.deepEqual(await sites(inspector, { search: 'pier' }), ['Pier 7']);
  assert.deepEqual(await sites(admin, { search: 'harbor  pier' }), ['Pier 7']);
  assert.deepEqual(await sites(admin, { search: '', status: 'completed' }), ['Pier 7']);
  for (const search of ['night', 'école', '%']) {
    assert.deepEqual(await sites(admin, { search }), ['École 100%']);
  }
});

test('the list is paged newest first, and keeps its filter from page to page', async () => {
  const { admin, newInspection } = await aCompany(server);
  const piers = range(70).map((n) =>
    newInspection({ siteName: 'Pier & Quay', startedAt: minutesAfter(MADE_AT, n % 3) }),
  );
  await push(admin, [...piers, newInspection()]);

  const first = await admin.ok.get('/inspections', { search: 'pier &', archived: false });
  const second = await admin.ok.get(first.next);
  const listed = [...first.inspections, ...second.inspections];
  const starts = listed.map((inspection) => inspection.startedAt);
  assert.deepEqual(idsOf(listed), idsOf(piers));
  assert.deepEqual(starts, starts.toSorted().reverse());
  assert.equal(second.next, null);
});

test("a file is read by its inspection's group, its uploader and admins; the logo by the company", async () => {
  const { admin, newInspection } = await aCompany(server);
  const north = await admin.ok.post('/groups', { name: 'North', kind: 'user' });
  const users = {
    admin,
    uploader: await server.addInspector(admin),
    colleague: await server.addInspector(admin),
    outsider: await server.addInspector(admin, { groupIds: [north.id] }),
    stranger: await server.signUp(),
  };
  const [photo, closeOut, loose, logo] = await Promise.all(
    range(4).map(async () => {
      const bytes = await aJpeg();
      return { sha256: sha256Of(bytes), ...(await users.uploader.ok.upload('/media', bytes)) };
    }),
  );
  const inspection = newInspection();
  const observation = anObservation(inspection);
  const action = anAction(observation);
  const shown = [aPhoto(observation, photo), anEvent(action, { kind: 'photo', ...closeOut })];
  await push(users.uploader, [inspection, observation, action, ...shown]);
  await updateCompany(server.db, admin.company.id, { logoSha256: logo.sha256 });

  async function readersOf({ remoteKey }) {
    const readers = [];
    for (const [name, user] of Object.entries(users)) {
      const { status } = await user.download(`/media/${remoteKey}`);
      if (status === 200) readers.push(name);
      else assert.equal(status, 404);
    }
    return readers;
  }
  assert.deepEqual(await readersOf(photo), ['admin', 'uploader', 'colleague']);
  assert.deepEqual(await readersOf(closeOut), ['admin', 'uploader', 'colleague']);
  assert.deepEqual(await readersOf(loose), ['admin', 'uploader']);
  assert.deepEqual(await readersOf(logo), ['admin', 'uploader', 'colleague', 'outsider']);

  await push(admin, [deleted(observation)]);
  assert.deepEqual(await readersOf(photo), ['admin', 'uploader']);
});
