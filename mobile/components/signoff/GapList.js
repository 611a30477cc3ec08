import { counted } from '@toeboard/core/words.js';
import { sumBy } from 'es-toolkit';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

/** What is missing from an inspection. Each row leads to where it can be filled in. */
export function GapList({ gaps: { unrated, unanswered }, onOpenFinding, onOpenItem }) {
  const unansweredCount = sumBy(unanswered, ({ items }) => items.length);

  if (unrated.length + unansweredCount === 0) {
    return <Notice tone="success" title="Nothing is missing" />;
  }
  return (
    <>
      {unrated.length > 0 && (
        <>
          <Notice
            tone="danger"
            title={counted(unrated.length, 'finding needs a severity', 'findings need a severity')}
            message="The score depends on it. Rate each one to finish."
          />
          <Card flush>
            {unrated.map((finding) => (
              <ListRow
                key={finding.number}
                title={finding.item.question}
                subtitle={finding.item.section}
                onPress={() => onOpenFinding(finding)}
              />
            ))}
          </Card>
        </>
      )}
      {unansweredCount > 0 && (
        <>
          <Notice
            title={counted(unansweredCount, 'item is unanswered', 'items are unanswered')}
            message="You can still finish. The report shows what was left unanswered, and does not score it."
          />
          <Card flush>
            {unanswered.map(({ name, items }) => (
              <ListRow
                key={name}
                title={name}
                right={<Text variant="detail" color="muted">{`${items.length} left`}</Text>}
                onPress={() => onOpenItem(items[0])}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
