import { useSession } from '../hooks/useSession.js';

/** The screens or tabs that the signed-in user may open. */
export function usePermitted(entries) {
  const { user } = useSession();
  return entries.filter(({ adminOnly }) => !adminOnly || user?.role === 'admin');
}
