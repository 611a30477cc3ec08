import { ListRow } from '../ui/ListRow.js';
import { Sheet } from './Sheet.js';
import { SheetRows } from './SheetRows.js';

/** A sheet of commands. Each item holds a ListRow's props; a false one is left out. */
export function MenuSheet({ items, ...sheet }) {
  function choose({ onPress }) {
    sheet.onClose();
    onPress();
  }
  return (
    <Sheet {...sheet}>
      <SheetRows>
        {items.filter(Boolean).map((item) => (
          <ListRow key={item.title} {...item} chevron={false} onPress={() => choose(item)} />
        ))}
      </SheetRows>
    </Sheet>
  );
}
