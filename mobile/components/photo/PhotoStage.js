import { useState } from 'react';
import { View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotos.js';
import { themedStyles } from '../../styles/theme.js';
import { fitWithin } from '../../utils/photoSize.js';
import { QueryState } from '../ui/QueryState.js';
import { MarkedPhoto } from './MarkedPhoto.js';
import { Zoomable } from './Zoomable.js';

/** A whole photo, as large as it fits. It can be zoomed, or with `onMark` drawn on. */
export function PhotoStage({ photo: { sha256, caption, marks }, onMark }) {
  const styles = useStyles();
  const query = usePhotoUri(sha256);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const picture = (
    <MarkedPhoto
      uri={query.data}
      label={caption || 'Photo'}
      marks={marks}
      markWidth={4}
      allowDownscaling={false}
      sizeFor={(natural) => fitWithin(frame, natural)}
      onMark={onMark}
    />
  );

  return (
    <QueryState query={query}>
      {() => (
        <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.stage}>
          {onMark ? picture : <Zoomable frame={frame}>{picture}</Zoomable>}
        </View>
      )}
    </QueryState>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.viewfinder,
  },
}));
