import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes.js';
import { AppFrame } from './AppFrame.js';
import { ScreenBoundary } from './ScreenBoundary.js';
import { TabNavigator } from './TabNavigator.js';
import { LINKING, PAGE_TITLES } from './linking.js';
import { SCREENS } from './screens.js';
import { useNavigationTheme } from './useNavigationTheme.js';
import { usePermitted } from './usePermitted.js';

const Stack = createNativeStackNavigator();
const SIGNED_IN_SCREENS = [{ name: ROUTES.tabs, component: TabNavigator }, ...SCREENS];

export function Navigation() {
  const screens = usePermitted(SIGNED_IN_SCREENS);
  return (
    <NavigationContainer linking={LINKING} documentTitle={PAGE_TITLES} theme={useNavigationTheme()}>
      <Stack.Navigator
        // Opens the address that was asked for, once its user has signed in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        layout={(props) => <AppFrame {...props} />}
        screenLayout={(props) => <ScreenBoundary {...props} />}
      >
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
