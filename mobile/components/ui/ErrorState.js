import { useNavigation } from '@react-navigation/native';
import { isPlanRefusal } from '@toeboard/core/plans/refusals.js';
import { ROUTES } from '../../constants/routes.js';
import { openTab } from '../../utils/openTab.js';
import { EmptyState } from './EmptyState.js';

function describe({ code, message }) {
  if (code === 'unreachable') {
    return {
      icon: 'cloud-offline-outline',
      title: message,
      message: 'This needs a connection. Check yours, then try again.',
    };
  }
  if (isPlanRefusal({ code })) {
    return { icon: 'lock-closed-outline', title: 'Not on the free plan', message };
  }
  if (code === 'not_found') return { icon: 'help-circle-outline', title: 'Not found', message };
  return { icon: 'alert-circle-outline', title: "That didn't load", message };
}

export function ErrorState({ error, onRetry }) {
  const navigation = useNavigation();
  const goHome = { title: 'Go to Home', onPress: () => openTab(navigation, ROUTES.home) };
  const retry = onRetry && { title: 'Retry', icon: 'refresh', onPress: onRetry };
  return <EmptyState {...describe(error)} action={retry ?? goHome} />;
}
