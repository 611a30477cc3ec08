import { isOfflineRefusal } from '@toeboard/core/plans/refusals.js';
import { useAccount } from '../../hooks/useAccount.js';
import { usePaywall } from '../../hooks/usePaywall.js';
import { Sheet } from '../modal/Sheet.js';
import { Button } from '../ui/Button.js';
import { FullPlanCard } from './FullPlanCard.js';
import { PaywallReason } from './PaywallReason.js';
import { UpgradeButtons } from './UpgradeButtons.js';
import { WayToUpgrade } from './WayToUpgrade.js';

const TITLES = { limit_reached: 'Limit reached', plan_required: 'Part of the full plan' };

/** Draws what `showPaywall` asks for. */
export function Paywall() {
  const { user } = useAccount();
  const shown = usePaywall();
  if (!shown) return null;

  const { refusal } = shown;
  const isOffline = isOfflineRefusal(refusal);
  const giveUp = () => shown.close(false);
  const notNow = <Button grow variant="secondary" title="Not now" onPress={giveUp} />;
  return (
    <Sheet
      visible
      isPaywall
      title={isOffline ? refusal.message : TITLES[refusal.code]}
      onClose={giveUp}
      footer={
        isOffline || user.role !== 'admin' ? (
          <Button title="OK" onPress={giveUp} />
        ) : (
          <UpgradeButtons>{notNow}</UpgradeButtons>
        )
      }
    >
      <PaywallReason refusal={refusal} />
      {!isOffline && <WayToUpgrade inset />}
      <FullPlanCard inset />
    </Sheet>
  );
}
