import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ROUTES } from '../constants/routes.js';
import { useSession } from '../hooks/useSession.js';
import { AppFrame } from './AppFrame.js';
import { ScreenBoundary } from './ScreenBoundary.js';
import { TabNavigator } from './TabNavigator.js';
import { SIGNED_OUT_SCREENS } from './accountScreens.js';
import { LINKING, PAGE_TITLES } from './linking.js';
import { SCREENS } from './screens.js';
import { useNavigationTheme } from './useNavigationTheme.js';
import { usePermitted } from './usePermitted.js';

const Stack = createNativeStackNavigator();
const SIGNED_IN_SCREENS = [{ name: ROUTES.tabs, component: TabNavigator }, ...SCREENS];

export function Navigation() {
  const permitted = usePermitted(SIGNED_IN_SCREENS);
  const screens = useSession().status === 'signedIn' ? permitted : SIGNED_OUT_SCREENS;
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      linking={LINKING}
      documentTitle={PAGE_TITLES}
      theme={theme}
      onReady={hideSplashScreen}
    >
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
