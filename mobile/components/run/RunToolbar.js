import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { layout } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { Sheet } from '../modal/Sheet.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';
import { SearchField } from '../ui/SearchField.js';
import { Stack } from '../ui/Stack.js';
import { FilterChips } from './FilterChips.js';
import { RunOutline } from './RunOutline.js';
import { SectionHeading } from './SectionHeading.js';

/** Above the list on a phone: the section in view, the jump to another, search and filters. */
export function RunToolbar(outline) {
  const { view, scroll } = outline;
  const sheet = useDisclosure();
  const finder = useDisclosure();
  const isFinding = finder.visible || view.isNarrowed;

  function stopFinding() {
    finder.close();
    view.showAll();
  }

  return (
    <>
      {isFinding && (
        <Stack gap="xs" style={styles.finder}>
          <Row gap="xs">
            <View style={layout.fill}>
              <SearchField
                label="Search questions and standards"
                placeholder="Search items"
                value={view.search}
                onChangeText={view.setSearch}
                autoFocus={finder.visible}
              />
            </View>
            <IconButton
              icon="close"
              label="Close search"
              onPress={stopFinding}
              style={styles.end}
            />
          </Row>
          <FilterChips value={view.filter} onChoose={view.chooseFilter} />
        </Stack>
      )}
      {scroll.section && (
        <Row gap="xs">
          <View style={layout.fill}>
            <SectionHeading section={scroll.section} onPress={sheet.open} />
          </View>
          {!isFinding && (
            <IconButton
              icon="search"
              label="Search and filter"
              onPress={finder.open}
              style={styles.end}
            />
          )}
        </Row>
      )}
      {sheet.visible && (
        <Sheet visible title="Sections" onClose={sheet.close}>
          <RunOutline {...outline} onChosen={sheet.close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finder: { paddingTop: SPACE.sm },
  end: { marginRight: -SPACE.md },
});
