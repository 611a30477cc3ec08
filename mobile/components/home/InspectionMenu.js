import { useNavigation } from '@react-navigation/native';
import { isFinished } from '@toeboard/core/inspections/status.js';
import { ROUTES } from '../../constants/routes.js';
import { useOpenSetup } from '../../hooks/useNewInspection.js';
import { useRecords } from '../../hooks/useRecords.js';
import { confirm } from '../../services/confirm.js';
import { showToast } from '../../services/toast.js';
import { MenuSheet } from '../modal/MenuSheet.js';

const toastWithUndo = (message, onPress) =>
  showToast(message, { action: { title: 'Undo', onPress } });

export function InspectionMenu({ inspection, onClose }) {
  const navigation = useNavigation();
  const records = useRecords();
  const openSetup = useOpenSetup();
  const { id, siteName, status, archivedAt } = inspection;
  const isOpen = !isFinished(inspection);
  const open = (route) => () => navigation.navigate(route, { inspectionId: id });

  async function remove() {
    const isSure = await confirm({
      title: 'Delete this inspection?',
      message: `Its answers, observations, photos and actions at ${siteName} go with it.`,
      confirmTitle: 'Delete',
      destructive: true,
    });
    if (isSure && (await records.remove(inspection))) {
      toastWithUndo('Inspection deleted', () => records.restore(inspection));
    }
  }

  async function setArchived(archived) {
    if (!(await records.archive(id, archived))) return;
    const message = archived ? 'Inspection archived' : 'Inspection brought back';
    toastWithUndo(message, () => records.archive(id, !archived));
  }

  const items = [
    !isOpen && { title: 'Report', icon: 'document-text-outline', onPress: open(ROUTES.report) },
    (!isOpen || inspection.actionCount > 0) && {
      title: 'Follow-up',
      subtitle: 'Actions, fix links and the close-out report',
      icon: 'construct-outline',
      onPress: open(ROUTES.followUp),
    },
    {
      title: 'Inspect again',
      subtitle: 'The same site and checklist, with no answers',
      icon: 'repeat',
      onPress: () => openSetup(id),
    },
    isOpen && {
      title: 'Edit details',
      icon: 'create-outline',
      onPress: open(ROUTES.inspectionDetails),
    },
    isOpen && { title: 'Delete', icon: 'trash-outline', color: 'danger', onPress: remove },
    status === 'submitted' &&
      !archivedAt && {
        title: 'Archive',
        subtitle: 'Its report and actions are kept',
        icon: 'archive-outline',
        onPress: () => setArchived(true),
      },
    archivedAt && {
      title: 'Bring back',
      icon: 'arrow-undo-outline',
      onPress: () => setArchived(false),
    },
  ];

  return <MenuSheet visible title={siteName} items={items} onClose={onClose} />;
}
