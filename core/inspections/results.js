import { memoize } from 'es-toolkit';

/** The three answers to a checklist item. */
export const RESULTS = {
  compliant: { label: 'Compliant', tone: 'success' },
  deficient: { label: 'Deficient', tone: 'danger' },
  na: { label: 'N/A', tone: 'neutral' },
};

/**
 * Memoized per array, because the score and every visible row read it after each answer.
 * @type {(responses: object[]) => Map<string, keyof typeof RESULTS>}
 */
export const getResultsByItemId = memoize(
  (responses) => new Map(responses.map(({ itemId, result }) => [itemId, result])),
  { cache: new WeakMap() },
);
