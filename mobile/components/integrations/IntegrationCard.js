import { INTEGRATION_STATUSES, PROVIDERS } from '@toeboard/core/integrations/schemas.js';
import { compact } from 'es-toolkit';
import { useAccount } from '../../hooks/useAccount.js';
import { useDisconnect, useTestConnection } from '../../hooks/useIntegrations.js';
import { confirm } from '../../services/confirm.js';
import { showErrorToast, showToast } from '../../services/toast.js';
import { layout } from '../../styles/layout.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { ValueRow } from '../ui/ValueRow.js';
import { SigningSecret } from './SigningSecret.js';
import { announceTest } from './announceTest.js';
import { describeCoverage } from './coverage.js';

const countReports = ({ sentCount, waitingCount }) =>
  compact([sentCount && `${sentCount} sent`, waitingCount && `${waitingCount} waiting`]).join(', ');

export function IntegrationCard({ integration }) {
  const { projectRef, provider, address, secret, status, reason } = integration;
  const { groups } = useAccount();
  const testing = useTestConnection();
  const disconnecting = useDisconnect();

  const sendTest = () => testing.mutateAsync(integration).then(announceTest, showErrorToast);

  async function disconnect() {
    const isConfirmed = await confirm({
      title: `Disconnect ${projectRef}?`,
      message: 'It gets no more reports, and the download links that it was sent stop working.',
      confirmTitle: 'Disconnect project',
      destructive: true,
    });
    if (!isConfirmed) return;
    await disconnecting
      .mutateAsync(integration)
      .then(() => showToast('Project disconnected'), showErrorToast);
  }

  return (
    <Card role="group" aria-label={projectRef}>
      <Row top>
        <Text variant="subheading" role="heading" aria-level={2} style={layout.fill}>
          {projectRef}
        </Text>
        <Badge {...INTEGRATION_STATUSES[status]} />
      </Row>
      <Text selectable variant="detail" color="muted">
        {address}
      </Text>
      {status === 'error' && (
        <Notice
          tone="danger"
          title={reason}
          message="Once that is fixed, send a test. Any waiting reports will follow."
        />
      )}
      <ValueRow label="Sent by" value={PROVIDERS[provider]} />
      <ValueRow {...describeCoverage(integration, groups)} />
      <ValueRow label="Reports" value={countReports(integration) || 'None yet'} />
      {secret && <SigningSecret secret={secret} />}
      <Row>
        <Button
          grow
          variant="danger"
          title="Disconnect"
          loading={disconnecting.isPending}
          onPress={disconnect}
        />
        <Button
          grow
          variant="secondary"
          title="Send a test"
          loading={testing.isPending}
          onPress={sendTest}
        />
      </Row>
    </Card>
  );
}
