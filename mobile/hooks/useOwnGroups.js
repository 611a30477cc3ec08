import { canSeeGroup } from '@toeboard/core/inspections/access.js';
import { useAccount } from './useAccount.js';

/** The groups whose inspections the user may read and write. */
export function useOwnGroups() {
  const { user, groups } = useAccount();
  return groups.filter(({ id }) => canSeeGroup(user, id));
}
