import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/scales.js';

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;
// FlashList would otherwise hold the first row in place and hide new ones above it.
const SHOW_NEW_ROWS = { disabled: true };

/** A long list that draws only the rows in view, spaced like the body of a screen. */
export function List(props) {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  gap: { height: SPACE.md },
  header: { paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
});
