import { Icon } from '../components/ui/Icon.js';
import { Text } from '../components/ui/Text.js';
import { Touchable } from '../components/ui/Touchable.js';
import { RADIUS, SPACE, TARGET } from '../styles/scales.js';
import { themedStyles } from '../styles/theme.js';

export function TabButton({ tab, selected, inSideBar, onPress }) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={inSideBar ? [styles.beside, selected && styles.tinted] : styles.beneath}
    >
      <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
      <Text
        variant={inSideBar ? 'body' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={selected && styles.bold}
      >
        {tab.title}
      </Text>
      {tab.Badge && <tab.Badge style={inSideBar ? styles.badgeAtEnd : styles.badgeOnIcon} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  beneath: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.field,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  badgeOnIcon: { position: 'absolute', top: SPACE.xs, left: '50%', marginLeft: 6 },
  badgeAtEnd: { marginLeft: 'auto' },
  tinted: { backgroundColor: colors.primaryTint },
  bold: { fontWeight: '600' },
}));
