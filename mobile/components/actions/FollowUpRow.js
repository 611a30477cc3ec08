import { useNavigation } from '@react-navigation/native';
import { isClosed } from '@toeboard/core/actions/status.js';
import { counted } from '@toeboard/core/words.js';
import { ROUTES } from '../../constants/routes.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';

export const describeProgress = (actions) =>
  `${actions.filter(isClosed).length} of ${counted(actions.length, 'action')} closed`;

/** Leads from an inspection's report to its actions, fix links and close-out report. */
export function FollowUpRow({ content: { inspection, actions } }) {
  const navigation = useNavigation();
  if (actions.length === 0) return null;
  return (
    <Card flush>
      <ListRow
        icon="construct-outline"
        title="Follow-up"
        subtitle={describeProgress(actions)}
        onPress={() => navigation.navigate(ROUTES.followUp, { inspectionId: inspection.id })}
      />
    </Card>
  );
}
