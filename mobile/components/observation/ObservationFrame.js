import { StandingNotice } from '../run/StandingNotice.js';
import { SyncMark } from '../sync/SyncMark.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';

/** What stands around an observation, whether it is being edited or only read. */
export function ObservationFrame({ content, summary, finding, children, ...screen }) {
  const { item, observation } = finding;

  return (
    <Screen
      title="Observation"
      subtitle={item ? item.standardCode || item.section : 'General · not scored'}
      {...screen}
    >
      <StandingNotice content={content} status={summary.status} />
      {observation?.syncState === 'failed' && <SyncMark record={observation} />}
      {item && <Text variant="question">{item.question}</Text>}
      {children}
    </Screen>
  );
}
