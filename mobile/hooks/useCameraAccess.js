import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useServices } from './useServices.js';

/** Asks for the camera, and looks again when the user comes back from the device's settings. */
export function useCameraAccess() {
  const { appState } = useServices();
  const [permission, ask, check] = useCameraPermissions({ get: false, request: true });

  useEffect(() => appState.onForeground(check), [appState, check]);

  return { isAsking: permission === null, isGranted: Boolean(permission?.granted), ask };
}
