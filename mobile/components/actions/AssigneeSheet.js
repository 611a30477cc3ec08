import { canSeeGroup } from '@toeboard/core/inspections/access.js';
import { sortBy } from 'es-toolkit';
import { useAccount } from '../../hooks/useAccount.js';
import { ChoiceSheet } from '../modal/ChoiceSheet.js';
import { Text } from '../ui/Text.js';

/** Offers those who can see all of `groupIds`: the suggested first, then the user, then the rest. */
export function AssigneeSheet({ groupIds, assigneeId, suggestedIds = [], onSave, onClose }) {
  const { user, people } = useAccount();
  const isSuggested = ({ id }) => suggestedIds.includes(id);
  const active = people.filter((person) => person.active);
  const able = active.filter((person) => groupIds.every((id) => canSeeGroup(person, id)));
  const options = sortBy(able, [
    (one) => !isSuggested(one),
    ({ id }) => id !== user.id,
    'name',
  ]).map((person) => ({
    value: person.id,
    label: person.name,
    subtitle: isSuggested(person) ? 'Has had actions at this site' : person.email,
  }));

  return (
    <ChoiceSheet
      visible
      title="Assignee"
      options={[...options, { value: null, label: 'Unassigned' }]}
      value={assigneeId}
      onChange={(chosen) => onSave({ assigneeId: chosen })}
      onClose={onClose}
    >
      {able.length < active.length && (
        <Text variant="detail" color="muted">
          Only people who can see the inspection are listed. An admin can add others to its group.
        </Text>
      )}
    </ChoiceSheet>
  );
}
