import { canSeeGroup } from '@toeboard/core/inspections/access.js';
import { compact, uniq } from 'es-toolkit';

export const isActiveAdmin = ({ role, active }) => active && role === 'admin';

export const listActiveAdmins = (people) => people.filter(isActiveAdmin);

/**
 * The users who look after an action: its assignee, then its inspector. Once neither can see it,
 * it falls to the admins, so nothing is ever told to nobody.
 * @param {{ assigneeId?: string | null, inspectorId: string, groupId: string }} action
 */
export function staffFor({ assigneeId, inspectorId, groupId }, people) {
  const staff = compact(uniq([assigneeId, inspectorId]))
    .map((id) => people.find((person) => person.id === id))
    .filter((person) => person.active && canSeeGroup(person, groupId));
  return staff.length > 0 ? staff : listActiveAdmins(people);
}
