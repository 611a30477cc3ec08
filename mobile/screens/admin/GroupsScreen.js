import { GROUP_KINDS } from '@toeboard/core/accounts/schemas.js';
import { shortened } from '@toeboard/core/words.js';
import { groupBy } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { GroupSheet } from '../../components/team/GroupSheet.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { SectionTitle } from '../../components/ui/SectionTitle.js';
import { Text } from '../../components/ui/Text.js';
import { useAccount } from '../../hooks/useAccount.js';

const NEW_GROUP = { name: '', kind: 'user' };
const ICONS = { user: 'people-outline', company: 'business-outline' };
const NAMES_LENGTH = 120;

function nameInspectors(group, people) {
  const names = people
    .filter(
      ({ active, role, groupIds }) => active && role === 'inspector' && groupIds.includes(group.id),
    )
    .map(({ name }) => name);
  return shortened(names.join(', '), NAMES_LENGTH) || 'No inspectors yet';
}

export function GroupsScreen() {
  const { groups, people } = useAccount();
  const [edited, setEdited] = useState(null);
  const byKind = groupBy(groups, ({ kind }) => kind);
  const kinds = Object.keys(GROUP_KINDS).filter((kind) => byKind[kind]);

  return (
    <Screen
      title="Groups"
      footer={<Button grow icon="add" title="New group" onPress={() => setEdited(NEW_GROUP)} />}
    >
      {kinds.map((kind) => (
        <Fragment key={kind}>
          <SectionTitle>{`${GROUP_KINDS[kind]}s`}</SectionTitle>
          <Card flush>
            {byKind[kind].map((group) => (
              <ListRow
                key={group.id}
                icon={ICONS[kind]}
                title={group.name}
                subtitle={nameInspectors(group, people)}
                onPress={() => setEdited(group)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <Text variant="detail" color="muted">
        Each inspection belongs to one group, and only its inspectors and the admins see it. Add
        people to a group under Team.
      </Text>
      {edited && <GroupSheet group={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
