import { Image } from 'expo-image';
import { themedStyles } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { Screen } from '../ui/Screen.js';

/** A screen that shows the captured image at `uri` before it is saved. */
export function PhotoReview({ uri, subtitle, onAccept, onDiscard, onBack }) {
  const styles = useStyles();
  return (
    <Screen
      wide
      scroll={false}
      title="Use this photo?"
      subtitle={subtitle}
      onBack={onBack}
      footer={
        <>
          <Button grow variant="secondary" title="Discard" onPress={onDiscard} />
          <Button grow title="Use photo" onPress={onAccept} />
        </>
      }
    >
      <Image
        source={uri}
        accessibilityLabel="New photo"
        contentFit="contain"
        cachePolicy="none"
        style={styles.image}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  image: { flex: 1, backgroundColor: colors.viewfinder },
}));
