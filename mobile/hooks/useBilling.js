import { useMutation } from '@tanstack/react-query';
import { showToast } from '../services/toast.js';
import { useWorkspace } from './useWorkspace.js';

const ON_FULL = ['Your company is on the full plan.'];
const SHORT_OF_FULL = {
  startTrial: ['Your trial has started.'],
  purchase: ['Your request has been sent.'],
  restore: ['No purchase was found for your company.', { tone: 'warning' }],
};

/**
 * A mutation for one call of the BillingService.
 * @param {keyof typeof SHORT_OF_FULL} call
 */
export function useBilling(call) {
  const { account, billing } = useWorkspace();
  return useMutation({
    async mutationFn() {
      const { plan } = await billing[call]();
      await account.refresh();
      showToast(...(plan === 'full' ? ON_FULL : SHORT_OF_FULL[call]));
    },
  });
}
