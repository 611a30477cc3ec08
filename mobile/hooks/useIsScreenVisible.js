import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { stopAll } from '../utils/stopAll.js';

/** Like `useIsFocused`, but returns true outside any screen. */
export function useIsScreenVisible() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange) =>
      stopAll(['focus', 'blur'].flatMap((name) => navigation?.addListener(name, onChange) ?? [])),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
