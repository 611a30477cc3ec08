import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/scales.js';
import { List } from '../ui/List.js';
import { ChecklistRow } from './ChecklistRow.js';

const IN_VIEW = { itemVisiblePercentThreshold: 20, minimumViewTime: 0 };

const kindOf = (row) => row.kind;
const renderRow = ({ item }) => <ChecklistRow row={item} />;

/** `onTopRow` is told the index of the first row in view. */
export const ChecklistList = memo(function ChecklistList({ ref, rows, initialIndex, onTopRow }) {
  const reportTopRow = useCallback(
    ({ viewableItems: [top] }) => top && onTopRow(top.index),
    [onTopRow],
  );

  return (
    <List
      ref={ref}
      data={rows}
      renderItem={renderRow}
      getItemType={kindOf}
      initialScrollIndex={initialIndex}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={reportTopRow}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
