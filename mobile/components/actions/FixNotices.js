import { ROUTES } from '../../constants/routes.js';
import { useFixNotices } from '../../hooks/useActionAlerts.js';
import { openTab } from '../../utils/openTab.js';

/** Draws nothing. It stands above the screens, so that a reported fix is heard of on any of them. */
export function FixNotices({ navigation }) {
  useFixNotices((actions) => {
    if (actions.length === 1) navigation.navigate(ROUTES.action, { actionId: actions[0].id });
    else openTab(navigation, ROUTES.actions, { readyToVerify: 'true' });
  });
  return null;
}
