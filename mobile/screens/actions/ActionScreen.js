import { ActionButtons } from '../../components/actions/ActionButtons.js';
import { ActionDetail, formatActionSubtitle } from '../../components/actions/ActionDetail.js';
import { ActionMenu } from '../../components/actions/ActionMenu.js';
import { WithAction } from '../../components/actions/WithAction.js';
import { Screen } from '../../components/ui/Screen.js';
import { Text } from '../../components/ui/Text.js';
import { ROUTES } from '../../constants/routes.js';
import { goBack } from '../../utils/goBack.js';
import { openTab } from '../../utils/openTab.js';

// What the header's two lines hold on a small phone. A longer title stands in the body, whole.
const LONGEST_HEADING = 44;

export function ActionScreen({ route, navigation }) {
  const { actionId } = route.params;
  // From a link in a mail, Back leads to the list.
  const leave = () => (route.path ? openTab(navigation, ROUTES.actions) : goBack(navigation));

  return (
    <WithAction id={actionId} title="Corrective action">
      {(found) => {
        const { title } = found.action;
        const isLong = title.length > LONGEST_HEADING;
        return (
          <Screen
            key={actionId}
            title={isLong ? 'Corrective action' : title}
            subtitle={formatActionSubtitle(found)}
            onBack={leave}
            right={<ActionMenu {...found} onDeleted={leave} />}
            footer={<ActionButtons action={found.action} />}
          >
            {isLong && <Text variant="subheading">{title}</Text>}
            <ActionDetail {...found} />
          </Screen>
        );
      }}
    </WithAction>
  );
}
