import { useAccount } from '../../hooks/useAccount.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { describeAccess } from './describeAccess.js';

export function MemberList({ title, members, onChoose }) {
  const { user, groups } = useAccount();
  if (members.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card flush>
        {members.map((member) => (
          <ListRow
            key={member.id}
            icon={member.role === 'admin' ? 'shield-checkmark-outline' : 'person-outline'}
            color={member.active ? undefined : 'muted'}
            title={member.id === user.id ? `${member.name} (you)` : member.name}
            subtitle={`${member.email}\n${describeAccess(member, groups)}`}
            onPress={() => onChoose(member)}
          />
        ))}
      </Card>
    </>
  );
}
