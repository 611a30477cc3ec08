import { confirm } from '../services/confirm.js';
import { isSigned } from '../utils/isSigned.js';
import { useClock } from './useClock.js';
import { useRecords } from './useRecords.js';

const REOPEN_SIGNED = {
  title: 'Reopen a signed inspection?',
  message:
    'Any change to its answers, observations or photos voids the signatures, and it must be signed again.',
  confirmTitle: 'Reopen inspection',
};

/** Finishing an inspection, and opening it again. Each resolves to whether it was done. */
export function useCompletion(content) {
  const { save } = useRecords();
  const clock = useClock();
  const update = (fields) => save({ type: 'inspection', id: content.inspection.id, ...fields });

  return {
    finish: () => update({ status: 'completed', completedAt: clock.now().toISOString() }),

    async reopen() {
      if (isSigned(content) && !(await confirm(REOPEN_SIGNED))) return false;
      return update({ status: 'in_progress', completedAt: null });
    },
  };
}
