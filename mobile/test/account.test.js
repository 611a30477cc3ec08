import { screen } from '@testing-library/react-native';
import { anInspection } from '@toeboard/core/test/support/records.js';
import { Linking } from 'react-native';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

async function signIn({ user, password }) {
  await fill({ Email: user.email, Password: password });
  await press('Sign in');
}

test('sign-up names each missing field, then leads to Home', async () => {
  const { server } = await openApp({ user: null });
  await press('Sign up');
  await press('Create account');
  await expectText('Enter your name');
  await expectText('Use at least 8 characters');

  await fill({
    'Company name': 'Sample Audits',
    'Your name': 'Sample Owner',
    Email: 'owner@example.com',
    Password: 'a long password',
  });
  await press('Create account');

  await expectText('No inspections yet');
  expect(server.company.name).toBe('Sample Audits');
});

test('sign-in shows a refusal inline, retries an unreachable server, and keeps a deep link', async () => {
  const { server } = await openApp({ user: null, path: 'profile' });
  await signIn({ ...server, password: 'not the password' });
  await expectText('Wrong email or password.');

  server.isReachable = false;
  await signIn(server);
  await expectText("Can't reach the server");

  server.isReachable = true;
  await press('Retry');
  await press('Change password');
  await expectText('Current password');
});

test.each([
  ['Email me a code', 'signin'],
  ['Forgot password?', 'reset'],
])('“%s” asks for a code for the address already typed', async (link, purpose) => {
  const requestCode = jest.fn();
  await openApp({
    user: null,
    server: createMemoryServer({ routes: { 'POST /auth/code': requestCode } }),
  });
  await fill({ Email: 'Admin@Example.com' });
  await press(link);
  await press('Send code');

  await expectText('Code');
  expect(requestCode.mock.lastCall[0].body).toEqual({ email: 'admin@example.com', purpose });
});

test('an invitation waits while someone else signs out', async () => {
  const server = createMemoryServer();
  server.routes['POST /auth/accept'] = ({ body: { email, name } }) =>
    server.sessionFor(server.addUser({ email, name }));
  await openApp({ server, path: 'accept-invite?email=new%40example.com&code=abc' });
  await press('Sign out');
  await fill({ 'Your name': 'Sample Inspector', Password: 'a long password' });
  await press('Accept invitation');

  await expectText('No inspections yet');
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('support can be called offline', async () => {
  const { services } = await openApp({ path: 'more' });
  services.network.setConnected(false);
  await press(/^Support/);
  await press(/Call support/, 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15550100');
});

test('signing out with unsent work warns with its count', async () => {
  const server = createMemoryServer();
  const inspection = anInspection({
    groupId: server.group.id,
    checklistId: server.checklists[0].id,
  });
  server.seed([inspection]);
  const { services } = await openApp({ server, path: `inspections/${inspection.id}/details` });
  await fill({ 'Site name': 'Pier 4' });
  services.network.setConnected(false);
  await press('Save');
  await press('More', 'tab');
  await press('Sign out');
  await expectText('Sign out with 1 change not backed up?');
  await press('Sign out anyway');

  await expectText('New to Toeboard?');
  services.network.setConnected(true);
  await signIn(server);
  await expectText('Pier 4');
});

test('an unknown address leads Home', async () => {
  await openApp({ path: 'no/such/page' });
  await press('Go to Home');
  await expectText('No inspections yet');
});
