import { openSettings, openURL } from 'expo-linking';
import { showToast } from './toast.js';

/** Opens an https, mailto or tel address. A tablet may have no app for the last two. */
export const openLink = (url) =>
  openURL(url).catch(() => showToast('No app on this device can open that.', { tone: 'danger' }));

/** The props that make a pressable a link to `url`. */
export const linkProps = (url) => ({ onPress: () => openLink(url) });

export const openAppSettings = () => openSettings();
