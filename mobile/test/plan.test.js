import { act, screen, waitFor } from '@testing-library/react-native';
import {
  anAnswer,
  anInspection,
  anObservation,
  aPhoto,
} from '@toeboard/core/test/support/records.js';
import { aSignedInspection } from '@toeboard/core/test/support/signedInspection.js';
import { range } from 'es-toolkit';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

const OFFLINE = 'Offline mode requires the full plan';
const YEAR_MS = 365 * 24 * 3_600_000;

/** A server whose clock a test moves through `time.now`, and a way to open the app on it. */
function aCompany(company = { plan: 'free' }) {
  const time = { now: '2027-01-30T12:00:00Z' };
  const server = createMemoryServer({ company, now: () => new Date(time.now) });
  const [checklist] = server.checklists;
  const home = { groupId: server.group.id, checklistId: checklist.id };
  return {
    server,
    time,
    checklist,
    newInspection: () => anInspection(home),
    newSigned: () => aSignedInspection(checklist, home),
    open: (options) => openApp({ server, now: () => Date.parse(time.now), ...options }),
  };
}

const expectGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

test('an inspector at the limit is told whom to ask, and carries on when the month turns', async () => {
  const { server, time, newInspection, open } = aCompany();
  server.seed([newInspection(), newInspection()]);
  const { services } = await open({ user: server.addUser() });

  await expectText('2 of 2');
  await press('New inspection');
  await expectText('Limit reached');
  await expectText(/Email Sample Admin/);
  expect(screen.queryByText('Start 14-day trial')).toBeNull();

  time.now = '2027-02-01T00:00:00Z';
  act(services.appState.comeToForeground);
  await expectText('2 of 2 free inspections left for February');
});

test('when a colleague takes the last inspection, the form is kept and nothing is left behind', async () => {
  const { server, newInspection, open } = aCompany();
  server.seed([newInspection()]);
  await open({ path: 'inspections/new' });
  await expectText('This is your last free inspection for January');
  await fill({ 'Site name': 'Mill Street Garage' });

  server.seed([newInspection()]);
  await press('Start inspection');
  await press('Not now');
  await expectText(/The free plan allows 2 inspections per month/);
  expect(server.store.contents(server.user)).toHaveLength(2);

  await press('Start inspection');
  await press('Start 14-day trial');
  await expectText('Is edge 1 guarded?');
  expect(server.store.contents(server.user).at(2).inspection.siteName).toBe('Mill Street Garage');
});

test('a full inspection refuses a photo and an observation before they are made, and can be finished', async () => {
  const { server, checklist, newInspection, open } = aCompany();
  const inspection = newInspection();
  const [pictured, ...others] = range(50).map(() => anObservation(inspection, { severity: 1 }));
  Object.assign(pictured, { notes: 'Open shaft', severity: 4 });
  const unrated = anAnswer(inspection, checklist.items[0], 'deficient');
  server.seed([inspection, unrated, pictured, ...others, ...range(5).map(() => aPhoto(pictured))]);
  await open({ path: `inspections/${inspection.id}/observations/${pictured.id}` });

  await expectText('No free photos left for this inspection');
  await press('Camera');
  await expectText(/all 5 free photos, and that limit does not reset/);
  await press('Not now');
  await press('Done');

  await press('Add observation');
  await expectText(/all 50 free observations/);
  await press('Not now');
  await press('Finish');
  await expectText('Finish and sign');
});

test('with no previews left the last free report can be sent, and then no other', async () => {
  const { server, newSigned, open } = aCompany();
  const { inspection, records } = newSigned();
  server.seed(records);
  server.store.write(inspection.id, [{ type: 'inspection', id: inspection.id, previewCount: 5 }]);
  server.store.spend('submissions', ['an earlier report']);
  await open({ path: `inspections/${inspection.id}/report` });

  await expectText('This is your last free report for January');
  await press('Preview');
  await expectText(/You can still submit the report/);
  await press('Not now');
  await press('Submit');
  await press('Send again');
  await press('Submit');
  await expectText(/used both free reports for January/);
});

test('offline on the free plan, what was being typed is kept, and saved on reconnecting', async () => {
  const { server, newInspection, open } = aCompany();
  const inspection = newInspection();
  const finding = anObservation(inspection);
  server.seed([inspection, finding]);
  const { services } = await open({
    path: `inspections/${inspection.id}/observations/${finding.id}`,
  });
  await expectText('Saved');

  act(() => services.network.setConnected(false));
  await expectText(OFFLINE);
  await fill({ Notes: 'Rail missing on level 4' });
  await expectText('Not saved');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rail missing on level 4');

  act(() => services.network.setConnected(true));
  await expectText('Saved');
  await waitFor(() => {
    const { observations } = server.store.content(server.user, inspection.id);
    expect(observations[0].notes).toBe('Rail missing on level 4');
  });
});

test('whatever the phone says of its network, a free user works while the server answers', async () => {
  const { server, open } = aCompany();
  const listeners = new Set();
  const onChange = (listener) => listeners.add(listener) && (() => listeners.delete(listener));
  await open({ path: 'inspections/new', network: { onChange } });
  await fill({ 'Site name': 'Mill Street Garage' });

  await act(async () => {
    for (const listener of listeners) listener({ isConnected: true, isInternetReachable: false });
  });
  await press('Start inspection');
  await expectText('Is edge 1 guarded?');
  expect(server.store.contents(server.user)).toHaveLength(1);
});

describe.each([
  ['a year ahead', (serverTime) => serverTime + YEAR_MS],
  ['in 1970', () => 0],
])("with the device's clock %s", (_when, misread) => {
  const openOn = ({ open, time }) =>
    open({ path: 'plan', now: () => misread(Date.parse(time.now)) });

  test('the counters do not move', async () => {
    const company = aCompany();
    company.server.seed([company.newInspection(), company.newInspection()]);
    await openOn(company);
    await expectText('2 of 2');
  });

  test('the trial does not move', async () => {
    await openOn(aCompany({ plan: 'trial', trialEndsAt: '2027-02-08T12:00:00.000Z' }));
    await expectText('9 days left');
  });
});

test('a trial warns three days ahead, and ends by itself with no connection', async () => {
  const { time, open } = aCompany({ plan: 'trial', trialEndsAt: '2027-02-03T12:00:00.000Z' });
  const { services } = await open();
  await expectText('Trial · 4 days left');

  time.now = '2027-01-31T12:00:00Z';
  act(services.appState.comeToForeground);
  await expectText('3 days left in your trial');

  act(() => services.network.setConnected(false));
  time.now = '2027-02-03T12:00:00Z';
  act(services.appState.comeToForeground);
  await expectText('Free plan');
  await expectText(OFFLINE);
});

test('Plan lists earlier months, asks support for an upgrade, and restores it once granted', async () => {
  const { server, time, newInspection, open } = aCompany();
  server.seed([newInspection()]);
  time.now = '2027-02-10T12:00:00Z';
  await open({ path: 'plan' });
  await expectText('January 2027');
  await expectText('1 inspection · 0 reports · 0 courtesy copies');

  await press('Upgrade');
  await expectText(/^Upgrade requested today/);
  await press('Restore purchase');
  await expectText('No purchase was found for your company.');

  server.company.plan = 'full';
  await press('Restore purchase');
  await expectText('Full plan');
  await expectGone('Upgrade');
});
