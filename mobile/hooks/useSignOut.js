import { counted } from '@toeboard/core/words.js';
import { confirm } from '../services/confirm.js';
import { showErrorToast } from '../services/toast.js';
import { useSession } from './useSession.js';

const confirmUnsent = (count) =>
  confirm({
    title: `Sign out with ${counted(count, 'change')} not backed up?`,
    message:
      'Your work stays on this device, and is sent the next time you sign in here. Until then, nobody else can see it.',
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
    destructive: true,
  });

/** Signs out, after a warning if some work has not reached the server. */
export function useSignOut({ beforehand } = {}) {
  const { countUnsent, signOut } = useSession();

  async function askAndSignOut() {
    const count = await countUnsent();
    if (count > 0 && !(await confirmUnsent(count))) return;
    beforehand?.();
    await signOut();
  }
  return () => askAndSignOut().catch(showErrorToast);
}
