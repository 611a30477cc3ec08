/** The three answers to a checklist item. */
export const RESULTS = {
  compliant: { label: 'Compliant', tone: 'success' },
  deficient: { label: 'Deficient', tone: 'danger' },
  na: { label: 'N/A', tone: 'neutral' },
};
