import { after, before, describe } from 'node:test';
import { anInspection } from '@toeboard/core/test/support/records.js';
import { aCompany, markSubmitted } from '@toeboard/server/test/support/sync.js';
import { startTestServer } from '@toeboard/server/test/support/testServer.js';
import axios from 'axios';
import { createMemoryServer } from './memoryServer.js';

function clientOf({ user, accessToken }, connection) {
  const http = axios.create({ ...connection, headers: { Authorization: `Bearer ${accessToken}` } });
  http.interceptors.response.use((response) => response.data);
  return {
    user,
    http,
    push: async (records, deviceId = user.id) =>
      (await http.post('/sync', { deviceId, records })).results,
    pull: (since) => http.get('/sync', { params: { since } }),
    open: (inspection) => http.get(`/inspections/${inspection.id}`),
  };
}

async function realCompany(server) {
  const { admin, items, newInspection } = await aCompany(server);
  const connection = { baseURL: `${server.url}/api`, proxy: false };
  return {
    items,
    newInspection,
    admin: clientOf(admin, connection),
    addInspector: async () => clientOf(await server.addInspector(admin), connection),
    addGroup: (name) => admin.ok.post('/groups', { name, kind: 'user' }),
    changeAccess: ({ user }, fields) => admin.ok.patch(`/users/${user.id}`, fields),
    markSubmitted: (inspection) => markSubmitted(server, admin, [inspection]),
  };
}

function memoryCompany() {
  const server = createMemoryServer();
  const [checklist] = server.checklists;
  const clientFor = (user) => clientOf(server.sessionFor(user), { adapter: server.adapter });
  return {
    items: checklist.items,
    newInspection: (fields) =>
      anInspection({ groupId: server.group.id, checklistId: checklist.id, ...fields }),
    admin: clientFor(server.user),
    addInspector: () => clientFor(server.addUser()),
    addGroup: server.addGroup,
    changeAccess: ({ user }, fields) => server.changeAccess(user, fields),
    markSubmitted: ({ type, id }) =>
      server.store.write(id, [{ type, id, submittedAt: new Date().toISOString() }]),
  };
}

/**
 * Runs the same tests against the real server and the in-memory one, so that they cannot drift.
 * @param {(newCompany: () => Promise<object>) => void} defineTests
 */
export function onBothServers(defineTests) {
  describe('the real server', () => {
    let server;
    before(async () => (server = await startTestServer()));
    after(() => server.stop());
    defineTests(() => realCompany(server));
  });
  describe('the in-memory server', () => defineTests(memoryCompany));
}
