import { screen } from '@testing-library/react-native';
import { Problem } from '@toeboard/core/problems.js';
import { deleted } from '@toeboard/core/test/support/records.js';
import { answer, findAnswer, openInspection } from './support/walk.js';

async function openChecklistRun() {
  const { server, inspection, items } = await openInspection();
  await findAnswer(items[0], 'Compliant');
  return { server, inspection, triggerSync: () => answer(items[0], 'Compliant') };
}

const findButton = (name) => screen.findByRole('button', { name });

test('an open inspection that a colleague deletes is replaced by the not-found state', async () => {
  const { server, inspection, triggerSync } = await openChecklistRun();
  server.seed([deleted(inspection)]);

  await triggerSync();

  expect(await findButton('Go to Home')).toBeOnTheScreen();
});

test('an open inspection that the user loses access to is replaced by the not-found state', async () => {
  const { server, triggerSync } = await openChecklistRun();
  server.routes['GET /sync'] = { ...server.store.pull(server.user), records: [], reset: true };
  server.routes['GET /inspections/{id}'] = () => {
    throw new Problem('not_found');
  };

  await triggerSync();

  expect(await findButton('Go to Home')).toBeOnTheScreen();
});

test('a session that ends while an inspection is open leads to the sign-in screen', async () => {
  const { server, triggerSync } = await openChecklistRun();
  server.user.active = false;

  await triggerSync();

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
