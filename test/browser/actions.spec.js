import {
  aParty,
  fixLinkIn,
  raiseActions,
  readAction,
  readHistory,
} from '@toeboard/server/test/support/actions.js';
import { siteWalk } from '@toeboard/server/test/support/checklists.js';
import { aJpeg } from '@toeboard/server/test/support/images.js';
import {
  actionCards,
  comment,
  downloadFrom,
  field,
  historyOf,
  sheetOf,
  takeStep,
} from '../support/actions.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import {
  answer,
  button,
  continueToReport,
  finish,
  pickPhotos,
  sign,
  takePhotos,
} from '../support/walk.js';

test('one finding goes from the walk, through the mail and the fix page, to verified and closed', async ({
  app,
  admin,
  server,
  newDevice,
}) => {
  const { responsibleParty, responsibleEmail } = aParty();
  const { inspection } = await raiseActions(admin, [], { status: 'draft' });
  const [item] = (await siteWalk(admin)).items;

  await test.step('the inspector raises an action and submits the report', async () => {
    await app.goto(`/inspections/${inspection.id}`);
    await answer(app, item, 'Deficient');
    await takePhotos(app, 1);
    await app.getByRole('radio', { name: 'Critical' }).click();
    await field(app, 'Recommendation').fill('Restore the guardrail');
    await button(app, /^Add corrective action/).click();
    await button(app, 'Corrective action Unassigned · due today').click();
    await button(app, 'Responsible party None').click();
    await field(app, 'Company or person').fill(responsibleParty);
    await field(app, 'Email').fill(responsibleEmail);
    await button(app, 'Save').click();
    await button(app, 'Go back').click();
    await expect(button(app, 'Corrective action Apex Framing · due today')).toBeVisible();
    await button(app, 'Done').click();
    await finish(app);
    await sign(app, 'Inspector');
    await continueToReport(app);
    expect(server.inbox.mailsTo(responsibleEmail)).toEqual([]);
    await button(app, 'Submit').click();
    await expect(button(app, 'Follow-up 0 of 1 action closed')).toBeVisible();
  });

  await test.step('the party, who has no account, reports the fix', async () => {
    const phone = await newDevice();
    await phone.goto(fixLinkIn(await server.inbox.waitFor(responsibleEmail)));
    await expect(phone.getByRole('heading', { name: 'Restore the guardrail' })).toBeVisible();
    await phone.getByLabel('Your name').fill('Sample Foreman');
    await phone.getByLabel('Note').fill('Rail and toeboard are back.');
    await phone
      .getByLabel('Photo')
      .setInputFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer: await aJpeg() });
    await button(phone, 'Report as fixed').click();
    await expect(phone.getByRole('status')).toBeVisible();
  });

  await test.step('the inspector is told, and verifies it', async () => {
    await app.goto('/');
    await app.getByRole('tab', { name: 'Actions 1 ready to verify' }).click();
    await button(app, 'Ready to verify 1').click();
    await actionCards(app).click();
    await expect(historyOf(app)).toContainText('Reported fixed: Rail and toeboard are back.');
    await expect(button(app, 'Found: 1 photo').locator('img')).toBeVisible();
    await expect(button(app, 'Fixed: 1 photo').locator('img')).toBeVisible();
    await expectAccessible(app);
    await takeStep(app, 'Verify and close');
    await expect(button(app, 'Reopen')).toBeVisible();
  });

  await expect
    .poll(async () => (await admin.ok.get('/actions')).actions)
    .toMatchObject([{ status: 'closed', closedByName: admin.user.name }]);
});

test('offline, an action is assigned, discussed and closed with a photo, and nothing is lost', async ({
  app,
  admin,
  server,
}) => {
  const { user: colleague } = await server.addInspector(admin);
  const {
    actions: [action],
  } = await raiseActions(admin, [{}]);
  await app.goto(`/actions/${action.id}`);
  await button(app, 'Assignee Unassigned').click();
  await app.getByRole('radio', { name: colleague.name }).waitFor();
  await app.context().setOffline(true);

  await app.getByRole('radio', { name: colleague.name }).click();
  await comment(app, 'Rails are on order.');
  await takeStep(app, 'Close action', '   ');
  await expect(sheetOf(app).getByText('Add a note that says how it was fixed')).toBeVisible();
  await field(app, 'Close note').fill('New rail, pull tested.');
  await pickPhotos(app, Buffer.from('no image'));
  await expect(sheetOf(app).getByText("That image couldn't be read")).toBeVisible();
  await button(app, 'Camera').click();
  await button(app, 'Take photo').click();
  await button(app, 'Use photo').click();
  await expect(button(app, 'Close-out photo 1')).toBeVisible();
  await button(app, 'Done').click();
  await button(sheetOf(app), 'Close action').click();
  await expect(button(app, 'Reopen')).toBeVisible();
  expect(await readAction(admin, action)).toMatchObject({ status: 'open' });

  await app.context().setOffline(false);
  await expect
    .poll(async () => (await readHistory(admin, action)).slice(1))
    .toEqual(
      [
        `Assigned to ${colleague.name}`,
        'Comment: Rails are on order.',
        'Close-out photo added',
        'Closed: New rail, pull tested.',
      ].map((entry) => `${entry} [${admin.user.name}]`),
    );
});

test('on a wide screen the list is filtered and exported, and a link is sent and revoked beside it', async ({
  app,
  admin,
  server,
  request,
}) => {
  const apex = aParty();
  await raiseActions(admin, [{ title: 'Restore the rail', ...apex }]);
  await raiseActions(admin, [{ title: 'Cover the hole' }], { siteName: 'Mill Street Garage' });
  await app.setViewportSize({ width: 1280, height: 800 });
  await app.goto('/actions?status=open&overdue=true');
  await expect(actionCards(app)).toHaveCount(2);

  await button(app, 'Site').click();
  await app.getByRole('radio', { name: 'Riverside Tower' }).click();
  await button(app, 'Select or export').click();
  const csv = String(await downloadFrom(button(app, /^Export as CSV/)));
  expect(csv).toContain('Restore the rail');
  expect(csv).not.toContain('Cover the hole');

  await actionCards(app).click();
  await expect(historyOf(app)).toBeVisible();
  await app.reload();
  const link = app.getByRole('group', { name: apex.responsibleEmail });
  await button(link, 'Send link').click();
  const url = fixLinkIn(await server.inbox.waitFor(apex.responsibleEmail));
  await expect(historyOf(app)).toContainText('Sent to Apex Framing');
  await expect(actionCards(app)).toHaveCount(1);
  await expectAccessible(app);
  await expect(await request.get(url)).toBeOK();

  await button(link, 'Revoke').click();
  await button(app, 'Revoke link').click();
  await expect(link).toContainText('Revoked');
  await expect(await request.get(url)).not.toBeOK();
});
