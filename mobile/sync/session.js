import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/client.js';
import { callAuth, createCredentials } from '../api/credentials.js';
import { isOutOfReach } from '../api/errors.js';
import { grantReply } from '../api/replies.js';
import { readValue, writeValue } from '../database/values.js';
import { countWork } from './status.js';
import { openWorkspace } from './workspace.js';

/** Who is signed in. A restart opens their work without asking the server; leaving never drops it. */
export async function openSession(device, db) {
  const { connection, services } = device;
  const { tokenStore } = services;
  const line = { connection, tokenStore };
  const state = createStore(() => ({ workspace: null, expired: null }));
  const remember = (session) => db.write((sql) => writeValue(sql, 'session', session));
  const recall = async () => (await db.read((sql) => readValue(sql, 'session'))) ?? {};
  let credentials = null;
  let revocation = null;

  /** How many changes the server does not have. */
  async function countUnsent() {
    const { waitingCount, failedCount } = await state.getState().workspace.db.read(countWork);
    return waitingCount + failedCount;
  }

  async function leave({ expired = null, isRevocationOwed = false }) {
    await remember({ isRevocationOwed });
    credentials.end();
    await tokenStore.clear();
    state.setState({ workspace: null, expired });
  }

  async function onExpired() {
    const { workspace } = state.getState();
    if (!workspace) return;
    const { email } = workspace.account.state.getState().user;
    await leave({ expired: { email, unsentCount: await countUnsent() } });
  }

  function workspaceFor(userId, accessToken) {
    credentials?.end();
    credentials = createCredentials({ ...line, userId, accessToken, onExpired });
    return openWorkspace(device, userId, createApi(credentials.send));
  }

  const enterThrough = (path) => async (body) => {
    // Its reply clears the cookie, so it must not come after the one that sets the next.
    await revocation;
    const { user, accessToken, refreshToken } = await callAuth(line, path, body, grantReply);
    await tokenStore.write(refreshToken);
    const workspace = await workspaceFor(user.id, accessToken);
    await remember({ userId: user.id });
    state.setState({ workspace, expired: null });
  };

  async function revoke(refreshToken) {
    try {
      if (!refreshToken && !(await recall()).isRevocationOwed) return;
      await callAuth(line, '/auth/signout', { refreshToken });
      await remember({});
    } catch (error) {
      if (!isOutOfReach(error)) services.log(error);
    }
  }

  const { userId } = await recall();
  if (userId) state.setState({ workspace: await workspaceFor(userId) });
  // Only the server can remove a browser's cookie, so a sign-out made offline is finished now.
  else revocation = revoke();

  return {
    state,
    countUnsent,
    signUp: enterThrough('/auth/signup'),
    signIn: enterThrough('/auth/signin'),
    acceptInvite: enterThrough('/auth/accept'),
    resetPassword: enterThrough('/auth/reset'),

    async signOut() {
      const refreshToken = await tokenStore.read();
      await leave({ isRevocationOwed: tokenStore.usesCookie });
      await (revocation = revoke(refreshToken));
    },
  };
}
