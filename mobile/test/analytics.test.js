import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

const PIER = { site: 'pier4\t', siteName: 'Pier 4', client: '' };
const MILL = { site: 'millstreet\t', siteName: 'Mill Street', client: '' };
const FALLS = { standard: '29 CFR 1926.501', section: 'Fall protection' };
const SCORES = { inspectionCount: 2, averageScore: 88.44, criticalCount: 1 };
const ANALYTICS = {
  ...SCORES,
  deficiencyCount: 3,
  trendUnit: 'month',
  trend: [
    { date: '2026-08-01', averageScore: 80, inspectionCount: 1 },
    { date: '2026-12-01', averageScore: 96.88, inspectionCount: 1 },
  ],
  topStandards: [{ ...FALLS, count: 3 }],
  bySite: [{ ...PIER, count: 3 }],
  rankBy: 'site',
  ranking: [{ id: PIER.site, name: PIER.siteName, ...SCORES }],
};

function serverWith(routes) {
  const choices = { sites: [MILL, PIER], checklists: [], standards: [FALLS] };
  return createMemoryServer({ routes: { 'GET /analytics/choices': choices, ...routes } });
}

test('the dashboard leads to analytics, which draw their charts and follow a filter', async () => {
  const counts = { inspectionsThisMonth: 2, openActions: 1200, inProgressActions: 0 };
  const server = serverWith({
    'GET /dashboard': { ...SCORES, ...counts, overdueActions: 1 },
    'GET /analytics': ({ query }) =>
      query.site === MILL.site ? { ...ANALYTICS, deficiencyCount: 0 } : ANALYTICS,
  });
  await openApp({ server, path: 'admin' });
  await expectText('1,200');
  await press(/Avg\. score/);

  await expectText('1926.501 Fall protection');
  await expectText('2 inspections · 1 critical');
  for (const name of ['Average score. Aug: 80.0, Dec: 96.9', 'Pier 4: 3']) {
    fireEvent(screen.getByLabelText(name), 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
  expect(await screen.findAllByLabelText(/chart/i, { hidden: true })).not.toHaveLength(0);

  await press('Site');
  await press('Mill Street', 'radio');
  await expectText('No deficiencies');
});

test('a schedule needs a recipient, and is listed once it is saved', async () => {
  const schedules = [];
  const server = serverWith({
    'GET /schedules': () => ({ schedules }),
    'POST /schedules': ({ body }) =>
      (schedules[0] = {
        ...body,
        id: 'first',
        failures: [],
        nextRunAt: '2027-01-11T07:00:00.000Z',
      }),
  });
  await openApp({ server, path: 'admin/schedules' });
  await expectText('No scheduled reports');

  await press('Schedule a report');
  await fill({ Name: 'Weekly review' });
  await press('Save');
  await expectText('Add at least one recipient');
  await fill({ Recipients: 'Owner@example.com' });
  await press('Save');
  await expectText('Next report');
  await expectText('owner@example.com');
});

test('a schedule shows the recipient and the reason when its mail is refused', async () => {
  const failure = {
    email: 'owner@example.com',
    reason: 'The mail server said: 550 No such mailbox',
  };
  const schedule = {
    id: 'first',
    name: 'Weekly review',
    cadence: 'weekly',
    recipients: [failure.email],
    filterJson: {},
    nextRunAt: '2027-01-11T07:00:00.000Z',
  };
  // The first load and the refetch after the send both precede the job that records the failure.
  const getFailures = jest
    .fn(() => [failure])
    .mockReturnValueOnce([])
    .mockReturnValueOnce([]);
  const server = serverWith({
    'GET /schedules': () => ({ schedules: [{ ...schedule, failures: getFailures() }] }),
    'POST /schedules/{id}/send': () => undefined,
  });
  await openApp({ server, path: 'admin/schedules' });

  await press('Send now: Weekly review');
  await expectText('Not sent to owner@example.com');
  await expectText(failure.reason);
});
