import { useState } from 'react';
import { InspectionList } from '../../components/home/InspectionList.js';
import { STATUS_FILTERS, StatusFilters } from '../../components/home/StatusFilters.js';
import { UsageMeter } from '../../components/plan/UsageMeter.js';
import { SyncButton } from '../../components/sync/SyncButton.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Mark } from '../../components/ui/Mark.js';
import { Screen } from '../../components/ui/Screen.js';
import { SearchField } from '../../components/ui/SearchField.js';
import { useCurrentPlan } from '../../hooks/useCurrentPlan.js';
import { useIsOpeningSetup, useOpenSetup } from '../../hooks/useNewInspection.js';
import { useIsWide } from '../../styles/layout.js';

export function HomeScreen({ route, navigation }) {
  const isWide = useIsWide();
  const openSetup = useOpenSetup();
  const isOpeningSetup = useIsOpeningSetup();
  const meter = useCurrentPlan() === 'full' ? undefined : <UsageMeter />;
  const [search, setSearch] = useState(null);
  const isSearching = search !== null;
  // The filter lives in the address, so a reload keeps it and other screens can link to it.
  const filter = STATUS_FILTERS.find(({ value }) => value === route.params?.status)?.value;

  return (
    <Screen
      large
      scroll={false}
      title="Inspections"
      left={!isWide && <Mark />}
      right={
        <>
          <SyncButton />
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={() => setSearch(isSearching ? null : '')}
          />
        </>
      }
      below={
        <>
          {isSearching && (
            <SearchField
              autoFocus
              label="Search by site or client"
              value={search}
              onChangeText={setSearch}
            />
          )}
          <StatusFilters value={filter} onChange={(status) => navigation.setParams({ status })} />
        </>
      }
      footer={
        <Button
          grow
          icon="add"
          title="New inspection"
          loading={isOpeningSetup}
          onPress={() => openSetup()}
        />
      }
    >
      <InspectionList header={meter} filter={filter} search={search?.trim() ?? ''} />
    </Screen>
  );
}
