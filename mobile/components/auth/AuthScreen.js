import { StyleSheet } from 'react-native';
import { usePageTitle } from '../../hooks/usePageTitle.js';
import { SPACE } from '../../styles/scales.js';
import { Card } from '../ui/Card.js';
import { Mark } from '../ui/Mark.js';
import { Page } from '../ui/Page.js';
import { Row } from '../ui/Row.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** The frame of the screens that come before sign-in. `aside` offers another way in. */
export function AuthScreen({ title, intro, aside, children }) {
  usePageTitle(title);
  return (
    <Page>
      <ScrollBody>
        <Stack gap="lg" style={styles.column}>
          <Row gap="md" style={styles.brand}>
            <Mark size={56} />
            <Stack grow gap="none">
              <Text variant="figure">Toeboard</Text>
              <Text variant="detail" color="muted">
                From site walk to verified fix
              </Text>
            </Stack>
          </Row>
          <Card style={styles.card}>
            <Stack gap="xs">
              <Text variant="heading" aria-level={1}>
                {title}
              </Text>
              {intro && (
                <Text variant="detail" color="muted">
                  {intro}
                </Text>
              )}
            </Stack>
            {children}
          </Card>
          <Row wrap gap="xs" style={styles.aside}>
            {aside}
          </Row>
        </Stack>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', marginVertical: 'auto' },
  brand: { paddingVertical: SPACE.sm },
  card: { gap: SPACE.lg },
  aside: { justifyContent: 'center' },
});
