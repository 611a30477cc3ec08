import { UNASSIGNED } from '@toeboard/core/actions/lists.js';
import { ACTION_STATUSES } from '@toeboard/core/actions/status.js';
import { BOUNDS } from '@toeboard/core/bounds.js';
import { formatCount } from '@toeboard/core/words.js';
import { sortBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { layout, useIsWide } from '../../styles/layout.js';
import { SPACE } from '../../styles/scales.js';
import { ChipMenu } from '../modal/ChipMenu.js';
import { Chip } from '../ui/Chip.js';
import { ChipRow } from '../ui/ChipRow.js';
import { SearchField } from '../ui/SearchField.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { LIST_PANE_WIDTH } from './ActionPanes.js';
import { DueFilter } from './DueFilter.js';

const withCount = (label, count) => `${label} ${formatCount(count)}`;

const sitesOf = (actions) =>
  sortBy(
    uniqBy(actions, (action) => action.siteKey),
    ['siteKey'],
  ).map(({ siteKey, siteName, client }) => ({ value: siteKey, label: siteName, subtitle: client }));

const assigneesOf = ({ user, people }) => [
  { value: user.id, label: 'Assigned to me' },
  { value: UNASSIGNED, label: 'Unassigned' },
  ...people.filter(({ id }) => id !== user.id).map(({ id, name }) => ({ value: id, label: name })),
];

export function ActionFilters({ filters, list: { all, counts } }) {
  const { view, narrowing, search, setSearch, show, narrow } = filters;
  const account = useAccount();
  const isWide = useIsWide();
  const sites = useMemo(() => sitesOf(all), [all]);

  const viewChip = (name, label) => (
    <Chip
      label={withCount(label, counts[name])}
      selected={Boolean(view[name])}
      onPress={() => show(view[name] ? {} : { [name]: 'true' })}
    />
  );

  return (
    <>
      {search !== null && (
        <SearchField
          autoFocus
          label="Search by action, site or party"
          maxLength={BOUNDS.lineLength}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View style={isWide ? styles.beside : styles.stacked}>
        <View style={isWide && styles.statuses}>
          <SegmentedControl
            label="Status"
            options={Object.entries(ACTION_STATUSES).map(([value, { label }]) => ({
              value,
              label: withCount(label, counts[value]),
            }))}
            value={view.status}
            onChange={(status) => show({ status })}
          />
        </View>
        <View style={isWide && layout.fill}>
          <ChipRow aria-label="Filters">
            {viewChip('overdue', 'Overdue')}
            {(counts.readyToVerify > 0 || view.readyToVerify) &&
              viewChip('readyToVerify', 'Ready to verify')}
            <ChipMenu
              label="Assignee"
              anyLabel="Anyone"
              options={assigneesOf(account)}
              value={narrowing.assigneeId}
              onChange={(assigneeId) => narrow({ assigneeId })}
            />
            <DueFilter dueFrom={narrowing.dueFrom} dueTo={narrowing.dueTo} onChange={narrow} />
            <ChipMenu
              label="Site"
              anyLabel="All sites"
              options={sites}
              value={narrowing.site}
              onChange={(site) => narrow({ site })}
            />
          </ChipRow>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: SPACE.xs },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg * 2 },
  statuses: { width: LIST_PANE_WIDTH - SPACE.lg * 2 },
});
