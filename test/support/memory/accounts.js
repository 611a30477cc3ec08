import { randomUUID } from 'node:crypto';
import { Problem } from '@toeboard/core/problems.js';

export const PASSWORD = 'correct horse battery';

/** One company and its people. */
export function createAccounts(companyFields) {
  const company = {
    id: randomUUID(),
    name: 'Sample Safety',
    timeZone: 'UTC',
    logoUrl: null,
    logoSha256: null,
    coverLetterTemplate: '',
    plan: 'full',
    trialEndsAt: null,
    ...companyFields,
  };
  const groups = [];
  const people = [];
  const accessTokens = new Map();
  const refreshTokens = new Map();

  function addGroup(name) {
    groups.push({ id: randomUUID(), companyId: company.id, name, kind: 'user' });
    return groups.at(-1);
  }

  function addUser(fields) {
    people.push({
      id: randomUUID(),
      companyId: company.id,
      email: `user${people.length}@example.com`,
      name: 'Sample Inspector',
      role: 'inspector',
      groupIds: [groups[0].id],
      active: true,
      ...fields,
    });
    return people.at(-1);
  }

  function sessionFor(user) {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user, company };
    accessTokens.set(session.accessToken, user);
    refreshTokens.set(session.refreshToken, user);
    return session;
  }

  function admitted(user, message) {
    if (!user?.active) throw new Problem('unauthorized', { message });
    return user;
  }

  /** Wraps a route's handler so that it needs a good token, and is given its `user`. */
  const signedIn = (handle) => (request) =>
    handle({ ...request, user: admitted(accessTokens.get(request.token)) });

  const routes = {
    'POST /auth/signup': ({ body: { companyName, name, email } }) => {
      company.name = companyName;
      return sessionFor(addUser({ name, email, role: 'admin' }));
    },
    'POST /auth/signin': ({ body: { email, password } }) => {
      const user = people.find((person) => person.email === email && password === PASSWORD);
      return sessionFor(admitted(user, 'Wrong email or password.'));
    },
    'POST /auth/refresh': ({ body }) => sessionFor(admitted(refreshTokens.get(body?.refreshToken))),
    'POST /auth/signout': ({ body }) => void refreshTokens.delete(body?.refreshToken),
    'GET /account': signedIn(({ user }) => ({
      user,
      company,
      groups,
      people,
      support: { email: 'support@example.com', phone: '+1 555 0100' },
    })),
  };

  const expireAccessTokens = () => accessTokens.clear();
  return {
    company,
    groups,
    people,
    addGroup,
    addUser,
    sessionFor,
    expireAccessTokens,
    signedIn,
    routes,
  };
}
