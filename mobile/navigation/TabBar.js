import { View } from 'react-native';
import { themedStyles } from '../styles/theme.js';
import { TabButton } from './TabButton.js';

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const current = state.routes[state.index].name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          selected={tab.name === current}
          onPress={() => navigation.navigate(tab.name, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
