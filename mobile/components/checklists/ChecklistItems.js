import { matchesSearch } from '../../utils/matchesSearch.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ExternalLink } from '../ui/ExternalLink.js';
import { List } from '../ui/List.js';
import { Row } from '../ui/Row.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { Stack } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

function Item({ item, startsSection }) {
  return (
    <Stack>
      {startsSection && <SectionTitle>{item.section}</SectionTitle>}
      <Card>
        <Text variant="question">{item.question}</Text>
        <Row wrap spread>
          <ExternalLink url={item.standardUrl} label={item.standardCode} />
          <Badge label={`Weight ${item.weight}`} />
        </Row>
        {Boolean(item.recommendation) && (
          <Text variant="detail" color="muted">
            If deficient: {item.recommendation}
          </Text>
        )}
      </Card>
    </Stack>
  );
}

/** The items that match `search`, to read, under their sections. */
export function ChecklistItems({ items, search, header }) {
  const found = items.filter(({ section, question, standardCode, recommendation }) =>
    matchesSearch(search, section, question, standardCode, recommendation),
  );
  return (
    <List
      data={found}
      renderItem={({ item, index }) => (
        <Item item={item} startsSection={item.section !== found[index - 1]?.section} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No items match"
          message="Try another word or a citation."
        />
      }
    />
  );
}
