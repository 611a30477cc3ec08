import { ROLES } from '@toeboard/core/accounts/schemas.js';

/** `Inspector · East, West`, for a member or an invitation. */
export function describeAccess({ role, groupIds }, groups) {
  const names = groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
  return `${ROLES[role]} · ${role === 'admin' ? 'All groups' : names.join(', ') || 'No groups'}`;
}
