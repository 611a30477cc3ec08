import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { invalidField, Problem } from '@toeboard/core/problems.js';
import { brandingRefusal } from '@toeboard/core/reports/branding.js';
import { setStringAsync } from 'expo-clipboard';
import { createMemoryServer } from '../../test/support/memoryServer.js';
import { expectText, fill, openApp, press } from './support/openApp.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('Team shows a refused invitation beside its field, and deactivates a member', async () => {
  const server = createMemoryServer();
  const inspector = server.addUser();
  const expired = {
    id: 'old',
    email: 'late@example.com',
    role: 'admin',
    groupIds: [],
    expiresAt: '2024-01-01T00:00:00.000Z',
  };
  Object.assign(server.routes, {
    'GET /invitations': { invitations: [expired] },
    'PATCH /users/{id}': ({ body }) => Object.assign(inspector, body),
    'POST /auth/invite': () => {
      throw invalidField('email', 'That email already has an account');
    },
  });
  await openApp({ server, path: 'admin/team' });
  await expectText('Expired');

  await press('Invite someone');
  await fill({ Email: inspector.email });
  await press('Send invitation');
  await expectText('That email already has an account');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await press('Discard');

  await press(/Sample Inspector/);
  await press('Deactivate');
  await press('Deactivate account');
  await expectText('Deactivated');
});

test('a new group shows in the list', async () => {
  const server = createMemoryServer();
  server.routes['POST /groups'] = ({ body }) => server.addGroup(body.name);
  await openApp({ server, path: 'admin/groups' });

  await press('New group');
  await fill({ Name: ' East ' });
  await press('Save');
  await expectText('East');
});

test("a time zone is found by a city, and saving it keeps a colleague's change of name", async () => {
  const server = createMemoryServer();
  server.routes['PATCH /company'] = ({ body }) => Object.assign(server.company, body);
  await openApp({ server, path: 'admin/company' });
  server.company.name = 'Renamed Safety';

  await press('Time zone: UTC');
  await fill({ Search: 'houston' });
  await press(/Central Time/, 'radio');
  await screen.findByDisplayValue('Renamed Safety');
  await press('Save');
  await expectText('Company settings saved');
  expect(server.company).toMatchObject({ name: 'Renamed Safety', timeZone: 'America/Chicago' });
});

test('a free company can write and preview a letter, and meets the paywall on saving', async () => {
  const server = createMemoryServer({ company: { plan: 'free' } });
  server.routes['PUT /company/branding'] = () => {
    throw brandingRefusal();
  };
  await openApp({ server, path: 'admin/branding' });

  await fill({ 'Cover letter': 'Dear {name}' });
  await press('Preview', 'tab');
  await expectText(/\{name\} is not a placeholder/);

  const nativeEvent = { selection: { start: 5, end: 11 } };
  fireEvent(screen.getByLabelText('Cover letter'), 'selectionChange', { nativeEvent });
  await press(/Site contact/);
  await screen.findByDisplayValue('Dear {contact}');
  await press('Preview', 'tab');
  expect((await screen.findByLabelText('Sample cover')).props.source.html).toContain(
    'Dear Sample Contact',
  );

  await press('Save');
  await expectText('Start 14-day trial');
});

test("a webhook's error shows until a test arrives, and its secret can be copied", async () => {
  const server = createMemoryServer();
  const integrations = [];
  const reason = 'The address answered with status 401.';
  Object.assign(server.routes, {
    'GET /integrations': () => ({ integrations }),
    'POST /integrations': ({ body }) => {
      integrations.push({ ...body, id: 'one', secret: 'whsec_sample', status: 'error', reason });
      return integrations[0];
    },
    'POST /integrations/{id}/test': () => Object.assign(integrations[0], { status: 'connected' }),
  });
  await openApp({ server, path: 'admin/integrations' });
  await expectText('No projects connected');

  await press('Connect a project');
  await press('Webhook', 'radio');
  await fill({ Project: 'P-100', 'Webhook address': 'https://hooks.example.com/events' });
  await press(/Gets the reports of/);
  await press(/General/, 'radio');
  await press('Connect and send a test');
  await expectText(reason);
  expect(integrations).toMatchObject([{ provider: 'webhook', groupId: server.group.id }]);

  await press('Copy');
  await expectText('Secret copied');
  expect(setStringAsync).toHaveBeenCalledWith('whsec_sample');
  await press('Send a test');
  await expectText('Connected');
});

test('Team reports that invitations failed to load, and retries', async () => {
  const server = createMemoryServer();
  server.routes['GET /invitations'] = () => {
    throw new Problem('internal');
  };
  await openApp({ server, path: 'admin/team' });
  await expectText('Invitations could not be loaded');

  server.routes['GET /invitations'] = { invitations: [] };
  await press('Retry');
  await waitFor(() => expect(screen.queryByText('Invitations could not be loaded')).toBeNull());
});
