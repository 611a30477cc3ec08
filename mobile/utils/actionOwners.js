import { looseName } from '@toeboard/core/inspections/sites.js';
import { orderBy, pick, uniqBy } from 'es-toolkit';

export const assigneeNameOf = ({ assigneeId }, people) =>
  people.find(({ id }) => id === assigneeId)?.name ?? 'Unassigned';

export const partyNameOf = (action) => action.responsibleParty || action.responsibleEmail;

/** Who is to do the work: the responsible party, or else the assignee. */
export const ownerNameOf = (action, people) =>
  partyNameOf(action) || assigneeNameOf(action, people);

/** The parties of these action rows, latest visit first. One known address beats none. */
export function partiesOf(rows) {
  const named = orderBy(
    rows.filter(partyNameOf),
    [(row) => Boolean(row.responsibleEmail), 'visitedAt'],
    ['desc'],
  );
  return uniqBy(named, (row) => looseName(partyNameOf(row))).map((row) =>
    pick(row, ['responsibleParty', 'responsibleEmail']),
  );
}
