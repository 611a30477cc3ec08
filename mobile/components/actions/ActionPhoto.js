import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { UploadMark } from '../sync/UploadMark.js';
import { Touchable } from '../ui/Touchable.js';

/** A thumbnail that opens the action's photo viewer. Other props size it. */
export function ActionPhoto({ actionId, photo, label, ...size }) {
  const navigation = useNavigation();
  const { sha256 } = photo;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate(ROUTES.actionPhoto, { actionId, sha256 })}
      >
        <Thumbnail photo={photo} {...size} />
      </Touchable>
      <UploadMark sha256={sha256} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignSelf: 'flex-start' } });
