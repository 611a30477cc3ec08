import { WORKING_SET_SUBMITTED } from '@toeboard/core/sync/workingSet.js';
import {
  anInspection,
  anObservation,
  MADE_AT,
  minutesAfter,
} from '@toeboard/core/test/support/records.js';
import { uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { anEmail } from '@toeboard/server/test/support/people.js';
import { range } from 'es-toolkit';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/offline.js';
import {
  answer,
  continueToReport,
  describeFinding,
  finish,
  liveScore,
  sign,
  takePhotos,
} from '../support/walk.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const notesOn = (page) => page.getByRole('textbox', { name: 'Notes' });
const status = (page, text) => page.getByRole('status').filter({ hasText: text });

/** An inspection with one general observation, already on the server. */
async function aStartedInspection(admin, fields) {
  const { id: checklistId, items } = await uploadChecklist(admin, [2, 2]);
  const inspection = anInspection({ groupId: admin.group.id, checklistId, ...fields });
  const observation = anObservation(inspection);
  await admin.ok.post('/sync', { deviceId: 'office', records: [inspection, observation] });
  const path = `/inspections/${inspection.id}`;
  return {
    inspection,
    items,
    path,
    editorPath: `${path}/observations/${observation.id}`,
    stored: async (type) => (await admin.ok.get(path)).records.filter((one) => one.type === type),
  };
}

test('acceptance check 4: a finding and its photo saved offline survive a reload, then sync', async ({
  app,
  admin,
  context,
}) => {
  const { items, path, stored } = await aStartedInspection(admin);
  await goOffline(app);
  await app.goto(path);
  await answer(app, items[0], 'Deficient');
  await notesOn(app).fill('Guardrail removed');
  await takePhotos(app, 1);
  await expect(status(app, 'Offline. 3 changes saved on this device.')).toBeVisible();

  await app.reload();
  await expect(notesOn(app)).toHaveValue('Guardrail removed');
  await expect(app.getByRole('img', { name: 'Waiting to upload' })).toBeVisible();
  await expect(app.locator('img[src^="blob:"]')).not.toHaveJSProperty('naturalWidth', 0);
  expect(await stored('photo')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(async () => (await stored('photo'))[0]?.remoteKey).toBeTruthy();
  await admin.download(`/media/${(await stored('photo'))[0].remoteKey}`).expect(200);
  expect((await stored('observation')).map(({ notes }) => notes)).toContain('Guardrail removed');
  await expect(status(app, 'Offline.')).toBeHidden();
  await expect(app.getByRole('img', { name: 'Waiting to upload' })).toBeHidden();
});

test('the whole job is done with no signal, and the report goes out on reconnecting', async ({
  app,
  admin,
  server,
  context,
}) => {
  const contactEmail = anEmail('contact');
  const { inspection, items } = await aStartedInspection(admin, { contactEmail });
  await goOffline(app);

  await app.goto(`/inspections/new?from=${inspection.id}`);
  await button(app, 'Start inspection').click();
  await answer(app, items[0], 'Compliant');
  await answer(app, items[1], 'Deficient');
  await describeFinding(app, { severity: 'Critical', notes: 'Open edge', photos: 1 });
  await finish(app);
  await sign(app, 'Inspector');
  await continueToReport(app);
  await button(app, 'Submit').click();
  await expect(app.getByText('Not sent yet', { exact: true })).toBeVisible();
  await app.reload();
  await expect(app.getByText('Not sent yet', { exact: true })).toBeVisible();

  await context.setOffline(false);
  expect((await server.inbox.waitFor(contactEmail)).text).toContain('25.0');
  await expect(app.getByText('Report submitted', { exact: true })).toBeVisible();
});

test('an inspection older than those on the device is found, opened, and then kept', async ({
  admin,
  server,
  newDevice,
}) => {
  const { inspection, path } = await aStartedInspection(admin, { siteName: 'Old Mill' });
  const { groupId, checklistId } = inspection;
  const records = range(1, WORKING_SET_SUBMITTED + 1).map((minute) =>
    anInspection({ groupId, checklistId, startedAt: minutesAfter(MADE_AT, minute) }),
  );
  await admin.ok.post('/sync', { deviceId: 'office', records });
  await server
    .db('inspections')
    .where({ groupId })
    .update({ status: 'submitted', submittedAt: server.db.raw('started_at') });

  const app = await newDevice(admin);
  await app.goto('/');
  await expect(button(app, 'Sync: Everything is backed up')).toBeVisible();
  await app.mouse.move(200, 400);
  const isAtTheEnd = async () => {
    await app.mouse.wheel(0, 20_000);
    return app.getByText('Old Mill').isVisible();
  };
  await expect.poll(isAtTheEnd, { intervals: [100] }).toBe(true);

  await button(app, 'Search').click();
  await app.getByLabel('Search by site or client').fill('old mill');
  await expect(app.getByText('Riverside Tower').locator('visible=true')).toHaveCount(0);
  await app.getByText('Old Mill').click();
  await expect(liveScore(app)).toBeVisible();

  await goOffline(app);
  await app.goto(path);
  await expect(app.getByText('No guardrail on the east edge.')).toBeVisible();
});

test('when two devices edit one finding, the loser is told, compares, and restores theirs', async ({
  app,
  admin,
  server,
  newDevice,
}) => {
  const { editorPath, stored } = await aStartedInspection(admin);
  const storedNotes = async () => (await stored('observation'))[0].notes;
  const colleague = await newDevice(await server.addInspector(admin, { name: 'Sample Colleague' }));

  await app.goto(editorPath);
  await expect(notesOn(app)).toBeVisible();
  await app.context().setOffline(true);
  await notesOn(app).fill('Rail is loose');
  await colleague.goto(editorPath);
  await notesOn(colleague).fill('Rail is missing');
  await expect.poll(storedNotes).toBe('Rail is missing');

  await app.context().setOffline(false);
  await expect(app.getByText('A later edit replaced 1 change of yours.')).toBeVisible();
  await app.goto('/');
  await button(app, 'Sync: 1 conflict to review').click();
  await expect(app.getByText('A later edit by Sample Colleague replaced yours.')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Compare').click();
  await expect(app.getByRole('group', { name: 'Current version' })).toContainText('is missing');
  await expect(app.getByRole('group', { name: 'Your version' })).toContainText('is loose');

  await button(app, 'Restore my version').click();
  await expect.poll(storedNotes).toBe('Rail is loose');
  await expect(status(app, 'Everything is backed up')).toBeVisible();
});

test('a second tab offers to take over, with the work of the first', async ({
  app,
  admin,
  context,
}) => {
  const { items, path } = await aStartedInspection(admin);
  await app.goto(path);
  await answer(app, items[0], 'Compliant');

  const second = await context.newPage();
  await second.goto(path);
  await button(second, 'Use Toeboard here').click();
  await expect(liveScore(second)).toContainText('100.0');
  await expect(app.getByText('Toeboard is open in another tab')).toBeVisible();

  await second.close();
  await expect(liveScore(app)).toContainText('100.0');
});
