import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout.js';

export function ScrollBody({ wide, onRefresh, refreshing = false, ...props }) {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, layout.padded, !wide && layout.readable]}
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
