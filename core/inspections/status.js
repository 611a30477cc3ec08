export const INSPECTION_STATUSES = {
  draft: { label: 'Draft', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'primary' },
  completed: { label: 'Completed', tone: 'warning' },
  submitted: { label: 'Submitted', tone: 'success' },
};

export const isFinished = ({ status }) => status === 'completed' || status === 'submitted';

/**
 * Only the server's `submittedAt` makes an inspection submitted, and only its content tells a
 * draft from one in progress.
 * @param {import('./content.js').InspectionContent} content
 */
export function statusOf({ inspection, responses, observations }) {
  if (inspection.submittedAt) return 'submitted';
  if (isFinished(inspection)) return 'completed';
  return responses.length + observations.length > 0 ? 'in_progress' : 'draft';
}
