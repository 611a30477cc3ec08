import { Dashboard } from '../../components/analytics/Dashboard.js';
import { MenuCard } from '../../components/ui/MenuCard.js';
import { Screen } from '../../components/ui/Screen.js';
import { SectionTitle } from '../../components/ui/SectionTitle.js';
import { useAccount } from '../../hooks/useAccount.js';
import { ADMIN_MENU } from './adminMenu.js';

export function AdminScreen() {
  const { company } = useAccount();
  return (
    <Screen large title="Admin" subtitle={company.name}>
      <Dashboard />
      <SectionTitle>Manage</SectionTitle>
      <MenuCard rows={ADMIN_MENU} />
    </Screen>
  );
}
