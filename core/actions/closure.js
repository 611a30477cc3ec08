/** An edit made without seeing the closure may win its conflict, but the action stays closed. */
export function keepClosure(winner, loser) {
  if (loser.status !== 'closed' || winner.status === 'closed') return winner;
  return { ...winner, status: 'closed', closeNote: loser.closeNote, closedAt: loser.closedAt };
}
