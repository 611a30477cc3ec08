import { createStore } from 'zustand/vanilla';

/** Holds `{ refusal, close }` while the paywall is up, and null otherwise. */
export const paywall = createStore(() => null);

/**
 * Says why the plan refuses something, and what can be done about it.
 * @param {import('@toeboard/core/problems.js').Problem} refusal
 * @returns {Promise<boolean>} True once the refusal no longer holds; false if the user gives up.
 */
export function showPaywall(refusal) {
  paywall.getState()?.close(false);
  return new Promise((resolve) => {
    function close(isLifted) {
      paywall.setState(null, true);
      resolve(isLifted);
    }
    paywall.setState({ refusal, close }, true);
  });
}
