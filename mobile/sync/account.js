import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { accountReply } from '../api/replies.js';
import { readValue, writeValue } from '../database/values.js';
import { oneAtATime } from './oneAtATime.js';
import { retryRefused } from './refusals.js';
import { retrySends } from './sends.js';

const isOverLimit = (error) => error.code === 'limit_reached';

async function fetchAccount({ api, billing, db, events }, previous) {
  const [details, plan] = await Promise.all([
    api.get('/account', undefined, { reply: accountReply }),
    billing.getPlan(),
  ]);
  const account = { ...details, plan };
  const hasNewAllowance = plan.plan !== previous?.plan.plan || plan.month !== previous.plan.month;

  await db.write(async (sql) => {
    await writeValue(sql, 'account', account);
    if (!hasNewAllowance) return;
    await retryRefused(sql, ({ record }) => isOverLimit(record.syncError));
    await retrySends(sql, ({ error }) => isOverLimit(error));
  });
  if (hasNewAllowance) events.emit('queued');
  return account;
}

/** The user, their company and its plan, kept for use offline. Only a first sign-in waits for it. */
export async function openAccount(context) {
  const kept = await context.db.read((sql) => readValue(sql, 'account'));
  const first = kept ?? (await fetchAccount(context));
  const state = createStore(() => first);

  const refresh = oneAtATime(async () => {
    const account = await fetchAccount(context, state.getState());
    if (!isEqual(account, state.getState())) state.setState(account, true);
  });
  return { state, refresh };
}
