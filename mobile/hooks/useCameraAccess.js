import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera, and looks again when the user comes back from the device's settings. */
export function useCameraAccess() {
  const [permission, ask, check] = useCameraPermissions({ get: false, request: true });

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => watch.remove();
  }, [check]);

  return { isAsking: permission === null, isGranted: Boolean(permission?.granted), ask };
}
