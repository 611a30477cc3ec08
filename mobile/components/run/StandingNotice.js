import { View } from 'react-native';
import { isSigned } from '../../utils/isSigned.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Notice } from '../ui/Notice.js';

const LOCKED = { tone: 'neutral', icon: 'lock-closed-outline' };
const BY_STATUS = {
  completed: { ...LOCKED, message: 'Completed. Reopen it to make changes.' },
  submitted: { ...LOCKED, message: 'Submitted. It can no longer be changed.' },
};
const SIGNED = { message: 'This inspection is signed. Any change voids the signatures.' };

const findRefused = ({ inspection, responses, signatures }) =>
  [inspection].concat(responses, signatures).find(({ syncState }) => syncState === 'failed');

/** Says why an inspection's edits were refused or cannot be made, or what one would cost. */
export function StandingNotice({ content, status, style }) {
  const notice = BY_STATUS[status] ?? (isSigned(content) && SIGNED);
  const refused = findRefused(content);
  if (!notice && !refused) return null;
  return (
    <View style={style}>{refused ? <SyncMark record={refused} /> : <Notice {...notice} />}</View>
  );
}
