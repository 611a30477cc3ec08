import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { DownloadButton } from './DownloadButton.js';

const COLUMN_HELP = {
  section: 'Left empty, it repeats the one above.',
  question: 'Word it so that yes means compliant.',
  standardCode: 'The citation. May be empty.',
  standardUrl: 'An https link. May be empty.',
  weight: 'From 1 (paperwork) to 5 (can kill).',
  recommendation: 'What to do if deficient. Optional.',
};

export function FileGuide() {
  return (
    <Card title="The file's columns">
      {Object.entries(COLUMN_HELP).map(([column, help]) => (
        <Text key={column} variant="detail" color="muted">
          <Text variant="label">{column}:</Text> {help}
        </Text>
      ))}
      <DownloadButton title="Download template" />
    </Card>
  );
}
