import { Children } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * @param {object} props
 * @param {React.ReactNode} [props.action] Stands to the right of the title.
 * @param {boolean} [props.inset] Grey, for use inside another card or a sheet.
 * @param {boolean} [props.flush] No padding, and a line between children, for rows.
 */
export function Card({ title, action, inset, flush, style, children, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      {...props}
      style={[styles.card, inset ? styles.inset : styles.raised, !flush && styles.padded, style]}
    >
      {Boolean(title) && (
        <Row spread style={flush && styles.flushTitle}>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
      )}
      {flush
        ? Children.toArray(children).map((child, index) => (
            <View key={child.key} style={index > 0 && styles.divided}>
              {child}
            </View>
          ))
        : children}
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.card },
  raised: { backgroundColor: colors.card, boxShadow: `0 1px 2px ${colors.shadow}` },
  inset: { backgroundColor: colors.page },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  flushTitle: { padding: SPACE.lg, paddingBottom: SPACE.xs },
  // A full-size target that does not make the title's line any taller.
  action: { marginVertical: -SPACE.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
