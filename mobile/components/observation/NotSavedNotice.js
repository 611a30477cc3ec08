import { Notice } from '../ui/Notice.js';

/** Stays in view while a `useAutosave` draft holds something that was refused. */
export function NotSavedNotice({ draft }) {
  if (!draft.hasFailed) return null;
  return (
    <Notice
      tone="danger"
      message="Your last change isn't saved. It stays here while this screen is open."
      action={{ title: 'Save again', onPress: () => draft.change() }}
    />
  );
}
