import { partition } from 'es-toolkit';
import { useState } from 'react';
import { ChecklistGroup } from '../../components/checklists/ChecklistGroup.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { SearchField } from '../../components/ui/SearchField.js';
import { ROUTES } from '../../constants/routes.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { matchesSearch } from '../../utils/matchesSearch.js';

export function ChecklistsScreen({ navigation }) {
  const query = useChecklists();
  const [search, setSearch] = useState('');
  const found =
    query.data?.filter(({ title, sector }) => matchesSearch(search, title, sector)) ?? [];
  const [own, builtIn] = partition(found, ({ isCustom }) => isCustom);

  return (
    <Screen
      title="Checklists"
      below={
        <SearchField label="Search by title or sector" value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          grow
          title="Upload a checklist"
          icon="cloud-upload-outline"
          onPress={() => navigation.navigate(ROUTES.checklistUpload)}
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={() => found.length === 0}
        empty={
          <EmptyState
            icon="search"
            title="No checklists match"
            message="Try another word, or upload your own."
          />
        }
      >
        {() => (
          <>
            <ChecklistGroup title="Your own" checklists={own} />
            <ChecklistGroup title="Built in" checklists={builtIn} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
