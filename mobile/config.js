import { Platform } from 'react-native';

// A setting, read when the app is bundled. A browser needs none: it asks the server it came from.
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

export const API_URL = Platform.OS === 'web' ? '/api' : `${SERVER_URL}/api`;
