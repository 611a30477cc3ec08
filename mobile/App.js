import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './components/modal/ConfirmHost.js';
import { DeviceGate } from './components/sync/DeviceGate.js';
import { ErrorBoundary } from './components/ui/ErrorBoundary.js';
import { GestureRoot } from './components/ui/GestureRoot';
import { ToastHost } from './components/ui/ToastHost.js';
import { DeviceProvider } from './context/DeviceProvider.js';
import { ThemeProvider } from './context/ThemeProvider.js';
import { Navigation } from './navigation/Navigation.js';

/** @param {{ services: import('./services/createServices.js').Services }} props */
export function App({ services }) {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="auto" />
          <ConfirmHost />
          <ErrorBoundary>
            <DeviceProvider services={services}>
              <DeviceGate>
                <Navigation />
              </DeviceGate>
            </DeviceProvider>
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
