import { Problem } from '@toeboard/core/problems.js';
import { aChecklist } from '@toeboard/core/test/support/records.js';
import { mapValues, omit } from 'es-toolkit';
import { createAccounts, PASSWORD } from './memory/accounts.js';
import { createAdapter } from './memory/adapter.js';
import { inspectionRoutes } from './memory/inspections.js';
import { createMedia } from './memory/media.js';
import { planRoutes } from './memory/plans.js';
import { RecordStore } from './memory/store.js';
import { submissionRoutes } from './memory/submissions.js';

/**
 * The backend in memory, for one company: hand `server.adapter` to axios.
 *
 * `server.routes` maps calls such as `'GET /checklists/{id}'` to the data to answer with, or to a
 * function of `{ params, query, body }` that may throw a Problem. A test can add or replace any.
 * `server.requests` lists the calls made; `server.isReachable = false` cuts the connection.
 */
export function createMemoryServer({
  company: companyFields,
  checklists = [aChecklist()],
  routes,
  now = () => new Date(),
} = {}) {
  const { routes: accountRoutes, ...accounts } = createAccounts(companyFields);
  const media = createMedia(accounts.company.id);
  const store = new RecordStore({ ...accounts, checklists, media, now });

  const userRoutes = {
    ...inspectionRoutes(store),
    ...submissionRoutes(store),
    ...planRoutes(store),
    'GET /checklists': () => ({ checklists: checklists.map((one) => omit(one, ['items'])) }),
    'GET /checklists/{id}': ({ params }) => {
      const checklist = checklists.find(({ id }) => id === params.id);
      if (!checklist) throw new Problem('not_found');
      return checklist;
    },
    'POST /media': async ({ body }) => {
      const remoteKey = await media.save(body.getAll('file')[0]);
      store.linkFiles();
      return { remoteKey };
    },
    'GET /media/{key}': ({ params }) => media.read(params.key),
  };

  const server = {
    ...accounts,
    group: accounts.addGroup('General'),
    user: accounts.addUser({ name: 'Sample Admin', email: 'admin@example.com', role: 'admin' }),
    password: PASSWORD,
    checklists,
    media,
    store,
    requests: [],
    isReachable: true,
    routes: {
      'GET /health': { status: 'ok' },
      ...accountRoutes,
      ...mapValues(userRoutes, accounts.signedIn),
      ...routes,
    },
    /** Changes a user's `role` or `groupIds`, so that their next pull starts afresh. */
    changeAccess: (user, fields) => Object.assign(user, fields, { accessChangedAt: store.tick() }),
    /** Stores records as if another device had sent them. */
    seed: (records, user = server.user) => store.push(user, { deviceId: 'seed', records }),
  };
  return Object.assign(server, { adapter: createAdapter(server) });
}
