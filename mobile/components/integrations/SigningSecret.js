import { useDisclosure } from '../../hooks/useDisclosure.js';
import { copyText } from '../../services/clipboard.js';
import { showErrorToast, showToast } from '../../services/toast.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { ValueRow } from '../ui/ValueRow.js';

export function SigningSecret({ secret }) {
  const { visible, open, close } = useDisclosure();
  const copy = () => copyText(secret).then(() => showToast('Secret copied'), showErrorToast);
  return (
    <>
      <ValueRow
        label="Signing secret"
        value={
          <Row gap="xl">
            <Button
              variant="link"
              title={visible ? 'Hide' : 'Show'}
              onPress={visible ? close : open}
            />
            <Button variant="link" title="Copy" onPress={copy} />
          </Row>
        }
      />
      {visible && (
        <Card inset>
          <Text selectable variant="detail">
            {secret}
          </Text>
        </Card>
      )}
    </>
  );
}
