import { isFinished } from '@toeboard/core/inspections/status.js';
import { PhotoEditor } from '../../components/photo/PhotoEditor.js';
import { PhotoStage } from '../../components/photo/PhotoStage.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { Screen } from '../../components/ui/Screen.js';
import { Text } from '../../components/ui/Text.js';
import { ROUTES } from '../../constants/routes.js';
import { useBackTo } from '../../hooks/useBackTo.js';
import { layout } from '../../styles/layout.js';
import { findingAt } from '../../utils/findingAt.js';

function PhotoRecord({ photo, ...screen }) {
  return (
    <Screen wide scroll={false} {...screen}>
      <PhotoStage photo={photo} />
      {Boolean(photo.caption) && (
        <Text center style={layout.padded}>
          {photo.caption}
        </Text>
      )}
    </Screen>
  );
}

export function PhotoScreen({ route }) {
  const { photoId, ...ids } = route.params;
  const goBack = useBackTo(ROUTES.observation, ids);

  function select(inspection) {
    const { photos } = findingAt(inspection, ids);
    const index = photos.findIndex(({ id }) => id === photoId);
    if (index < 0) return null;
    return {
      photo: photos[index],
      title: `Photo ${index + 1} of ${photos.length}`,
      Body: isFinished(inspection.summary) ? PhotoRecord : PhotoEditor,
    };
  }

  return (
    <WithInspection id={ids.inspectionId} title="Photo" select={select}>
      {({ Body, ...found }) => <Body key={photoId} {...found} onBack={goBack} />}
    </WithInspection>
  );
}
