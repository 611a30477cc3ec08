import { useMutation } from '@tanstack/react-query';
import { Children } from 'react';
import { BackupCard } from '../../components/sync/BackupCard.js';
import { ConflictCard } from '../../components/sync/ConflictCard.js';
import { FailedSend } from '../../components/sync/FailedSend.js';
import { FailedUpload } from '../../components/sync/FailedUpload.js';
import { RefusedWork } from '../../components/sync/RefusedWork.js';
import { WaitingCard } from '../../components/sync/WaitingCard.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { SectionTitle } from '../../components/ui/SectionTitle.js';
import { useSync, useUnsettledWork } from '../../hooks/useSync.js';
import { showErrorToast, showToast } from '../../services/toast.js';

function Section({ title, color, children }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionTitle color={color}>{title}</SectionTitle>
      {children}
    </>
  );
}

function UnsettledWork({ refusals, failedUploads, failedSends, conflicts, waiting }) {
  return (
    <>
      <Section title="Failed" color="danger">
        {refusals.map((refusal) => (
          <RefusedWork key={refusal.id} refusal={refusal} />
        ))}
        {failedUploads.map((upload) => (
          <FailedUpload key={upload.sha256} upload={upload} />
        ))}
        {failedSends.map((send) => (
          <FailedSend key={send.id} send={send} />
        ))}
      </Section>
      <Section title="Conflicts" color="warning">
        {conflicts.map((conflict) => (
          <ConflictCard key={conflict.id} conflict={conflict} />
        ))}
      </Section>
      <Section title="Waiting">{waiting.length > 0 && <WaitingCard waiting={waiting} />}</Section>
    </>
  );
}

export function SyncScreen() {
  const sync = useSync();
  const work = useUnsettledWork();
  const manualSync = useMutation({
    mutationFn: sync.syncNow,
    onSuccess: (setback) => (setback ? showErrorToast(setback) : showToast('Sync finished.')),
  });

  return (
    <Screen
      title="Sync"
      footer={
        <Button
          grow
          icon="sync"
          title="Sync now"
          loading={manualSync.isPending}
          onPress={() => manualSync.mutate()}
        />
      }
    >
      <BackupCard sync={sync} />
      <QueryState
        query={work}
        isEmpty={(lists) => Object.values(lists).flat().length === 0}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing waiting"
            message="Your work is saved on this device as you go, and backed up whenever there is a connection."
          />
        }
      >
        {(lists) => <UnsettledWork {...lists} />}
      </QueryState>
    </Screen>
  );
}
