import { Suspense } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary.js';
import { LoadingState } from '../components/ui/LoadingState.js';

/** Keeps a screen that fails, or is still loading its code, from taking the others with it. */
export function ScreenBoundary({ navigation, children }) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
