import { useNavigation } from '@react-navigation/native';
import { fixPhotosOf, historyOf } from '@toeboard/core/actions/history.js';
import { compact, uniqBy } from 'es-toolkit';
import { WithAction } from '../../components/actions/WithAction.js';
import { PhotoStage } from '../../components/photo/PhotoStage.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

/** The finding's photos, then those of its history, each titled for what it shows. */
function photosOf({ photos, events }, calendar) {
  const fixed = fixPhotosOf(events);
  const found = photos.map((photo) => ({ ...photo, title: 'Found' }));
  const later = historyOf(events, calendar)
    .filter(({ sha256 }) => sha256)
    .map(({ sha256, byline }) => ({
      sha256,
      caption: byline,
      title: fixed.includes(sha256) ? 'Fixed' : 'From the history',
    }));
  return uniqBy([...found, ...later], (photo) => photo.sha256);
}

function Viewer({ action, sha256 }) {
  const navigation = useNavigation();
  const leave = useBackTo(ROUTES.action, { actionId: action.id });
  const photos = photosOf(action, useCalendar());
  const index = photos.findIndex((one) => one.sha256 === sha256);
  const photo = photos[index];
  if (!photo) return <NotFoundScreen navigation={navigation} />;

  const stepButton = (title, other) => (
    <Button
      grow
      variant="secondary"
      title={title}
      disabled={!other}
      onPress={() => navigation.setParams({ sha256: other.sha256 })}
    />
  );

  return (
    <Screen
      wide
      scroll={false}
      title={photo.title}
      subtitle={compact([`${index + 1} of ${photos.length}`, photo.caption]).join(' · ')}
      onBack={leave}
      footer={
        photos.length > 1 && (
          <>
            {stepButton('Previous', photos[index - 1])}
            {stepButton('Next', photos[index + 1])}
          </>
        )
      }
    >
      <PhotoStage key={sha256} photo={photo} />
    </Screen>
  );
}

export function ActionPhotoScreen({ route }) {
  const { actionId, sha256 } = route.params;
  return (
    <WithAction id={actionId} title="Photo">
      {({ action }) => <Viewer action={action} sha256={sha256} />}
    </WithAction>
  );
}
