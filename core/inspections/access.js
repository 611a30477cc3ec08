/** Admins see the whole company; inspectors, their own groups. The caller checks the company. */
export const canSeeGroup = (user, groupId) =>
  user.role === 'admin' || user.groupIds.includes(groupId);

export const canSeeInspection = (user, { companyId, groupId }) =>
  user.companyId === companyId && canSeeGroup(user, groupId);
