import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { FixNotices } from '../components/actions/FixNotices.js';
import { InterruptedPick } from '../components/photo/InterruptedPick.js';
import { Paywall } from '../components/plan/Paywall.js';
import { ROUTES } from '../constants/routes.js';
import { toastInsets } from '../services/toast.js';
import { layout, useIsWide } from '../styles/layout.js';
import { SIDE_BAR_WIDTH, SideBar } from './SideBar.js';

const TAB_BAR_HEIGHT = 59;

/** What stays in place around the screens. */
export function AppFrame({ state, navigation, children }) {
  const isWide = useIsWide();
  const isSignedIn = state.routeNames.includes(ROUTES.tabs);
  const hasSideBar = isSignedIn && isWide;
  const hasTabBar = !isWide && state.routes[state.index].name === ROUTES.tabs;

  useEffect(() => {
    toastInsets.setState({
      left: hasSideBar ? SIDE_BAR_WIDTH : 0,
      bottom: hasTabBar ? TAB_BAR_HEIGHT : 0,
    });
  }, [hasSideBar, hasTabBar]);

  return (
    <View style={styles.frame}>
      {hasSideBar && <SideBar state={state} navigation={navigation} />}
      <View style={layout.fill}>{children}</View>
      {isSignedIn && <Paywall />}
      {isSignedIn && <InterruptedPick />}
      {isSignedIn && <FixNotices navigation={navigation} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
