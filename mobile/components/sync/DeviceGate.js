import { hide as hideSplashScreen } from 'expo-splash-screen';
import { use, useEffect } from 'react';
import { DeviceContext } from '../../context/DeviceContext.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Page } from '../ui/Page.js';

/** Draws its children once the device's database is open, and else says what stands in the way. */
export function DeviceGate({ children }) {
  const { device, takeOver, error, reopen } = use(DeviceContext);

  useEffect(() => {
    if (error) hideSplashScreen();
  }, [error]);

  if (device) return children;
  return (
    <Page>
      {takeOver && (
        <EmptyState
          icon="browsers-outline"
          title="Toeboard is open in another tab"
          message="It runs in one tab at a time. Your work is saved, and comes with you."
          action={{ title: 'Use Toeboard here', onPress: takeOver }}
        />
      )}
      {error && (
        <EmptyState
          icon="alert-circle-outline"
          title="Toeboard can't open its storage"
          message={error.message}
          action={{ title: 'Retry', icon: 'refresh', onPress: reopen }}
        />
      )}
    </Page>
  );
}
