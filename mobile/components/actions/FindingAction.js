import { useNavigation } from '@react-navigation/native';
import { dueBadgeOf } from '@toeboard/core/actions/dueDates.js';
import {
  isClosed,
  isReadyToVerify,
  needsFixing,
  statusBadgeOf,
} from '@toeboard/core/actions/status.js';
import { identity, lowerFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { useSiteActions } from '../../hooks/useActions.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useFollowFinding } from '../../hooks/useFollowFinding.js';
import { SPACE } from '../../styles/scales.js';
import { ownerNameOf, partiesOf, partyNameOf } from '../../utils/actionOwners.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { PartyChips } from './PartyChips.js';

function ActionRow({ action }) {
  const navigation = useNavigation();
  const { people } = useAccount();
  const calendar = useCalendar();
  const { label } = isReadyToVerify(action) ? statusBadgeOf(action) : dueBadgeOf(action, calendar);
  return (
    <ListRow
      icon="construct-outline"
      title="Corrective action"
      subtitle={
        isClosed(action)
          ? action.closeNote
          : `${ownerNameOf(action, people)} · ${lowerFirst(label)}`
      }
      right={isClosed(action) && <Badge {...statusBadgeOf(action)} />}
      onPress={() => navigation.navigate(ROUTES.action, { actionId: action.id })}
    />
  );
}

function SuggestedParties({ inspection, onChoose }) {
  const parties = partiesOf(useSiteActions(inspection));
  if (parties.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <PartyChips label="Who will fix it?" parties={parties} onChoose={onChoose} />
    </View>
  );
}

/**
 * An observation's corrective action, or the two one-tap ways to give it one.
 * @param {object} props
 * @param {object} props.finding Its `observation` may be a draft that is not stored yet.
 * @param {(work: Function) => Function} [props.onceSaved] Makes `work` wait until that is stored.
 */
export function FindingAction({ inspection, finding, onceSaved = identity }) {
  const { action } = finding;
  const edits = useActionEdits();
  const isUnfixed = !action || needsFixing(action);
  useFollowFinding(finding);

  return (
    <Card flush>
      {action ? (
        <>
          <ActionRow action={action} />
          {isUnfixed && !partyNameOf(action) && (
            <SuggestedParties
              inspection={inspection}
              onChoose={(party) => edits.change([action], party)}
            />
          )}
        </>
      ) : (
        <ListRow
          icon="add-circle-outline"
          title="Add corrective action"
          subtitle="Track it until the fix is verified"
          chevron={false}
          onPress={onceSaved(() => edits.raise(finding))}
        />
      )}
      {isUnfixed && (
        <ListRow
          icon="checkmark-circle-outline"
          title="Corrected on site"
          subtitle="Record it as fixed and closed"
          chevron={false}
          onPress={onceSaved(() => edits.correctOnSite(finding))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
