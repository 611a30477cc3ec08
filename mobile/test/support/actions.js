import { screen, waitFor } from '@testing-library/react-native';
import { addCalendarDays, dateIn } from '@toeboard/core/dates.js';
import {
  aChecklist,
  anAction,
  anInspection,
  anObservation,
} from '@toeboard/core/test/support/records.js';
import { createMemoryServer } from '../../../test/support/memoryServer.js';

/** A company on the in-memory server, with ways to give it actions and to read them back. */
export function aCompany() {
  const checklist = aChecklist([2, 2, 2]);
  const server = createMemoryServer({ checklists: [checklist] });
  server.routes['GET /inspections/:id/fix-links'] = { links: [] };

  /** An inspection with one finding for each of `wanted`, which are the fields of its action. */
  function visit(wanted, fields) {
    const inspection = anInspection({
      groupId: server.group.id,
      checklistId: checklist.id,
      ...fields,
    });
    const observations = wanted.map(() => anObservation(inspection));
    const actions = wanted.map((action, index) => anAction(observations[index], action));
    server.seed([inspection, ...observations, ...actions]);

    const expectActions = (expected) =>
      waitFor(() =>
        expect(server.store.content(server.user, inspection.id).actions).toMatchObject(expected),
      );
    const submit = () =>
      server.store.write(inspection.id, [
        { type: 'inspection', id: inspection.id, submittedAt: inspection.startedAt },
      ]);
    return { inspection, actions, expectActions, submit };
  }

  const inDays = (days) => addCalendarDays(dateIn(new Date(), server.company.timeZone), days);
  return { server, items: checklist.items, visit, inDays };
}

/** Waits until the titles that start with "Fix" are these, in any order: the list recycles rows. */
export const expectListed = (titles) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(/^Fix the/)
        .map((text) => text.props.children)
        .sort(),
    ).toEqual([...titles].sort()),
  );
