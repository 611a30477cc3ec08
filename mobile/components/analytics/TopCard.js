import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';

const AT_FIRST = 5;

/** A card of the first few `rows`, and of them all on request. `children` draws those shown. */
export function TopCard({ title, header, rows, children }) {
  const [showsAll, setShowsAll] = useState(false);
  const toggleTitle = showsAll ? 'Show fewer' : 'Show more';
  const toggle = rows.length > AT_FIRST && (
    <Button
      variant="link"
      title={toggleTitle}
      aria-label={`${toggleTitle}: ${title}`}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Card title={title} action={toggle}>
      {header}
      <View>{children(showsAll ? rows : rows.slice(0, AT_FIRST))}</View>
    </Card>
  );
}
