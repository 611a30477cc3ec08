import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { SectionTitle } from '../ui/SectionTitle.js';
import { describeChecklist } from './describeChecklist.js';

export function ChecklistGroup({ title, checklists }) {
  const navigation = useNavigation();
  if (checklists.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card flush>
        {checklists.map((checklist) => (
          <ListRow
            key={checklist.id}
            title={checklist.title}
            subtitle={describeChecklist(checklist)}
            onPress={() => navigation.navigate(ROUTES.checklist, { checklistId: checklist.id })}
          />
        ))}
      </Card>
    </>
  );
}
