import { invalidField, Problem } from '@toeboard/core/problems.js';
import { isSubset } from 'es-toolkit';
import { isDuplicate } from '../data/database.js';
import { insertGroup, listGroups, updateGroup } from '../data/groups.js';

function explainDuplicate(error) {
  throw isDuplicate(error)
    ? invalidField('name', 'There is already a group with that name')
    : error;
}

export const readGroups = ({ db }, user) => listGroups(db, user.companyId);

export const createGroup = ({ db }, { companyId }, fields) =>
  insertGroup(db, { companyId, ...fields }).catch(explainDuplicate);

export async function changeGroup({ db }, { companyId }, id, changes) {
  const group = await updateGroup(db, companyId, id, changes).catch(explainDuplicate);
  if (!group) throw new Problem('not_found');
  return group;
}

export async function requireOwnGroups(db, companyId, groupIds, field = 'groupIds') {
  const ownIds = (await listGroups(db, companyId)).map((group) => group.id);
  if (!isSubset(ownIds, groupIds)) throw invalidField(field, 'Choose among your company’s groups');
}
