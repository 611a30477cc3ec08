import { fireEvent, screen } from '@testing-library/react-native';
import { WORKING_SET_SUBMITTED } from '@toeboard/core/sync/workingSet.js';
import {
  anAction,
  anInspection,
  anObservation,
  MADE_AT,
} from '@toeboard/core/test/support/records.js';
import { range } from 'es-toolkit';
import { aCompany, expectListed } from './support/actions.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

const CLOSED = { status: 'closed', closeNote: 'Done.', closedAt: MADE_AT };

test('the list is counted by status, and narrowed by each filter', async () => {
  const { server, visit, inDays } = aCompany();
  visit([
    { title: 'Fix the rail', dueDate: inDays(-3), assigneeId: server.user.id },
    { title: 'Fix the cord', dueDate: inDays(-1), status: 'in_progress' },
    { title: 'Fix the tag', dueDate: inDays(-9), ...CLOSED },
    { title: 'Fix the ladder', dueDate: inDays(3), responsibleParty: 'Crest Roofing' },
  ]);
  visit([{ title: 'Fix the ramp', dueDate: inDays(20) }], { siteName: 'Mill Street Garage' });
  await openApp({ server, path: 'actions?status=nonsense' });

  await expectListed(['Fix the rail', 'Fix the ladder', 'Fix the ramp']);
  for (const count of ['Open 3', 'In progress 1', 'Closed 1']) await expectText(count);
  expect(screen.getByLabelText('2 overdue')).toBeOnTheScreen();

  await press('Overdue 2');
  await expectListed(['Fix the rail', 'Fix the cord']);
  await press('Assignee');
  await press('Assigned to me', 'radio');
  await expectListed(['Fix the rail']);

  await press('Closed 0', 'tab');
  await press('Clear filters');
  await expectListed(['Fix the tag']);

  await press('Open 3', 'tab');
  await press('Due date');
  await press('Due within 30 days');
  await expectListed(['Fix the ladder', 'Fix the ramp']);
  await press('Search');
  await fill({ 'Search by action, site or party': 'crest' });
  await expectListed(['Fix the ladder']);
});

test('several actions are reassigned or moved at once, only to someone who can see them', async () => {
  const { server, visit, inDays } = aCompany();
  const colleague = server.addUser({ name: 'Sample Colleague', groupIds: [server.group.id] });
  server.addUser({ name: 'Sample Outsider', role: 'inspector', groupIds: [] });
  const { expectActions } = visit([
    { title: 'Fix the rail' },
    { title: 'Fix the cord' },
    { title: 'Fix the tag' },
  ]);
  await openApp({ server, path: 'actions' });

  fireEvent(await screen.findByText('Fix the rail'), 'longPress');
  await press(/Fix the cord/, 'checkbox');
  await press('Reassign');
  expect(screen.queryByText('Sample Outsider')).toBeNull();
  await press(/Sample Colleague/, 'radio');
  await expectActions([colleague.id, colleague.id, null].map((assigneeId) => ({ assigneeId })));

  await press('Select or export');
  await press(/Select several/);
  await press('Select all');
  await press('Move date');
  await press('In a week');
  await expectActions(range(3).map(() => ({ dueDate: inDays(7) })));
});

test('an older closed action is found by search, and opens with its finding', async () => {
  const { server, visit } = aCompany();
  range(WORKING_SET_SUBMITTED).forEach(() => visit([]).submit());
  // The in-memory server has no working set, so its pull is fixed before the old action is added.
  server.routes['GET /sync'] = server.store.pull(server.user);
  const old = visit([{ title: 'Fix the old gate', ...CLOSED }]);
  old.submit();
  const row = { ...old.actions[0], inspectionId: old.inspection.id, siteName: 'Riverside Tower' };
  server.routes['GET /actions/counts'] = { closed: 1 };
  server.routes[`GET /actions/${row.id}`] = row;
  server.routes['GET /actions'] = ({ query }) => ({
    actions: query.search === 'gate' ? [row] : [],
    next: null,
  });
  await openApp({ server, path: 'actions?status=closed' });
  await expectText('Closed 1');
  await expectListed([]);

  await press('Search');
  await fill({ 'Search by action, site or party': 'gate' });
  await press(/Fix the old gate/);

  await expectText('No guardrail on the east edge.');
});

test('closed actions that are older than the device holds come from the server', async () => {
  const { server, visit } = aCompany();
  range(WORKING_SET_SUBMITTED).forEach(() => visit([]).submit());
  const { actions } = visit([{ title: 'Fix the tag', ...CLOSED }]);
  const old = anAction(anObservation(anInspection()), {
    title: 'Fix the old gate',
    siteName: 'Old Yard',
    ...CLOSED,
  });
  server.routes['GET /actions/counts'] = { closed: 2 };
  server.routes['GET /actions'] = ({ query }) =>
    query.after ? { actions: [old], next: null } : { actions, next: '/actions?after=1' };
  await openApp({ server, path: 'actions?status=closed' });

  await expectListed(['Fix the tag', 'Fix the old gate']);
  await expectText('Closed 2');
});
