import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useChecklistScroll } from '../../hooks/useChecklistScroll.js';
import { useChecklistView } from '../../hooks/useChecklistView.js';
import { useRun } from '../../hooks/useRun.js';
import { layout, useIsWide } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Footer } from '../ui/Footer.js';
import { SearchField } from '../ui/SearchField.js';
import { ChecklistList } from './ChecklistList.js';
import { RunNotices } from './RunNotices.js';
import { RunOutline } from './RunOutline.js';
import { RunToolbar } from './RunToolbar.js';
import { SectionHeading } from './SectionHeading.js';

/** The checklist, with its outline in a second pane where there is room for one. */
export function RunPanes({ footer }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const navigation = useNavigation();
  const run = useRun();
  const listRef = useRef(null);
  const view = useChecklistView(run);
  const scroll = useChecklistScroll(listRef, view, run.initialItemId);
  const onOpenDetails = () =>
    navigation.navigate(ROUTES.inspectionDetails, { inspectionId: run.inspectionId });
  const outline = { view, scroll, onOpenDetails };

  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.side}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.padded}>
            <SearchField
              label="Search questions and standards"
              value={view.search}
              onChangeText={view.setSearch}
            />
            <RunOutline {...outline} />
          </ScrollView>
        </View>
      )}
      <View style={layout.fill}>
        <View style={[layout.fill, layout.readable]}>
          <View style={styles.bar}>
            <RunNotices />
            {!isWide && <RunToolbar {...outline} />}
            {isWide && scroll.section && <SectionHeading section={scroll.section} />}
          </View>
          <View style={layout.fill}>
            <ChecklistList
              ref={listRef}
              rows={view.rows}
              initialIndex={scroll.initialIndex}
              onTopRow={scroll.setTopIndex}
            />
            {view.rows.length === 0 && (
              <ScrollView keyboardShouldPersistTaps="handled" style={StyleSheet.absoluteFill}>
                <EmptyState
                  icon="search"
                  title={view.search ? 'No items match' : `No ${view.filter} items`}
                  action={{ title: 'Show all items', variant: 'secondary', onPress: view.showAll }}
                />
              </ScrollView>
            )}
          </View>
        </View>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: {
    width: 340,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.card,
  },
  bar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
}));
