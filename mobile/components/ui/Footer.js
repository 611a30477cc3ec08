import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';

/** The main buttons, in reach of the thumb. A `bare` one stands on the page, above the tabs. */
export function Footer({ bare, children }) {
  const styles = useStyles();
  return (
    <View style={!bare && styles.bar}>
      <View style={[layout.readable, styles.buttons]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  buttons: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
}));
