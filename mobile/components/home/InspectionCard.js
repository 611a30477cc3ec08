import { useNavigation } from '@react-navigation/native';
import { countCalendarDays, dateIn, formatDate } from '@toeboard/core/dates.js';
import { formatScore } from '@toeboard/core/inspections/score.js';
import { INSPECTION_STATUSES, isFinished } from '@toeboard/core/inspections/status.js';
import { counted } from '@toeboard/core/words.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useToday } from '../../hooks/useClock.js';
import { SPACE, TARGET } from '../../styles/scales.js';
import { joinPhrases } from '../../utils/lineBreaks.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const RECENT_DAYS = ['Today', 'Yesterday'];

function Byline({ inspection: { client, startedAt, inspectorId, inspectorName } }) {
  const { user, company } = useAccount();
  const today = useToday();
  const date = dateIn(startedAt, company.timeZone);
  const day = RECENT_DAYS[countCalendarDays(date, today)] ?? formatDate(date, today);
  return (
    <Text variant="detail" color="muted">
      {joinPhrases([client, day, inspectorId !== user.id && inspectorName])}
    </Text>
  );
}

/** What is left to do: items during the walk, and corrective actions after it. */
function describeProgress(inspection) {
  const { answeredCount, itemCount, actionCount, openActionCount, overdueActionCount } = inspection;
  if (!isFinished(inspection)) return `${answeredCount} of ${itemCount} answered`;
  if (openActionCount > overdueActionCount) return counted(openActionCount, 'open action');
  return actionCount > 0 && openActionCount === 0 ? 'All actions closed' : null;
}

export const InspectionCard = memo(function InspectionCard({ inspection, onMenu }) {
  const navigation = useNavigation();
  const { id, siteName, status, criticalCount, overdueActionCount } = inspection;
  const progress = describeProgress(inspection);

  return (
    <View>
      <Card onPress={() => navigation.navigate(ROUTES.inspection, { inspectionId: id })}>
        <Row gap="md">
          <Stack grow gap="none">
            <Text variant="subheading">{siteName}</Text>
            <Byline inspection={inspection} />
          </Stack>
          <Text variant="figure" color={inspection.score === null ? 'muted' : 'text'}>
            {formatScore(inspection.score)}
          </Text>
        </Row>
        {status === 'in_progress' && (
          <ProgressBar
            label="Answered"
            value={inspection.answeredCount}
            max={inspection.itemCount}
          />
        )}
        <Row wrap style={styles.badges}>
          <Badge {...INSPECTION_STATUSES[status]} />
          {criticalCount > 0 && <Badge tone="danger" label={`${criticalCount} critical`} />}
          {overdueActionCount > 0 && (
            <Badge tone="danger" label={`${overdueActionCount} overdue`} />
          )}
          {progress && (
            <Text variant="detail" color="muted">
              {progress}
            </Text>
          )}
          <SyncMark compact record={inspection} />
        </Row>
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${siteName}`}
        size={22}
        onPress={() => onMenu(inspection)}
        style={styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  badges: { marginRight: TARGET.min - SPACE.lg },
  menu: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
});
