import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TONE_ICONS } from '../../constants/toneIcons.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ABOVE_TABS_AND_FOOTER = 140;

function ToastBar({ message, tone, action, onHide }) {
  const styles = useStyles();
  function act() {
    onHide();
    action.onPress();
  }
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.bar, tone === 'danger' && styles.danger]}
    >
      <Row grow style={styles.message}>
        <Icon name={TONE_ICONS[tone]} size={20} color="card" />
        <Text variant="label" color="card">
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="strong" color="primaryTint">
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const KINDS = {
  bar: ({ isVisible, props, hide }) => isVisible && <ToastBar {...props} onHide={hide} />,
};

/** Draws what `showToast` asks for. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={KINDS}
      type="bar"
      position="bottom"
      swipeable={false}
      bottomOffset={bottom + ABOVE_TABS_AND_FOOTER}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  // Taps go through to the screen, so that a toast never holds up the work.
  bar: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    width: '92%',
    maxWidth: 480,
    minHeight: TARGET.button,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  danger: { backgroundColor: colors.danger },
  message: { pointerEvents: 'none', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
