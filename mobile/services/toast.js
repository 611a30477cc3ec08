import mitt from 'mitt';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 8000;

const messagesByTone = mitt();

/** The space that the side bar (`left`) or the tab bar (`bottom`) takes, which toasts avoid. */
export const toastInsets = createStore(() => ({ left: 0, bottom: 0 }));

/**
 * @param {string} message
 * @param {{ tone?: string, action?: { title: string, onPress: () => void } }} [options]
 */
export function showToast(message, { tone = 'success', action } = {}) {
  Toast.show({
    props: { message, tone, action },
    visibilityTime: action || tone === 'danger' ? READ_AND_ACT_MS : GLANCE_MS,
  });
  messagesByTone.emit(tone, message);
  AccessibilityInfo.announceForAccessibility(message);
}

export const showErrorToast = (error) => showToast(error.message, { tone: 'danger' });

/** @returns {() => void} Stops listening. */
export function onErrorToast(listener) {
  messagesByTone.on('danger', listener);
  return () => messagesByTone.off('danger', listener);
}
