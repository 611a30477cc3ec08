import { View } from 'react-native';
import { isSigned } from '../../utils/isSigned.js';
import { Notice } from '../ui/Notice.js';

const LOCKED = { tone: 'neutral', icon: 'lock-closed-outline' };
const BY_STATUS = {
  completed: { ...LOCKED, message: 'Completed. Reopen the inspection to make changes.' },
  submitted: { ...LOCKED, message: 'Submitted. This inspection can no longer be changed.' },
};
const SIGNED = { message: 'This inspection is signed. Any change voids the signatures.' };

/** Says why an inspection cannot be edited, or what an edit would cost. */
export function StandingNotice({ content, status, style }) {
  const notice = BY_STATUS[status] ?? (isSigned(content) && SIGNED);
  if (!notice) return null;
  return (
    <View style={style}>
      <Notice {...notice} />
    </View>
  );
}
