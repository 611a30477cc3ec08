import { useUpload } from '../../hooks/usePhotos.js';
import { TARGET } from '../../styles/scales.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { FailureCard } from './FailureCard.js';

export function FailedUpload({ upload }) {
  const { sha256 } = upload;
  const { retry } = useUpload(sha256);
  return (
    <FailureCard
      failure={upload}
      what="Photo not uploaded"
      picture={<Thumbnail photo={{ sha256, marks: '' }} size={TARGET.answer} />}
      buttons={[{ title: 'Retry', onPress: retry }]}
    />
  );
}
