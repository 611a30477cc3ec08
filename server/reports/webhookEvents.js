import { pick } from 'es-toolkit';

const INSPECTION_FIELDS = [
  'id',
  'siteName',
  'client',
  'inspectorName',
  'startedAt',
  'completedAt',
  'score',
  'findingCount',
  'criticalCount',
];

export const testEvent = ({ projectRef }, now) => ({
  type: 'integration.test',
  timestamp: now.toISOString(),
  data: { projectRef },
});

export const submittedEvent = ({ projectRef }, { inspection, submission, url }) => ({
  type: 'report.submitted',
  timestamp: submission.sentAt,
  data: {
    projectRef,
    inspection: pick(inspection, INSPECTION_FIELDS),
    report: { ...pick(submission, ['format', 'fileName']), url },
  },
});
