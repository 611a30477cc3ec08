import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { stopAll } from '../utils/stopAll.js';
import { useActionEdits } from './useActionEdits.js';

/**
 * Keeps an action's default title and date in step with the finding being edited. Each change is a
 * history entry, so it waits for a new severity or for the editor to be left.
 */
export function useFollowFinding(finding) {
  const navigation = useNavigation();
  const edits = useActionEdits();
  const followed = useRef(finding);

  const follow = useEffectEvent(() => {
    const before = followed.current;
    followed.current = finding;
    if (before.action && finding.action) edits.follow(finding.action, { before, after: finding });
  });

  useEffect(() => {
    follow();
  }, [finding.action?.id, finding.observation?.severity]);

  useEffect(
    () =>
      stopAll(['blur', 'beforeRemove'].map((name) => navigation.addListener(name, () => follow()))),
    [navigation],
  );
}
