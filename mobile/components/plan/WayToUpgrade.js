import { useAccount } from '../../hooks/useAccount.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { Notice } from '../ui/Notice.js';
import { AskAnAdmin } from './AskAnAdmin.js';

/** Whom the upgrade is waiting for: support, once it has been asked for, or else an admin. */
export function WayToUpgrade({ inset }) {
  const { user, plan, support } = useAccount();
  const describe = useDescribeMoment();
  if (!plan.upgradeRequestedAt) return user.role !== 'admin' && <AskAnAdmin inset={inset} />;
  return (
    <Notice
      tone="primary"
      icon="mail-outline"
      title={`Upgrade requested ${describe(plan.upgradeRequestedAt)}`}
      message={`Support will reply by email and switch the full plan on. In a hurry? Call ${support.phone}.`}
    />
  );
}
