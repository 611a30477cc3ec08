import Constants from 'expo-constants';
import { Card } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { MenuCard } from '../../components/ui/MenuCard.js';
import { Screen } from '../../components/ui/Screen.js';
import { Text } from '../../components/ui/Text.js';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { MORE_MENU } from './moreMenu.js';

export function MoreScreen({ navigation }) {
  const { user, company } = useAccount();
  // A sign-in returns to the screen that was left, which should not be this one.
  const signOut = useSignOut({ beforehand: () => navigation.navigate(ROUTES.home) });
  const profile = {
    route: ROUTES.profile,
    title: 'Profile',
    subtitle: `${user.name} · ${company.name}`,
    icon: 'person-circle-outline',
  };

  return (
    <Screen large title="More">
      <MenuCard rows={[profile]} />
      <MenuCard rows={MORE_MENU} />
      <Card flush>
        <ListRow
          title="Sign out"
          icon="log-out-outline"
          color="danger"
          chevron={false}
          onPress={signOut}
        />
      </Card>
      <Text variant="caption" color="muted" center>
        Toeboard {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
