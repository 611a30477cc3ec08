import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { UploadMark } from '../sync/UploadMark.js';
import { Touchable } from '../ui/Touchable.js';
import { ArrivingTiles } from './ArrivingTiles.js';
import { Thumbnail } from './Thumbnail.js';

/** An observation's photos, each of which opens, and then those still being stored. */
export function PhotoTiles({ inspectionId, observationId, photos, size }) {
  const navigation = useNavigation();
  const open = ({ id }) =>
    navigation.navigate(ROUTES.photo, { inspectionId, observationId, photoId: id });

  return (
    <>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Touchable
            aria-label={[`Photo ${index + 1}`, photo.caption].filter(Boolean).join(': ')}
            onPress={() => open(photo)}
          >
            <Thumbnail photo={photo} size={size} />
          </Touchable>
          <UploadMark sha256={photo.sha256} />
        </View>
      ))}
      <ArrivingTiles ownerId={observationId} stored={photos} size={size} />
    </>
  );
}
