import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes.js';
import { useArrivingPhotos } from './useAddPhotos.js';
import { useGallery } from './useGallery.js';

/** The ways to add a photo of an action's fix, each with its `title`, `icon` and `onPress`. */
export function useCloseOutPhotos({ id: actionId, events }) {
  const navigation = useNavigation();
  const gallery = useGallery(actionId);
  const openCamera = () => navigation.navigate(ROUTES.actionCamera, { actionId });

  return {
    sources: [
      { title: 'Camera', icon: 'camera-outline', onPress: openCamera },
      { title: 'Gallery', icon: 'images-outline', onPress: gallery.pick },
    ],
    arrivingCount: useArrivingPhotos(actionId, events).length,
    error: gallery.error,
  };
}
