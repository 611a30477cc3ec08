import { invariant, trimEnd } from 'es-toolkit';
import { Platform } from 'react-native';

/** A setting, read when the app is bundled. A browser needs none: it asks the server it came from. */
function serverUrl() {
  if (Platform.OS === 'web') return '';
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  invariant(url, "Set EXPO_PUBLIC_SERVER_URL to the server's address, and bundle the app again.");
  return trimEnd(url, '/');
}

export const API_URL = `${serverUrl()}/api`;
