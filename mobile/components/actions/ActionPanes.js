import { View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { layout, useIsWide } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Footer } from '../ui/Footer.js';
import { QueryState } from '../ui/QueryState.js';
import { Row } from '../ui/Row.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Text } from '../ui/Text.js';
import { ActionButtons } from './ActionButtons.js';
import { ActionDetail, formatActionSubtitle } from './ActionDetail.js';
import { ActionMenu } from './ActionMenu.js';

export const LIST_PANE_WIDTH = 400;

function DetailPane({ actionId, onGone }) {
  const styles = useStyles();
  return (
    <QueryState query={useAction(actionId)}>
      {(found) => (
        <>
          <ScrollBody>
            <Row top>
              <View style={layout.fill}>
                <Text variant="heading" aria-level={2}>
                  {found.action.title}
                </Text>
                <Text variant="detail" color="muted">
                  {formatActionSubtitle(found)}
                </Text>
              </View>
              <View style={styles.menu}>
                <ActionMenu {...found} onDeleted={onGone} />
              </View>
            </Row>
            <ActionDetail {...found} />
          </ScrollBody>
          <Footer>
            <ActionButtons action={found.action} />
          </Footer>
        </>
      )}
    </QueryState>
  );
}

/** The list alone on a phone; on a wide screen, with the chosen action beside it. */
export function ActionPanes({ isEmpty, shownId, onGone, children }) {
  const styles = useStyles();
  const hasDetailPane = useIsWide() && (Boolean(shownId) || !isEmpty);

  return (
    <View style={styles.panes}>
      <View style={hasDetailPane ? styles.list : layout.fill}>{children}</View>
      {hasDetailPane && (
        <View role="region" aria-label="Action detail" style={layout.fill}>
          {shownId ? (
            <DetailPane key={shownId} actionId={shownId} onGone={onGone} />
          ) : (
            <EmptyState
              icon="construct-outline"
              title="Choose an action"
              message="Its photos, people and history show here."
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.line },
  menu: { marginRight: -SPACE.sm },
}));
