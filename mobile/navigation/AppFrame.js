import { StyleSheet, View } from 'react-native';
import { FixNotices } from '../components/actions/FixNotices.js';
import { InterruptedPick } from '../components/photo/InterruptedPick.js';
import { Paywall } from '../components/plan/Paywall.js';
import { ROUTES } from '../constants/routes.js';
import { layout, useIsWide } from '../styles/layout.js';
import { SideBar } from './SideBar.js';

/** What stays in place around the screens. */
export function AppFrame({ state, navigation, children }) {
  const isWide = useIsWide();
  const isSignedIn = state.routeNames.includes(ROUTES.tabs);
  return (
    <View style={styles.frame}>
      {isSignedIn && isWide && <SideBar state={state} navigation={navigation} />}
      <View style={layout.fill}>{children}</View>
      {isSignedIn && <Paywall />}
      {isSignedIn && <InterruptedPick />}
      {isSignedIn && <FixNotices navigation={navigation} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
