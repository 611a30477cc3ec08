import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { factsOf } from '../../utils/describeRecord.js';
import { Thumbnail } from '../photo/Thumbnail.js';
import { SignaturePad } from '../signoff/SignaturePad.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

function Facts({ record, rival }) {
  const { people } = useAccount();
  const rivalFacts = rival && !rival.deleted ? factsOf(rival, people) : {};
  const isWorthShowing = ([label, value]) => (value || null) !== (rivalFacts[label] || null);

  return (
    <>
      {Boolean(record.sha256) && <Thumbnail photo={{ marks: '', ...record }} />}
      {record.type === 'signature' && <SignaturePad label="Signature" path={record.svgPath} />}
      {Object.entries(factsOf(record, people))
        .filter(isWorthShowing)
        .map(([label, value]) => (
          <View key={label}>
            <Text variant="label">{label}</Text>
            <Text selectable color={value ? 'text' : 'muted'}>
              {value || 'None'}
            </Text>
          </View>
        ))}
    </>
  );
}

/** One version of a record, in words. Beside a `rival` version it shows only what differs. */
export function RecordVersion({ title, subtitle, record, rival }) {
  return (
    <Card inset role="group" aria-label={title}>
      <View>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {record.deleted ? (
        <Row>
          <Badge tone="danger" icon="trash-outline" label="Deleted" />
        </Row>
      ) : (
        <Facts record={record} rival={rival} />
      )}
    </Card>
  );
}
