import { isOverdue } from '@toeboard/core/actions/dueDates.js';
import { counted, shortened } from '@toeboard/core/words.js';
import { differenceBy, sumBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { listReadyToVerify, tallyActions } from '../database/actions.js';
import { showToast } from '../services/toast.js';
import { useToday } from './useClock.js';
import { useLocalQuery } from './useLocalQuery.js';

const LONGEST_TITLE = 60;
const watch = ['correctiveAction'];

export function useOverdueCount() {
  const today = useToday();
  const { data = [] } = useLocalQuery({ key: ['actionTally'], watch, read: tallyActions });
  return sumBy(data, (group) => (isOverdue(group, today) ? group.count : 0));
}

/** The actions whose reported fix awaits a check; undefined until they are read. */
export const useReadyToVerify = () =>
  useLocalQuery({ key: ['readyToVerify'], watch, read: listReadyToVerify }).data;

/** Tells the user when a sync brings a reported fix. `onVerify` gets the actions concerned. */
export function useFixNotices(onVerify) {
  const ready = useReadyToVerify();
  const known = useRef(ready);

  const announce = useEffectEvent((arrived) => {
    const subject =
      arrived.length === 1
        ? shortened(arrived[0].title, LONGEST_TITLE)
        : counted(arrived.length, 'fix', 'fixes');
    showToast(`Ready to verify: ${subject}`, {
      action: { title: 'View', onPress: () => onVerify(arrived) },
    });
  });

  useEffect(() => {
    const arrived = known.current && ready && differenceBy(ready, known.current, ({ id }) => id);
    known.current = ready;
    if (arrived?.length > 0) announce(arrived);
  }, [ready]);
}
