import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { aChecklist, anInspection } from '@toeboard/core/test/support/records.js';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMemoryServer } from '../../../test/support/memoryServer.js';
import { openApp } from './openApp.js';

/**
 * Opens the app on an inspection.
 * @param {object} [options] Any others are services to hand in.
 * @param {(inspection, items) => object[]} [options.records] What it holds already.
 * @param {object} [options.fields] Of the inspection.
 * @param {string} [options.screenPath] Under the inspection's address, such as `/finish`.
 */
export async function openInspection({
  checklist = aChecklist([2, 2, 2]),
  records = () => [],
  fields,
  screenPath = '',
  ...standIns
} = {}) {
  const server = createMemoryServer({ checklists: [checklist], company: { plan: 'full' } });
  const inspection = anInspection({
    groupId: server.group.id,
    checklistId: checklist.id,
    ...fields,
  });
  server.seed([inspection, ...records(inspection, checklist.items)]);
  const { services } = await openApp({
    server,
    path: `inspections/${inspection.id}${screenPath}`,
    ...standIns,
  });

  /** Waits until the server's copy of the inspection matches. */
  const expectStored = (expected) =>
    waitFor(() => {
      const content = server.store.content(server.user, inspection.id);
      expect(content).toMatchObject(expected);
      return content;
    });

  return { server, services, inspection, items: checklist.items, expectStored };
}

export const findAnswer = async ({ question }, name) =>
  within(await screen.findByLabelText(question)).getByRole('radio', { name });

export async function answer(item, name) {
  fireEvent.press(await findAnswer(item, name));
}

/** Draws a stroke through `points`, on a surface that is laid out at `size`. */
export async function draw(label, size, points, { endsAs = State.END } = {}) {
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: size } });
  const [first, ...others] = points.map(([x, y]) => ({ x, y }));
  fireGestureHandler(await waitFor(() => getByGestureTestId(label)), [
    { state: State.BEGAN, ...first },
    { state: State.ACTIVE, ...first },
    ...others,
    { state: endsAs, ...others.at(-1) },
  ]);
}
