import { sectionsOf } from '@toeboard/core/inspections/sections.js';
import { anAnswer, anInspection } from '@toeboard/core/test/support/records.js';
import { SITE_WALK, siteWalk, uploadChecklist } from '@toeboard/server/test/support/checklists.js';
import { expectAccessible } from '../support/axe.js';
import { expect, test } from '../support/fixtures.js';
import {
  answer,
  answersOf,
  button,
  continueToReport,
  describeFinding,
  finish,
  jumpToSection,
  liveScore,
  markTheRest,
  openNewInspection,
  scrollDownTo,
  sign,
} from '../support/walk.js';

async function signAndSubmit(page) {
  await sign(page, 'Inspector');
  await sign(page, 'Site contact');
  await continueToReport(page);
  await button(page, 'Submit').click();
  await expect(page.getByText('Report submitted').first()).toBeVisible();
}

test('acceptance check 3: weights 2 and 2, one compliant and one critical, score 25.0', async ({
  app,
  admin,
}) => {
  const checklist = await uploadChecklist(admin, [2, 2]);
  const { stored } = await openNewInspection(app, admin, checklist);
  await expect(liveScore(app)).toContainText('—');

  await answer(app, checklist.items[0], 'Compliant');
  await answer(app, checklist.items[1], 'Deficient');
  await describeFinding(app, { severity: 'Critical' });

  await expect(liveScore(app)).toContainText('25.0');
  await expect(app.getByText('2 of 2 answered · 1 critical')).toBeVisible();
  await expect.poll(stored).toMatchObject({ inspection: { score: 25 } });
  await expectAccessible(app);
});

test('a new user goes from sign-up to a mailed report', async ({ page, server }) => {
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const { items } = await siteWalk(await server.signUp());

  await page.goto('/');
  await button(page, 'Sign up').click();
  await field('Company name').fill('Sample Safety');
  await field('Your name').fill('Sample Newcomer');
  await field('Email').fill('newcomer@example.com');
  await field('Password').fill('a long enough password');
  await button(page, 'Create account').click();

  await button(page, 'New inspection').first().click();
  await field('Site name').fill('Harbor Point Tower');
  await field('Site contact name').fill('Sample Contact');
  await field('Site contact email').fill('harbor@example.com');
  await page.getByRole('button', { name: /^Checklist/ }).click();
  await page.getByRole('dialog').getByText(SITE_WALK).click();
  await button(page, 'Start inspection').click();

  await expect(page.getByRole('link', { name: items[0].standardCode })).toHaveAttribute(
    'href',
    items[0].standardUrl,
  );
  await answer(page, items[0], 'Deficient');
  await expect(field('Recommendation')).toHaveValue(items[0].recommendation);
  await expectAccessible(page);
  await describeFinding(page, { severity: 'Serious', notes: 'Nobody is named.', photos: 1 });
  await answer(page, items[1], 'Compliant');
  await finish(page);
  await expect(page.getByRole('button', { name: /Nobody is named/ })).toBeVisible();
  await expectAccessible(page);
  await signAndSubmit(page);

  const mail = await server.inbox.waitFor('harbor@example.com');
  expect(mail.text).toContain('33.3');
  expect(mail.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
});

test('60 items with 6 two-photo findings go from Home to sent in at most 80 taps', async ({
  app,
  admin,
  server,
}) => {
  const checklist = await siteWalk(admin);
  const lastVisit = anInspection({
    groupId: admin.group.id,
    checklistId: checklist.id,
    contactEmail: 'riverside@example.com',
    status: 'completed',
  });
  await admin.ok.post('/sync', {
    deviceId: 'earlier',
    records: [lastVisit, anAnswer(lastVisit, checklist.items[0], 'deficient')],
  });
  await app.goto('/');
  const taps = await app.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });

  await button(app, 'New inspection').first().click();
  await app.getByRole('group', { name: 'Recent sites' }).getByRole('button').click();
  await button(app, 'Start inspection').click();
  for (const [index, { name, items }] of sectionsOf(checklist.items).entries()) {
    await scrollDownTo(app, items[0]);
    if (index < 6) {
      await answer(app, items[0], 'Deficient');
      await describeFinding(app, { severity: 'Serious', notes: `Seen in ${name}.`, photos: 2 });
    }
    await markTheRest(app, name, 'Compliant');
  }
  await finish(app);
  await signAndSubmit(app);

  const { count } = await taps.jsonValue();
  test.info().annotations.push({ type: 'taps', description: String(count) });
  expect(count).toBeLessThanOrEqual(80);
  await server.inbox.waitFor('riverside@example.com');
  const { inspections } = await admin.ok.get('/inspections', { status: 'submitted' });
  expect(inspections).toMatchObject([{ answeredCount: 60, findingCount: 6, photoCount: 12 }]);
});

test('the place in a checklist is kept, and Finish jumps to what is missing', async ({
  app,
  admin,
}) => {
  const checklist = await siteWalk(admin);
  const sections = sectionsOf(checklist.items);
  const [electrical] = sections[6].items;
  await openNewInspection(app, admin, checklist);

  await jumpToSection(app, sections[6].name);
  await answer(app, electrical, 'Deficient');
  await describeFinding(app, { severity: 'Low' });
  await expect(answersOf(app, electrical)).toBeInViewport();

  await button(app, 'Search and filter').click();
  await app.getByRole('searchbox').fill(checklist.items[1].standardCode);
  await expect(answersOf(app, checklist.items[1])).toBeInViewport();
  await button(app, 'Close search').click();
  await expect(answersOf(app, electrical)).toBeInViewport();

  await app.reload();
  await expect(answersOf(app, electrical)).toBeInViewport();
  await expect(button(app, `${sections[6].name}. Jump to a section`)).toBeVisible();

  await button(app, 'Finish').click();
  await expect(app.getByText('59 items are unanswered')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: sections[3].name }).click();
  await expect(answersOf(app, sections[3].items[0])).toBeInViewport();

  await app.setViewportSize({ width: 1100, height: 800 });
  const outline = app.getByRole('group', { name: 'Sections' });
  await outline.getByRole('button', { name: `${sections[6].name}, 1 of` }).click();
  await expect(answersOf(app, electrical)).toBeInViewport();
  await expect(outline).toBeInViewport();
  await expectAccessible(app);
});
