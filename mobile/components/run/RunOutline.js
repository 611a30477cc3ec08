import { Button } from '../ui/Button.js';
import { FilterChips } from './FilterChips.js';
import { SectionList } from './SectionList.js';

/** The ways around an inspection: the side pane of a tablet, and a sheet on a phone. */
export function RunOutline({ view, scroll, onOpenDetails, onChosen }) {
  const choosing = (action) => (choice) => {
    onChosen?.();
    action(choice);
  };

  return (
    <>
      <FilterChips value={view.filter} onChoose={choosing(view.chooseFilter)} />
      <SectionList current={scroll.section} onChoose={choosing(scroll.jumpTo)} />
      <Button
        variant="secondary"
        icon="information-circle-outline"
        title="Inspection details"
        onPress={choosing(onOpenDetails)}
      />
    </>
  );
}
