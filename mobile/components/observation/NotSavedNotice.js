import { Notice } from '../ui/Notice.js';

const ON_SCREEN = 'It stays here while this screen is open.';
const SET_ASIDE = 'It is kept on this device until you are back online, even if the app closes.';

/** Stays in view while a `useAutosave` draft holds something that was refused. */
export function NotSavedNotice({ draft }) {
  if (!draft.hasFailed) return null;
  return (
    <Notice
      tone="danger"
      message={`Your last change isn't saved. ${draft.isSetAside ? SET_ASIDE : ON_SCREEN}`}
      action={{ title: 'Save again', onPress: () => draft.change() }}
    />
  );
}
