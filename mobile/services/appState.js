import { AppState } from 'react-native';

export const appState = {
  /** @returns {() => void} Stops listening. */
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
