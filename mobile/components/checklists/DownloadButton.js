import { useDownloadChecklist } from '../../hooks/useChecklistAdmin.js';
import { Button } from '../ui/Button.js';

/** Downloads `checklist`, or the template when there is none. */
export function DownloadButton({ checklist, ...button }) {
  const download = useDownloadChecklist(checklist);
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      loading={download.isPending}
      onPress={() => download.mutate()}
      {...button}
    />
  );
}
