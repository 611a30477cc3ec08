import { counted } from '@toeboard/core/words.js';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { InvitationCard } from '../../components/team/InvitationCard.js';
import { InviteSheet } from '../../components/team/InviteSheet.js';
import { MemberList } from '../../components/team/MemberList.js';
import { MemberSheet } from '../../components/team/MemberSheet.js';
import { Button } from '../../components/ui/Button.js';
import { RetryNotice } from '../../components/ui/RetryNotice.js';
import { Screen } from '../../components/ui/Screen.js';
import { SectionTitle } from '../../components/ui/SectionTitle.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useInvitations } from '../../hooks/useTeam.js';

export function TeamScreen() {
  const [active, deactivated] = partition(useAccount().people, (person) => person.active);
  const { data: invitations = [], error, refetch } = useInvitations();
  const inviting = useDisclosure();
  const [member, setMember] = useState(null);

  return (
    <Screen
      title="Team"
      subtitle={counted(active.length, 'member')}
      footer={
        <Button grow icon="person-add-outline" title="Invite someone" onPress={inviting.open} />
      }
    >
      <MemberList title="Members" members={active} onChoose={setMember} />
      <RetryNotice title="Invitations could not be loaded" error={error} onRetry={refetch} />
      {invitations.length > 0 && <SectionTitle>Invited</SectionTitle>}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <MemberList title="Deactivated" members={deactivated} onChoose={setMember} />
      {inviting.visible && <InviteSheet onClose={inviting.close} />}
      {member && <MemberSheet member={member} onClose={() => setMember(null)} />}
    </Screen>
  );
}
