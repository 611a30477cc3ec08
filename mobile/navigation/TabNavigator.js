import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '../styles/layout.js';
import { ScreenBoundary } from './ScreenBoundary.js';
import { TabBar } from './TabBar.js';
import { TABS } from './tabs.js';
import { usePermitted } from './usePermitted.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const tabs = usePermitted(TABS);
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <ScreenBoundary {...props} />}
      tabBar={(props) => !isWide && <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
