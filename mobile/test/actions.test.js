import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anObservation, MADE_AT, minutesAfter } from '@toeboard/core/test/support/records.js';
import { Switch } from 'react-native';
import { aCompany } from './support/actions.js';
import { expectText, fill, openApp, press } from './support/openApp.js';
import { answer } from './support/walk.js';

const APEX = { responsibleParty: 'Apex Framing', responsibleEmail: 'crew@example.com' };
const LATER = { startedAt: minutesAfter(MADE_AT, 60) };

/** A step's sheet repeats the button that opened it. */
const confirmStep = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test("one tap raises an action, which follows its finding and is offered the site's parties", async () => {
  const { server, items, visit, inDays } = aCompany();
  visit([APEX]);
  visit([{ responsibleParty: 'Volt Electric' }], { siteName: 'Mill Street Garage' });
  const { inspection, expectActions } = visit([], LATER);
  await openApp({ server, path: `inspections/${inspection.id}` });

  await answer(items[0], 'Deficient');
  await press(/Add corrective action/);
  await expectActions([{ title: items[0].recommendation, dueDate: inDays(14) }]);
  await press('Apex Framing');
  expect(screen.queryByText('Volt Electric')).toBeNull();
  await press(/Critical/, 'radio');
  await expectText('Apex Framing · due today');
  await fill({ Recommendation: 'Stop work at the edge.' });
  await press('Done');

  await expectActions([{ ...APEX, title: 'Stop work at the edge.', dueDate: inDays(0) }]);
});

test('"Corrected on site" closes a finding at once, also after submission', async () => {
  const { server, visit } = aCompany();
  const { inspection, expectActions, submit } = visit([]);
  const observation = anObservation(inspection);
  server.seed([observation]);
  submit();
  await openApp({ server, path: `inspections/${inspection.id}/observations/${observation.id}` });

  await press(/Corrected on site/);
  await expectText('Closed');
  await expectActions([{ status: 'closed', closeNote: 'Corrected on site.' }]);
});

test('the next walk of a site shows what is still open there, to be closed on the way', async () => {
  const { server, visit } = aCompany();
  const earlier = visit([{ title: 'Fix the rail' }]);
  visit([{}], { siteName: 'Mill Street Garage' });
  await openApp({ server, path: `inspections/${visit([{}], LATER).inspection.id}` });

  await press('1 open action from earlier visits');
  await press(/Fix the rail/);
  await press('Close action');
  await fill({ 'Close note': 'Seen on the walk.' });
  await press('Close');
  await press('Close action');
  expect(await screen.findByDisplayValue('Seen on the walk.')).toBeOnTheScreen();
  await confirmStep('Close action');
  await earlier.expectActions([{ status: 'closed', closeNote: 'Seen on the walk.' }]);

  await press('Go back');
  await expectText('Nothing left open');
});

test('reopening needs a reason, which the history keeps', async () => {
  const { server, visit } = aCompany();
  const { actions, expectActions } = visit([
    { status: 'closed', closeNote: 'Done.', closedAt: MADE_AT },
  ]);
  await openApp({ server, path: `actions/${actions[0].id}` });

  await press('Reopen');
  await confirmStep('Reopen');
  await expectText('Say why this action is being reopened');
  await fill({ Reason: 'The rail is down again.' });
  await confirmStep('Reopen');

  await expectText('Reopened: The rail is down again.');
  await expectActions([{ status: 'open', closeNote: '' }]);
});

test('a reported fix is announced on any screen, and can be sent back', async () => {
  const { server, visit } = aCompany();
  const { inspection, actions, expectActions } = visit([{ title: 'Fix the rail' }]);
  const { services } = await openApp({ server });
  await screen.findByLabelText('1 overdue');

  server.store.write(inspection.id, [
    { type: 'correctiveAction', id: actions[0].id, status: 'in_progress', fixReportedAt: MADE_AT },
  ]);
  act(() => services.appState.comeToForeground());
  await expectText('Ready to verify: Fix the rail');
  await press('View');
  await press('Send back');
  await fill({ Reason: 'The midrail is missing.' });
  await confirmStep('Send back');

  await expectText('Sent back: The midrail is missing.');
  await expectActions([{ status: 'open' }]);
});

test('the overdue badge stops counting the action of an observation deleted offline', async () => {
  const { server, visit } = aCompany();
  visit([{}, {}]);
  const { services } = await openApp({ server });
  await screen.findByLabelText('2 overdue');
  fireEvent.press(await screen.findByText('Riverside Tower'));
  fireEvent.press((await screen.findAllByText('No guardrail on the east edge.'))[0]);
  services.network.setConnected(false);

  await press('Delete');
  await press('Delete observation');
  await waitFor(() => expect(screen.queryByLabelText('Notes')).toBeNull());
  await press('Go back');

  expect(await screen.findByLabelText('1 overdue')).toBeOnTheScreen();
});

test('daily reminders are turned off in the profile', async () => {
  const { server } = aCompany();
  let setting = { enabled: true };
  server.routes['GET /account/reminders'] = () => setting;
  server.routes['PUT /account/reminders'] = ({ body }) => (setting = body);
  await openApp({ server, path: 'profile' });

  // Android's native switch is not one that Testing Library can read.
  const reminders = () => screen.UNSAFE_getByType(Switch);
  await waitFor(() => expect(reminders().props.value).toBe(true));
  fireEvent(reminders(), 'valueChange', false);
  await waitFor(() => expect(setting).toEqual({ enabled: false }));
  expect(reminders().props.value).toBe(false);
});
