import { IntegrationCard } from '../../components/integrations/IntegrationCard.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useIntegrations } from '../../hooks/useIntegrations.js';

export function IntegrationsScreen({ navigation }) {
  const query = useIntegrations();
  const connect = () => navigation.navigate(ROUTES.newIntegration);
  return (
    <Screen
      title="Integrations"
      footer={<Button grow icon="add" title="Connect a project" onPress={connect} />}
    >
      <QueryState
        query={query}
        isEmpty={(integrations) => integrations.length === 0}
        empty={
          <EmptyState
            icon="git-network-outline"
            title="No projects connected"
            message="Send each submitted report of a site or group to your project platform, by the project’s email address or a webhook."
          />
        }
      >
        {(integrations) =>
          integrations.map((integration) => (
            <IntegrationCard key={integration.id} integration={integration} />
          ))
        }
      </QueryState>
    </Screen>
  );
}
