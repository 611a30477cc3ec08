import { useDeferredValue, useState } from 'react';
import { ChecklistItems } from '../../components/checklists/ChecklistItems.js';
import { DownloadButton } from '../../components/checklists/DownloadButton.js';
import { describeChecklist } from '../../components/checklists/describeChecklist.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { QueryState } from '../../components/ui/QueryState.js';
import { Screen } from '../../components/ui/Screen.js';
import { SearchField } from '../../components/ui/SearchField.js';
import { ROUTES } from '../../constants/routes.js';
import { useRetireChecklist } from '../../hooks/useChecklistAdmin.js';
import { useChecklist, useChecklists } from '../../hooks/useChecklists.js';
import { confirm } from '../../services/confirm.js';
import { showToast } from '../../services/toast.js';

const RETIRE_QUESTION = {
  title: 'Retire this checklist?',
  message: 'It will no longer be offered for new inspections. Those that already use it keep it.',
  confirmTitle: 'Retire checklist',
  destructive: true,
};

function noticeFor({ checklist, isRetired, retireError }) {
  if (retireError) return { tone: 'danger', title: 'Not retired', message: retireError.message };
  if (isRetired) return { message: 'This version is no longer offered for new inspections.' };
  if (checklist.isCustom) return null;
  return {
    tone: 'primary',
    message: 'A guide, not legal advice. To adapt it, download it and upload your own copy.',
  };
}

export function ChecklistScreen({ navigation, route }) {
  const { checklistId } = route.params;
  const query = useChecklist(checklistId);
  const isRetired = useChecklists().data?.every(({ id }) => id !== checklistId);
  const retirement = useRetireChecklist();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);

  const checklist = query.data;
  const isEditable = checklist?.isCustom && !isRetired;
  const notice = checklist && noticeFor({ checklist, isRetired, retireError: retirement.error });

  async function retire() {
    if (!(await confirm(RETIRE_QUESTION))) return;
    retirement.mutate(checklistId, {
      onSuccess() {
        showToast('Checklist retired');
        navigation.popTo(ROUTES.checklists);
      },
    });
  }

  return (
    <Screen
      scroll={false}
      title={checklist?.title ?? 'Checklist'}
      subtitle={checklist && describeChecklist(checklist)}
      right={
        isEditable && (
          <Button variant="link" title="Retire" loading={retirement.isPending} onPress={retire} />
        )
      }
      below={
        checklist && <SearchField label="Search items" value={search} onChangeText={setSearch} />
      }
      footer={
        checklist && (
          <>
            <DownloadButton grow title="Download" checklist={checklist} />
            {isEditable && (
              <Button
                grow
                title="New version"
                onPress={() =>
                  navigation.navigate(ROUTES.checklistUpload, { replaces: checklistId })
                }
              />
            )}
          </>
        )
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <ChecklistItems
            items={items}
            search={deferredSearch}
            header={notice && <Notice {...notice} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
