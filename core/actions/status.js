export const ACTION_STATUSES = {
  open: { label: 'Open', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'primary' },
  closed: { label: 'Closed', tone: 'success' },
};

const READY_TO_VERIFY = { label: 'Ready to verify', tone: 'primary' };

export const isClosed = ({ status }) => status === 'closed';

/** A fix was reported by link, and nobody has yet closed the action or sent it back. */
export const isReadyToVerify = ({ status, fixReportedAt }) =>
  status === 'in_progress' && Boolean(fixReportedAt);

/** Someone still has to do the work. */
export const needsFixing = (action) => !isClosed(action) && !isReadyToVerify(action);

/** @returns {{ label: string, tone: string }} */
export const statusBadgeOf = (action) =>
  isReadyToVerify(action) ? READY_TO_VERIFY : ACTION_STATUSES[action.status];
