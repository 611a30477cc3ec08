import { useEffect } from 'react';
import { CurrentPlanCard } from '../../components/plan/CurrentPlanCard.js';
import { FullPlanCard } from '../../components/plan/FullPlanCard.js';
import { UpgradeButtons } from '../../components/plan/UpgradeButtons.js';
import { UsageCards } from '../../components/plan/UsageCards.js';
import { WayToUpgrade } from '../../components/plan/WayToUpgrade.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { Screen } from '../../components/ui/Screen.js';
import { Stack } from '../../components/ui/Stack.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useBilling } from '../../hooks/useBilling.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

export function PlanScreen() {
  const { sync } = useWorkspace();
  const { company, user } = useAccount();
  const standing = usePlan();
  const restore = useBilling('restore');
  const canUpgrade = standing.plan !== 'full';

  useEffect(() => {
    sync.now();
  }, [sync]);

  return (
    <Screen
      title="Plan"
      subtitle={company.name}
      footer={
        canUpgrade &&
        user.role === 'admin' && (
          <Stack grow>
            <UpgradeButtons />
          </Stack>
        )
      }
    >
      <CurrentPlanCard standing={standing} />
      {canUpgrade && <WayToUpgrade />}
      <UsageCards standing={standing} />
      <FullPlanCard />
      {restore.error && <Notice tone="danger" title={restore.error.message} />}
      <Button
        variant="secondary"
        icon="refresh"
        title="Restore purchase"
        loading={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Screen>
  );
}
