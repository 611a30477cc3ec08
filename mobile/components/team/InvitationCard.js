import { useAccount } from '../../hooks/useAccount.js';
import { useFromClock } from '../../hooks/useClock.js';
import { useDescribeMoment } from '../../hooks/useDescribeMoment.js';
import { useResendInvitation, useRevokeInvitation } from '../../hooks/useTeam.js';
import { confirm } from '../../services/confirm.js';
import { showErrorToast, showToast } from '../../services/toast.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { describeAccess } from './describeAccess.js';

export function InvitationCard({ invitation }) {
  const { email, expiresAt, failureReason } = invitation;
  const { groups } = useAccount();
  const describeMoment = useDescribeMoment();
  const hasExpired = useFromClock((now) => now >= new Date(expiresAt));
  const resending = useResendInvitation();
  const revoking = useRevokeInvitation();

  const run = (mutation, outcome) =>
    mutation.mutateAsync(invitation).then(() => showToast(outcome), showErrorToast);

  async function revoke() {
    const isConfirmed = await confirm({
      title: 'Revoke this invitation?',
      message: `The link sent to ${email} will stop working.`,
      confirmTitle: 'Revoke invitation',
      destructive: true,
    });
    if (isConfirmed) await run(revoking, 'Invitation revoked');
  }

  return (
    <Card role="group" aria-label={`Invitation to ${email}`}>
      <Stack gap="xs">
        <Text variant="strong">{email}</Text>
        <Text variant="detail" color="muted">
          {describeAccess(invitation, groups)}
        </Text>
        <Row>
          {hasExpired ? (
            <Badge label="Expired" tone="warning" />
          ) : (
            <Badge label={`Expires ${describeMoment(expiresAt)}`} />
          )}
        </Row>
      </Stack>
      {failureReason && <Notice tone="danger" title="Not sent" message={failureReason} />}
      <Row>
        <Button
          grow
          variant="danger"
          title="Revoke"
          loading={revoking.isPending}
          onPress={revoke}
        />
        <Button
          grow
          variant="secondary"
          title="Resend"
          loading={resending.isPending}
          onPress={() => run(resending, 'Invitation sent again')}
        />
      </Row>
    </Card>
  );
}
