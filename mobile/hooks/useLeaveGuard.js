import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../services/confirm.js';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  destructive: true,
};

/** Makes a sheet's `onClose` ask first, if there are unsaved changes. */
export const guardClose = (hasChanges, onClose) => async () => {
  if (!hasChanges || (await confirm(QUESTION))) onClose();
};

/**
 * Asks before the user leaves a screen with unsaved changes.
 * @returns {(navigate: () => void) => void} Leaves without asking, for use after a save.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave = await (isSaved.current || confirm(QUESTION));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (navigate) => {
    isSaved.current = true;
    navigate();
  };
}
