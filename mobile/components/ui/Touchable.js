import { Platform, Pressable, StyleSheet } from 'react-native';

// A browser presses buttons with the space bar by itself, but leaves these roles to the page.
const SPACE_BAR_ROLES = Platform.select({ web: ['checkbox', 'radio', 'tab'], default: [] });

/** The base of everything that is tapped: it shows the press, and dims when disabled. */
export function Touchable({ role = 'button', disabled, onPress, style, ...props }) {
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      {...(SPACE_BAR_ROLES.includes(role) && { onKeyDown: pressOnSpace })}
      {...props}
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
