import { StyleSheet } from 'react-native';
import { layout, useIsWide } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { ConfirmHost } from './ConfirmHost.js';
import { Overlay } from './Overlay.js';
import { SheetFailure } from './SheetFailure.js';
import { SheetScrollView } from './SheetScrollView.js';

/** A short task at the foot of a phone, or in the middle of a wide screen. */
export function Sheet({ visible, title, onClose, footer, scroll = true, children, ...overlay }) {
  const isWide = useIsWide();
  if (!visible) return null;

  const body = <Stack style={[styles.body, footer && styles.bodyAboveFooter]}>{children}</Stack>;
  return (
    <Overlay {...overlay} label={title} centered={isWide} onClose={onClose}>
      <Row style={styles.header}>
        <Text variant="heading" numberOfLines={3} style={[layout.fill, styles.title]}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" size={26} onPress={onClose} />
      </Row>
      {scroll ? <SheetScrollView hasFooter={Boolean(footer)}>{body}</SheetScrollView> : body}
      <SheetFailure style={[styles.footer, footer && styles.failureAboveFooter]} />
      {footer && <Stack style={styles.footer}>{footer}</Stack>}
      <ConfirmHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.lg, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  body: { flexShrink: 1, padding: SPACE.lg, paddingTop: SPACE.sm },
  bodyAboveFooter: { paddingBottom: SPACE.sm },
  failureAboveFooter: { paddingBottom: 0 },
  footer: { padding: SPACE.lg, paddingTop: SPACE.md },
});
