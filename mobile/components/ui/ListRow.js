import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { RADIUS, SPACE, TARGET } from '../../styles/scales.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function ListRow({ title, subtitle, icon, color, right, chevron = true, style, ...props }) {
  const isPressable = Boolean(props.onPress ?? props.href);
  const Surface = isPressable ? Touchable : View;
  return (
    <Surface {...props} style={[styles.row, style]}>
      {icon && <Icon name={icon} color={color ?? 'primary'} />}
      <View style={layout.fill}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {right}
      {isPressable && chevron && <Icon name="chevron-forward" size={18} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.answer,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
