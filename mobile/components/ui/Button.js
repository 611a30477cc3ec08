import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { themedStyles, useTheme } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const INK = {
  primary: 'onTone',
  destructive: 'onTone',
  secondary: 'primary',
  danger: 'danger',
  link: 'primary',
};

/**
 * @param {object} props
 * @param {keyof typeof INK} [props.variant]
 * @param {boolean | number} [props.grow] Its share of the spare width in a row.
 */
export function Button({
  title,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  grow = 0,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useTheme();
  const ink = INK[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], { flexGrow: Number(grow) }, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !loading && <Icon name={icon} color={ink} size={isLink ? 18 : 22} />}
      <Text variant={isLink ? 'label' : 'strong'} color={ink} center>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => {
  const outlined = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line };
  return {
    button: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: TARGET.button,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.xs,
      borderRadius: RADIUS.control,
    },
    primary: { backgroundColor: colors.primary },
    destructive: { backgroundColor: colors.danger },
    secondary: outlined,
    danger: outlined,
    link: {
      minHeight: TARGET.min,
      minWidth: TARGET.min,
      marginHorizontal: -SPACE.sm,
      paddingHorizontal: SPACE.sm,
      gap: SPACE.xs,
    },
  };
});
