import { screen, waitFor } from '@testing-library/react-native';
import { aChecklist, anAnswer, anInspection } from '@toeboard/core/test/support/records.js';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { parseCoordinate } from '../utils/coordinates.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

const OMAHA = { lat: 41.2565, lng: -95.9345 };

const pushedBy = (server) => server.requests.flatMap(({ body }) => body?.records ?? []);

const expectStored = (server, fields) =>
  waitFor(() => expect(pushedBy(server).at(-1)).toMatchObject({ type: 'inspection', ...fields }));

describe('the position', () => {
  /** Opens Setup with a GPS that answers only when told to. */
  async function openSetup({ isAllowed = true } = {}) {
    let resolve;
    const fix = new Promise((resolveFix) => (resolve = resolveFix));
    const location = { allow: async () => isAllowed, currentFix: () => fix };
    const { server } = await openApp({ path: 'inspections/new', location });
    await fill({ 'Site name': 'Pier 4' });
    return {
      answerGps: (fields) => resolve({ ...OMAHA, accuracy: 6, takenAt: Date.now(), ...fields }),
      expectPosition: (position) => expectStored(server, position),
    };
  }

  test('comes from GPS', async () => {
    const { answerGps, expectPosition } = await openSetup();
    answerGps();
    await expectText('Located by GPS, within 20 ft');
    await press('Start inspection');
    await expectPosition({ ...OMAHA, locationSource: 'gps', locationAccuracy: 6 });
  });

  test('never holds up the form, and is added when it arrives', async () => {
    const { answerGps, expectPosition } = await openSetup();
    await press('Start inspection');
    await expectPosition({ lat: null, lng: null });
    answerGps();
    await expectPosition({ ...OMAHA, locationSource: 'gps' });
  });

  test('stays as typed when a fix comes late, and 0 is a coordinate', async () => {
    const { answerGps, expectPosition } = await openSetup();
    await fill({ Latitude: '0', Longitude: '95,93 w' });
    answerGps();
    await waitFor(() => expect(screen.queryByText('Finding your location…')).not.toBeOnTheScreen());
    await press('Start inspection');
    await expectPosition({ lat: 0, lng: -95.93, locationSource: 'manual', locationAccuracy: null });
  });

  test('is not taken from a fix that is two hours old', async () => {
    const { answerGps, expectPosition } = await openSetup();
    answerGps({ takenAt: Date.now() - hoursToMilliseconds(2) });
    await expectText("Couldn't find your location");
    await press('Start inspection');
    await expectPosition({ lat: null, lng: null, locationSource: null });
  });

  test('is both coordinates or neither when permission is denied', async () => {
    const { expectPosition } = await openSetup({ isAllowed: false });
    await expectText('Location permission denied');
    await fill({ Latitude: '41.25' });
    await press('Start inspection');
    await expectText('Enter both coordinates, or neither');
    await fill({ Latitude: '' });
    await press('Start inspection');
    await expectPosition({ lat: null, lng: null });
  });

  test.each([
    ...['-95.93', '95.93 W', '-95,93', '−95.93', ' 95.93° w '].map((text) => [text, -95.93]),
    ...['95.93 N', '-95.93 W', '1e2', '9 5', 'west'].map((text) => [text, NaN]),
    ['0 W', 0],
    [' ', null],
  ])('reads the longitude “%s” as %s', (text, degrees) => {
    expect(parseCoordinate(text, 'EW')).toBe(degrees);
  });
});

describe('a site that was inspected before', () => {
  function serverWithVisit() {
    const first = aChecklist([2, 2], { title: 'Docks' });
    const second = aChecklist([3], { title: 'Docks and piers', seriesId: first.seriesId });
    const other = aChecklist();
    const server = createMemoryServer({
      checklists: [first, second, other],
      routes: { 'GET /checklists': { checklists: [other, second] } },
    });
    const visit = anInspection({ groupId: server.group.id, checklistId: first.id, ...OMAHA });
    server.seed([visit, anAnswer(visit, first.items[0], 'compliant')]);
    const { siteName, client, contactName, contactEmail } = visit;
    const setup = { siteName, client, contactName, contactEmail, checklistId: second.id };
    return { server, setup };
  }

  test('fills in its contact and the newest version of its checklist in one tap', async () => {
    const { server, setup } = serverWithVisit();
    await openApp({ server });
    await press('New inspection');
    await expectText('Start inspection');
    await press(setup.siteName);
    await press('Start inspection');
    await expectStored(server, setup);
  });

  test('is inspected again without its answers or position', async () => {
    const { server, setup } = serverWithVisit();
    await openApp({ server });
    await expectText('1 of 2 answered');
    await press(`Options for ${setup.siteName}`);
    await press('Inspect again');
    await press('Start inspection');
    await expectStored(server, { ...setup, lat: null });
    expect(pushedBy(server)).toHaveLength(1);
  });
});
