import { pull } from 'es-toolkit';

// iOS presents a modal only from the topmost one, so every open sheet hosts questions too, and
// the newest host shows them.
const hosts = [];
let pending = null;

function show(question) {
  pending = question;
  for (const host of hosts) host(host === hosts.at(-1) ? question : null);
}

/** Has `host` called with the question to draw, or null. Returns how to stop. */
export function hostQuestions(host) {
  hosts.push(host);
  show(pending);
  return () => {
    pull(hosts, [host]);
    show(hosts.length > 0 ? pending : null);
  };
}

/**
 * Asks a yes-or-no question in a dialog.
 * @param {{ title: string, message?: string, confirmTitle: string, cancelTitle?: string,
 *   destructive?: boolean }} question
 * @returns {Promise<boolean>}
 */
export function confirm(question) {
  pending?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed) {
      show(null);
      resolve(isConfirmed);
    }
    show({ ...question, answer });
  });
}
