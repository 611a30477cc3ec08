import { useState } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../styles/theme.js';

/** The scrolling part of a sheet. With `hasFooter`, a divider shows when the content overflows. */
export function SheetScrollView({ hasFooter, children }) {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const showsDivider = hasFooter && contentHeight > viewportHeight;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.viewport, showsDivider && styles.divider]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  viewport: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  divider: { borderBottomColor: colors.line },
}));
