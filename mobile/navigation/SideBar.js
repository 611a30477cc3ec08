import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Mark } from '../components/ui/Mark.js';
import { Row } from '../components/ui/Row.js';
import { Text } from '../components/ui/Text.js';
import { ROUTES } from '../constants/routes.js';
import { SPACE, TARGET } from '../styles/scales.js';
import { themedStyles } from '../styles/theme.js';
import { openTab } from '../utils/openTab.js';
import { TabButton } from './TabButton.js';
import { SCREENS } from './screens.js';
import { TABS } from './tabs.js';
import { usePermitted } from './usePermitted.js';

export const SIDE_BAR_WIDTH = 192;
const AREAS_UNDER_MORE = ['profile', 'plan', 'sync', 'support'];

/** Before any tab has been opened, as after a reload: the one that a screen belongs to. */
function tabOver(route) {
  const [area] = SCREENS.find(({ name }) => name === route?.name)?.path.split('/') ?? [];
  if (AREAS_UNDER_MORE.includes(area)) return ROUTES.more;
  return TABS.find(({ path }) => path === area)?.name ?? ROUTES.home;
}

/** The tabs of a wide screen. `state` and `navigation` are the root stack's. */
export function SideBar({ state, navigation }) {
  const styles = useStyles();
  const tabs = usePermitted(TABS);
  const current = getFocusedRouteNameFromRoute(state.routes[0]) ?? tabOver(state.routes[1]);
  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.bar}>
      <Row style={styles.brand}>
        <Mark />
        <Text variant="subheading">Toeboard</Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            inSideBar
            tab={tab}
            selected={tab.name === current}
            onPress={() => openTab(navigation, tab.name)}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: SPACE.lg,
    padding: SPACE.sm,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  brand: { minHeight: TARGET.button, paddingHorizontal: SPACE.sm },
  tabs: { width: SIDE_BAR_WIDTH - 2 * SPACE.sm, gap: SPACE.xs },
}));
