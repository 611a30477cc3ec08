import { limitAsync } from 'es-toolkit';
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
  // Or a revocation could be sent with the token of the sign-in that overtook it.
  const inTurn = limitAsync((work) => work(), 1);
  let credentials = null;

  /** How many changes the server does not have. */
  async function countUnsent() {
    const { waitingCount, failedCount } = await state.getState().workspace.db.read(countWork);
    return waitingCount + failedCount;
  }

  async function leave({ expired = null, isRevocationOwed = false }) {
    await remember({ isRevocationOwed });
    credentials.end();
    if (!isRevocationOwed) await tokenStore.clear();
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

  /** After a sign-out the refresh token is kept only for this, until the server has been told. */
  async function revokeIfOwed() {
    if (!(await recall()).isRevocationOwed) return;
    await callAuth(line, '/auth/signout', { refreshToken: await tokenStore.read() });
    await tokenStore.clear();
    await remember({});
  }

  const tryToRevoke = () =>
    inTurn(revokeIfOwed).catch((error) => {
      if (!isOutOfReach(error)) services.log(error);
    });

  const enterThrough = (path) => (body) =>
    inTurn(async () => {
      await revokeIfOwed();
      const { user, accessToken, refreshToken } = await callAuth(line, path, body, grantReply);
      await tokenStore.write(refreshToken);
      const workspace = await workspaceFor(user.id, accessToken);
      await remember({ userId: user.id });
      state.setState({ workspace, expired: null });
    });

  const { userId } = await recall();
  if (userId) state.setState({ workspace: await workspaceFor(userId) });
  else tryToRevoke();
  connection.online.subscribe((isOnline) => isOnline && tryToRevoke());

  return {
    state,
    countUnsent,
    signUp: enterThrough('/auth/signup'),
    signIn: enterThrough('/auth/signin'),
    acceptInvite: enterThrough('/auth/accept'),
    resetPassword: enterThrough('/auth/reset'),

    async signOut() {
      await leave({ isRevocationOwed: true });
      await tryToRevoke();
    },
  };
}
