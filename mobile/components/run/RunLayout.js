import { memo } from 'react';
import { useRun, useRunSelector } from '../../hooks/useRun.js';
import { useIsNarrow, useIsWide } from '../../styles/layout.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Screen } from '../ui/Screen.js';
import { RunButtons } from './RunButtons.js';
import { RunPanes } from './RunPanes.js';
import { Score } from './Score.js';

function Counts() {
  const suffix = useIsNarrow() ? '' : ' answered';
  return useRunSelector(
    ({ summary: { answeredCount, itemCount, criticalCount } }) =>
      `${answeredCount} of ${itemCount}${suffix} · ${criticalCount} critical`,
  );
}

function Progress() {
  const { items } = useRun();
  const answeredCount = useRunSelector(({ summary }) => summary.answeredCount);
  return <ProgressBar label="Items answered" value={answeredCount} max={items.length} />;
}

/** Each part subscribes to the values that it shows, so an answer does not re-render the layout. */
export const RunLayout = memo(function RunLayout() {
  const siteName = useRunSelector(({ content }) => content.inspection.siteName);
  const isWide = useIsWide();

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={siteName}
      subtitle={<Counts />}
      right={<Score />}
      below={<Progress />}
      footer={!isWide && <RunButtons />}
    >
      <RunPanes footer={isWide && <RunButtons />} />
    </Screen>
  );
});
