import { useCallback } from 'react';
import { ActionFilters } from '../../components/actions/ActionFilters.js';
import { ActionPanes } from '../../components/actions/ActionPanes.js';
import { BulkButtons } from '../../components/actions/BulkButtons.js';
import { FilteredActions } from '../../components/actions/FilteredActions.js';
import { ListTools } from '../../components/actions/ListTools.js';
import { Screen } from '../../components/ui/Screen.js';
import { useActionFilters } from '../../hooks/useActionFilters.js';
import { useActionList } from '../../hooks/useActionList.js';
import { useActionSelection } from '../../hooks/useActionSelection.js';
import { useIsNarrow, useIsWide } from '../../styles/layout.js';

/** Takes the filters of `GET /actions` as its params, such as `status` and `overdue`. */
export function ActionsScreen({ route, navigation }) {
  const isWide = useIsWide();
  const title = useIsNarrow() ? 'Actions' : 'Corrective actions';
  const filters = useActionFilters();
  const list = useActionList(filters.view, filters.narrowing);
  const selection = useActionSelection(list.data);
  const shownId = isWide ? route.params?.shown : undefined;
  const showBeside = useCallback(
    (action) => navigation.setParams({ shown: action?.id }),
    [navigation],
  );

  return (
    <Screen
      large
      wide={isWide}
      scroll={false}
      title={selection.ids ? `${selection.actions.length} selected` : title}
      right={<ListTools filters={filters} selection={selection} />}
      below={<ActionFilters filters={filters} list={list} />}
    >
      <ActionPanes isEmpty={list.data?.length === 0} shownId={shownId} onGone={showBeside}>
        <FilteredActions
          list={list}
          filters={filters}
          selection={selection}
          shownId={shownId}
          onOpen={isWide ? showBeside : undefined}
        />
        {selection.ids && <BulkButtons selection={selection} />}
      </ActionPanes>
    </Screen>
  );
}
