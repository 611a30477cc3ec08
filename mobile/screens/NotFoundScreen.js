import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { ROUTES } from '../constants/routes.js';
import { openTab } from '../utils/openTab.js';

export function NotFoundScreen({ navigation }) {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be mistyped or out of date."
        action={{ title: 'Go to Home', onPress: () => openTab(navigation, ROUTES.home) }}
      />
    </Screen>
  );
}
