import { raiseActions, readAction } from '@toeboard/server/test/support/actions.js';
import { readPdf } from '@toeboard/server/test/support/documents.js';
import { actionCards, downloadFrom, sheetOf } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { button } from '../support/walk.js';

// The app follows the server's clock, so only that is moved. Playwright's own fake Date cannot be
// subclassed, which would put every zoned date in the browser's zone.
const OFFSETS = { 'America/Los_Angeles': '-08:00', 'Pacific/Auckland': '+13:00' };

for (const [timeZone, offset] of Object.entries(OFFSETS)) {
  test.describe(timeZone, () => {
    test.use({ timezoneId: timeZone });
    const beforeMidnight = `2031-01-14T23:45:00${offset}`;
    const afterMidnight = `2031-01-15T00:15:00${offset}`;

    async function aCompanyAtNight({ server, page, signIn }, actions) {
      server.clock.set(beforeMidnight);
      const admin = await server.signUp({ plan: 'full', timeZone });
      const raised = await raiseActions(admin, actions);
      await signIn(page, admin);
      return { admin, ...raised };
    }

    test('acceptance check 9: an open action that was due yesterday is listed by the overdue filter', async ({
      server,
      page,
      signIn,
    }) => {
      await aCompanyAtNight({ server, page, signIn }, [
        { title: 'Restore the rail', dueDate: '2031-01-14' },
        { title: 'Cover the hole', dueDate: '2031-01-15' },
        { title: 'Tag the ladder', dueDate: '2031-01-10', status: 'closed', closeNote: 'Tagged.' },
      ]);
      await page.goto('/actions');
      await expect(actionCards(page)).toHaveText([/Restore.*Due today/, /Cover.*Due tomorrow/]);
      await button(page, 'Overdue 0').click();
      await expect(page.getByText('Nothing is overdue')).toBeVisible();

      server.clock.set(afterMidnight);
      await page.goto('/');
      await page.getByRole('tab', { name: 'Actions 1 overdue' }).click();
      await button(page, 'Overdue 1').click();
      await expect(actionCards(page)).toHaveText([/Restore the rail.*1 day overdue/]);
    });

    test('a due date picked at 23:45 or at 00:15 is stored, shown and printed as picked', async ({
      server,
      page,
      signIn,
    }) => {
      const { admin, inspection, actions } = await aCompanyAtNight({ server, page, signIn }, [
        {},
        {},
      ]);
      const picks = [
        { now: beforeMidnight, date: '2031-01-20', shown: 'Jan 20', action: actions[0] },
        { now: afterMidnight, date: '2031-01-27', shown: 'Jan 27', action: actions[1] },
      ];
      for (const { now, date, shown, action } of picks) {
        server.clock.set(now);
        await page.goto(`/actions/${action.id}`);
        await button(page, /^Due /).click();
        await sheetOf(page).getByLabel('Due date').fill(date);
        await button(page, 'Save').click();
        await expect(button(page, `Due ${shown}`)).toBeVisible();
        await expect.poll(() => readAction(admin, action)).toMatchObject({ dueDate: date });
      }

      await page.goto(`/inspections/${inspection.id}/follow-up`);
      const { text } = await readPdf(await downloadFrom(button(page, 'Close-out report')));
      for (const { shown } of picks) expect(text).toContain(`${shown}, 2031`);
      expect(text).not.toMatch(/Jan (19|21|26|28), 2031/);
    });
  });
}
