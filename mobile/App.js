import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './components/modal/ConfirmHost.js';
import { ErrorBoundary } from './components/ui/ErrorBoundary.js';
import { ToastHost } from './components/ui/ToastHost.js';
import { ThemeProvider } from './context/ThemeProvider.js';
import { Navigation } from './navigation/Navigation.js';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="auto" />
          <ConfirmHost />
          <ErrorBoundary>
            <Navigation />
          </ErrorBoundary>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
