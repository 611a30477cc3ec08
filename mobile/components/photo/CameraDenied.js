import { openAppSettings } from '../../services/links';
import { EmptyState } from '../ui/EmptyState.js';

const ON_A_PHONE = 'Allow Toeboard to use the camera in Settings, then come back here.';
const IN_A_BROWSER =
  "Open this site's settings from the icon beside the address bar, allow the camera, then try again.";

export function CameraDenied({ onRetry }) {
  return (
    <EmptyState
      icon="camera-outline"
      title="Camera access is off"
      message={openAppSettings ? ON_A_PHONE : IN_A_BROWSER}
      action={
        openAppSettings
          ? { title: 'Open settings', onPress: openAppSettings }
          : { title: 'Try again', onPress: onRetry }
      }
    />
  );
}
