import { useNavigation } from '@react-navigation/native';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';

/** @param {{ rows: { route: string, title: string, subtitle: string, icon: string }[] }} props */
export function MenuCard({ rows }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      {rows.map(({ route, ...row }) => (
        <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
      ))}
    </Card>
  );
}
