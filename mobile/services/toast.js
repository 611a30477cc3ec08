import mitt from 'mitt';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const GLANCE_MS = 3500;
const READ_AND_ACT_MS = 8000;

const messagesByTone = mitt();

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
