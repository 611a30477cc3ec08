import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { onErrorToast } from '../../services/toast.js';
import { Notice } from '../ui/Notice.js';

/** A sheet covers the toasts, so it repeats an error that is raised while it is open. */
export function SheetFailure({ style }) {
  const [message, setMessage] = useState(null);
  useEffect(() => onErrorToast(setMessage), []);
  if (!message) return null;

  return (
    <View style={style}>
      <Notice tone="danger" title={message} />
    </View>
  );
}
