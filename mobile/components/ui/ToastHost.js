import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { TONE_ICONS } from '../../constants/toneIcons.js';
import { toastInsets } from '../../services/toast.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const FOOTER_HEIGHT = TARGET.button + 2 * SPACE.md;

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
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const navigationInsets = useStore(toastInsets);
  const position = {
    left: safeArea.left + navigationInsets.left,
    right: safeArea.right,
    bottom: safeArea.bottom + navigationInsets.bottom + FOOTER_HEIGHT,
  };
  return (
    <View style={[styles.host, position]}>
      <Toast
        config={KINDS}
        type="bar"
        position="bottom"
        swipeable={false}
        bottomOffset={SPACE.sm}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Taps go through to the screen, so that a toast never holds up the work.
  host: {
    pointerEvents: 'box-none',
    position: 'absolute',
    top: 0,
    marginHorizontal: SPACE.lg,
  },
  bar: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    width: '100%',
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
