import { useSubmissions } from '../../hooks/useSubmissions.js';
import { QueryState } from '../ui/QueryState.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { SubmissionCard } from './SubmissionCard.js';

/** What has been sent. Before the report is submitted that is courtesy copies, or nothing at all. */
export function History({ inspectionId, isSubmitted }) {
  const query = useSubmissions(inspectionId);
  if (!isSubmitted && !query.data?.length) return null;
  return (
    <>
      <SectionTitle>History</SectionTitle>
      <QueryState query={query}>
        {(submissions) =>
          submissions.map((submission) => (
            <SubmissionCard key={submission.id} submission={submission} />
          ))
        }
      </QueryState>
    </>
  );
}
