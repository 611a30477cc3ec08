import { useNavigation } from '@react-navigation/native';
import { counted } from '@toeboard/core/words.js';
import { compact } from 'es-toolkit';
import { ROUTES } from '../../constants/routes.js';
import { siteNameOf } from '../../utils/describeRecord.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';

const describe = ({ recordCount, photoCount, sendCount }) =>
  compact([
    recordCount > 0 && counted(recordCount, 'change'),
    photoCount > 0 && `${counted(photoCount, 'photo')} to upload`,
    sendCount > 0 && `${counted(sendCount, 'report')} not sent yet`,
  ]).join(' · ');

/** The inspections that have work on its way to the server. */
export function WaitingCard({ waiting }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      {waiting.map(({ inspectionId, inspection, ...counts }) => (
        <ListRow
          key={inspectionId}
          icon="cloud-upload-outline"
          title={siteNameOf(inspection)}
          subtitle="Deleted on this device"
          {...(!inspection?.deleted && {
            subtitle: describe(counts),
            onPress: () => navigation.navigate(ROUTES.inspection, { inspectionId }),
          })}
        />
      ))}
    </Card>
  );
}
