import { useIsFocused } from '@react-navigation/native';
import { useCameraAccess } from '../../hooks/useCameraAccess.js';
import { Button } from '../ui/Button.js';
import { LoadingState } from '../ui/LoadingState.js';
import { Screen } from '../ui/Screen.js';
import { CameraDenied } from './CameraDenied.js';
import { Viewfinder } from './Viewfinder.js';

/** A whole screen for taking pictures, from asking for the camera on. Takes a Viewfinder's props. */
export function CameraPage({ subtitle, onUseGallery, ...viewfinder }) {
  const { isAsking, isGranted, ask } = useCameraAccess();
  // A camera left running under another screen drains the battery, and comes back black.
  const isFocused = useIsFocused();
  const isDenied = !isAsking && !isGranted;

  return (
    <Screen
      wide
      scroll={false}
      title="Camera"
      subtitle={subtitle}
      onBack={viewfinder.onDone}
      footer={
        isDenied && (
          <Button
            grow
            variant="secondary"
            icon="images-outline"
            title="Choose from the gallery"
            onPress={onUseGallery}
          />
        )
      }
    >
      {isAsking && <LoadingState label="Waiting for the camera" />}
      {isDenied && <CameraDenied onRetry={ask} />}
      {isGranted && isFocused && <Viewfinder {...viewfinder} />}
    </Screen>
  );
}
