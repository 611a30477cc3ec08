import { useAction } from '../../hooks/useAction.js';
import { QueryState } from '../ui/QueryState.js';
import { Screen } from '../ui/Screen.js';

/** Calls `children` with `{ action, content }`. Until there is one it shows a screen that says why. */
export function WithAction({ id, title, children }) {
  const query = useAction(id);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
