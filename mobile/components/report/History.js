import { useSubmissions } from '../../hooks/useSubmissions.js';
import { LoadingState } from '../ui/LoadingState.js';
import { RetryNotice } from '../ui/RetryNotice.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { SubmissionCard } from './SubmissionCard.js';

/** What has been sent. Before the report is submitted that is courtesy copies, or nothing at all. */
export function History({ inspectionId, isSubmitted }) {
  const { data: submissions, isPending, error, refetch } = useSubmissions(inspectionId);
  if (!isSubmitted && !submissions?.length) return null;
  return (
    <>
      <SectionTitle>History</SectionTitle>
      {isPending && <LoadingState />}
      {!submissions && (
        <RetryNotice title="The history could not be loaded" error={error} onRetry={refetch} />
      )}
      {submissions?.map((submission) => (
        <SubmissionCard key={submission.id} submission={submission} />
      ))}
    </>
  );
}
