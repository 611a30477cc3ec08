import { ScrollView, StyleSheet } from 'react-native';
import { layout, useIsWide } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { ConfirmHost } from './ConfirmHost.js';
import { Overlay } from './Overlay.js';
import { SheetFailure } from './SheetFailure.js';

/** A short task at the foot of a phone, or in the middle of a wide screen. */
export function Sheet({ visible, title, onClose, footer, scroll = true, children, ...overlay }) {
  const isWide = useIsWide();
  if (!visible) return null;

  const body = <Stack style={styles.body}>{children}</Stack>;
  return (
    <Overlay {...overlay} label={title} centered={isWide} onClose={onClose}>
      <Row style={styles.header}>
        <Text variant="heading" numberOfLines={3} style={[layout.fill, styles.title]}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" size={26} onPress={onClose} />
      </Row>
      {scroll ? <ScrollView keyboardShouldPersistTaps="handled">{body}</ScrollView> : body}
      <SheetFailure style={styles.footer} />
      {footer && <Stack style={styles.footer}>{footer}</Stack>}
      <ConfirmHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.lg, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  body: { flexShrink: 1, padding: SPACE.lg, paddingTop: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
