import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useSync } from '../../hooks/useSync.js';
import { IconButton } from '../ui/IconButton.js';
import { getBackupState } from './backupState.js';

/** Shows how the backup stands, and opens the Sync screen. */
export function SyncButton() {
  const navigation = useNavigation();
  const { icon, tone, title } = getBackupState(useSync(), useOnline());
  return (
    <IconButton
      icon={icon}
      color={tone}
      label={`Sync: ${title}`}
      onPress={() => navigation.navigate(ROUTES.sync)}
    />
  );
}
