import { usePreventRemove } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useReportDocument } from '../../hooks/useReportDocument.js';
import { useReportSharing } from '../../hooks/useReportSharing.js';
import { layout } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { themedStyles } from '../../styles/theme.js';
import { ChipMenu } from '../modal/ChipMenu.js';
import { FreeLeft } from '../plan/FreeLeft.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { QueryState } from '../ui/QueryState.js';
import { Row } from '../ui/Row.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';
import { DocumentView } from './DocumentView';
import { SubmitButton } from './SubmitButton.js';
import { TemplateChips } from './TemplateChips.js';
import { FORMAT_OPTIONS } from './choices.js';

/** Where Submit will send the report, and as what. */
function Envelope({ control, onEdit }) {
  const styles = useStyles();
  const recipients = useWatch({ control, name: 'recipients' });
  const { value, onChange } = useController({ control, name: 'format' }).field;
  return (
    <View style={styles.envelope}>
      <Row gap="md" style={[layout.readable, styles.line]}>
        <Text variant="detail" numberOfLines={2} style={layout.fill}>
          {recipients.length > 0 ? `To ${recipients.join(', ')}` : 'No recipients yet'}
        </Text>
        <Button variant="link" title="Edit" aria-label="Edit recipients" onPress={onEdit} />
        <ChipMenu label="Format" options={FORMAT_OPTIONS} value={value} onChange={onChange} />
      </Row>
    </View>
  );
}

/** The rendered report. Back closes it, and leaves the sender's choices as they are. */
export function ReportPreview({ view, control, sending, canSubmit, onClose }) {
  const { inspection } = view.content;
  const query = useReportDocument(view, useWatch({ control, name: 'template' }));
  const { print, share } = useReportSharing(inspection);
  usePreventRemove(true, onClose);

  const exporting = ({ mutate, isPending }) => ({
    disabled: !query.data || isPending,
    onPress: () => mutate(query.data),
  });
  const handOver = share
    ? { title: 'Share', icon: 'share-outline' }
    : { title: 'Print', icon: 'print-outline' };

  return (
    <Screen
      wide
      scroll={false}
      title="Report Preview"
      subtitle={inspection.siteName}
      onBack={onClose}
      right={share && <IconButton icon="print-outline" label="Print" {...exporting(print)} />}
      below={
        <>
          <TemplateChips control={control} />
          {canSubmit && <FreeLeft counter="submissions" />}
        </>
      }
      footer={
        <>
          <Button
            grow
            variant="secondary"
            {...handOver}
            {...exporting(share ?? print)}
            loading={share?.isPending}
          />
          {canSubmit && <SubmitButton sending={sending} />}
        </>
      }
    >
      <View style={layout.fill}>
        <QueryState query={query}>
          {({ report, html }) => <DocumentView title={report.title} html={html} />}
        </QueryState>
      </View>
      {canSubmit && <Envelope control={control} onEdit={onClose} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  envelope: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  line: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
}));
