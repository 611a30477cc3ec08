import { useInspection } from '../../hooks/useInspection.js';
import { QueryState } from '../ui/QueryState.js';
import { Screen } from '../ui/Screen.js';

const whole = (inspection) => inspection;

/**
 * Calls `children` with an inspection, or with the part of it that `select` finds. Until there is
 * one it shows a screen that says why: loading, an error, or not found.
 */
export function WithInspection({ id, title, select = whole, children }) {
  const { data, error, refetch } = useInspection(id);
  const selected = data && (select(data) ?? null);
  if (selected) return children(selected);
  return (
    <Screen title={title}>
      <QueryState query={{ data: selected, error, refetch }} />
    </Screen>
  );
}
