import { useNavigation } from '@react-navigation/native';
import { listFindings } from '@toeboard/core/inspections/findings.js';
import { useRef, useState } from 'react';
import { FollowUpRow } from '../../components/actions/FollowUpRow.js';
import { FreeLeft } from '../../components/plan/FreeLeft.js';
import { CourtesyCopy } from '../../components/report/CourtesyCopy.js';
import { History } from '../../components/report/History.js';
import { PhotosNotice } from '../../components/report/PhotosNotice.js';
import { QueuedSend } from '../../components/report/QueuedSend.js';
import { ReadinessNotices } from '../../components/report/ReadinessNotices.js';
import { ReportPreview } from '../../components/report/ReportPreview.js';
import { SendFields } from '../../components/report/SendFields.js';
import { SubmitButton } from '../../components/report/SubmitButton.js';
import { SubmittedNotice } from '../../components/report/SubmittedNotice.js';
import { WithInspection } from '../../components/run/WithInspection.js';
import { OutcomeCard } from '../../components/signoff/OutcomeCard.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { ROUTES } from '../../constants/routes.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useGate } from '../../hooks/useGate.js';
import { useSendForm } from '../../hooks/useSendForm.js';
import { useSends } from '../../hooks/useSends.js';
import { showToast } from '../../services/toast.js';
import { openTab } from '../../utils/openTab.js';

function Report({ view, isPreviewing }) {
  const { content, checklist, summary } = view;
  const { inspection } = content;
  const navigation = useNavigation();
  const { admit } = useGate();
  const scrollRef = useRef(null);
  const again = useDisclosure();
  // The inspection's own record says so only after the next pull.
  const [wasJustSubmitted, setJustSubmitted] = useState(false);
  const show = (shown) => navigation.setParams({ view: shown });

  async function openPreview() {
    if (await admit('previews', inspection.previewCount ?? 0)) show('preview');
  }

  function showOutcome() {
    show(undefined);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function sendAgain() {
    again.open();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function onSent({ kind, submission }) {
    if (submission && kind === 'full') setJustSubmitted(true);
    if (submission && kind === 'courtesy') showToast('The courtesy copy is on its way.');
    again.close();
    showOutcome();
  }

  const form = useSendForm(content, { onSent, onStopped: showOutcome });
  const { control, sending } = form;
  const sends = useSends(inspection.id);
  // Every send passes through the queue. It is news only if it stays there.
  const queued = sending.isPending ? [] : sends.queued;
  const isSubmitted = wasJustSubmitted || summary.status === 'submitted';
  const isComposing = again.visible || !(isSubmitted || queued.some(({ kind }) => kind === 'full'));

  if (isPreviewing) {
    return (
      <ReportPreview
        {...form}
        view={view}
        canSubmit={isComposing}
        onClose={() => show(undefined)}
      />
    );
  }
  return (
    <Screen
      title="Report"
      subtitle={inspection.siteName}
      scrollRef={scrollRef}
      onBack={again.visible ? again.close : undefined}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            icon="eye-outline"
            title="Preview"
            onPress={openPreview}
          />
          {isComposing ? (
            <SubmitButton sending={sending} />
          ) : (
            <Button grow={3} title="Done" onPress={() => openTab(navigation, ROUTES.home)} />
          )}
        </>
      }
    >
      {isComposing && <ReadinessNotices content={content} refusal={sending.error} />}
      {isSubmitted && !isComposing && <SubmittedNotice inspectionId={inspection.id} />}
      {queued.map((send) => (
        <QueuedSend key={send.id} send={send} onRetry={sends.retry} onDiscard={sends.discard} />
      ))}
      <PhotosNotice content={content} checklist={checklist} />
      {isComposing && <FreeLeft counter="submissions" />}
      <FreeLeft counter="previews" used={inspection.previewCount ?? 0} />
      <OutcomeCard summary={summary} findings={listFindings(content, checklist.items)} />
      {isComposing && <SendFields control={control} />}
      {isComposing && <CourtesyCopy inspection={inspection} sending={sending} />}
      <FollowUpRow content={content} />
      <History inspectionId={inspection.id} isSubmitted={isSubmitted} />
      {isSubmitted && !isComposing && (
        <Button variant="secondary" icon="mail-outline" title="Send again" onPress={sendAgain} />
      )}
    </Screen>
  );
}

export function ReportScreen({ route }) {
  const { inspectionId, view: shown } = route.params;
  return (
    <WithInspection id={inspectionId} title="Report">
      {(view) => <Report key={inspectionId} view={view} isPreviewing={shown === 'preview'} />}
    </WithInspection>
  );
}
