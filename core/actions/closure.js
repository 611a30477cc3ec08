import { isClosed, isReadyToVerify } from './status.js';

/**
 * An edit made without seeing the closure may win its conflict, but the action stays closed.
 * Likewise a reported fix stays ready to verify.
 */
export function keepClosure(winner, loser) {
  if (isClosed(loser) && !isClosed(winner)) {
    return { ...winner, status: 'closed', closeNote: loser.closeNote, closedAt: loser.closedAt };
  }
  if (isReadyToVerify(loser) && winner.status === 'open') {
    return { ...winner, status: loser.status };
  }
  return winner;
}
