import { nameMissingPhotos } from '@toeboard/core/submissions/rules.js';
import { counted } from '@toeboard/core/words.js';
import { useUploads } from '../../hooks/usePhotos.js';
import { Notice } from '../ui/Notice.js';

/** The photos on this device that a report is waiting for. */
export function PhotosNotice({ content, checklist }) {
  const { uploads, retry } = useUploads();
  const stateOf = (photo) => uploads.find(({ sha256 }) => sha256 === photo.sha256)?.uploadState;
  const hasFailed = (photo) => stateOf(photo) === 'failed';
  const failed = content.photos.filter(hasFailed);
  const waiting = content.photos.filter(stateOf);

  if (failed.length > 0) {
    return (
      <Notice
        tone="danger"
        title={`${counted(failed.length, 'photo')} did not upload`}
        message={`The report cannot go without ${nameMissingPhotos(content, checklist.items, hasFailed)}.`}
        action={{
          title: 'Retry upload',
          onPress: () => failed.forEach(({ sha256 }) => retry(sha256)),
        }}
      />
    );
  }
  if (waiting.length === 0) return null;
  return (
    <Notice
      tone="primary"
      icon="cloud-upload-outline"
      title={`${counted(waiting.length, 'photo')} left to upload`}
      message="A report goes out as soon as its photos are in."
    />
  );
}
