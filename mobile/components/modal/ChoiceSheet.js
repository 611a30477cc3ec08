import { useState } from 'react';
import { matchesSearch } from '../../utils/matchesSearch.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { SearchField } from '../ui/SearchField.js';
import { Text } from '../ui/Text.js';
import { Sheet } from './Sheet.js';
import { SheetRows } from './SheetRows.js';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

/**
 * Chooses one of `options`. `children`, such as filters, stand above them.
 * @param {{ options: { value: unknown, label: string, subtitle?: string }[] }} props
 */
export function ChoiceSheet({
  options,
  value,
  onChange,
  searchable = options.length >= SEARCH_FROM,
  onClose,
  children,
  ...sheet
}) {
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, subtitle }) => matchesSearch(search, label, subtitle));

  function close() {
    setSearch('');
    onClose();
  }

  // `fullHeight` keeps the search field from moving as the number of matches changes.
  return (
    <Sheet {...sheet} fullHeight={searchable} onClose={close}>
      {searchable && <SearchField label="Search" value={search} onChangeText={setSearch} />}
      {children}
      <SheetRows role="radiogroup" aria-label={sheet.title}>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            chevron={false}
            right={option.value === value && <Icon name="checkmark" color="primary" />}
            onPress={() => {
              close();
              onChange(option.value);
            }}
          />
        ))}
      </SheetRows>
      {found.length === 0 && <Text color="muted">Nothing matches. Try fewer words.</Text>}
      {found.length > MOST_SHOWN && <Text color="muted">Search to find the rest.</Text>}
    </Sheet>
  );
}
