import { useActionsCsv } from '../../hooks/useActionFiles.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { orToast } from '../../hooks/useRecords.js';
import { MenuSheet } from '../modal/MenuSheet.js';
import { Button } from '../ui/Button.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';

/** What stands to the right of the tab's title. */
export function ListTools({ filters, selection }) {
  const { view, narrowing, search, setSearch } = filters;
  const menu = useDisclosure();
  const csv = useActionsCsv({ ...view, ...narrowing });
  const isSearching = search !== null;

  if (selection.ids) {
    return (
      <Row>
        <Button variant="link" title="Select all" onPress={selection.selectAll} />
        <IconButton icon="close" label="Stop selecting" onPress={selection.end} />
      </Row>
    );
  }

  const items = [
    view.status !== 'closed' && {
      title: 'Select several',
      subtitle: 'Reassign them or move their date',
      icon: 'checkmark-circle-outline',
      onPress: selection.start,
    },
    {
      title: 'Export as CSV',
      subtitle: 'This list, as it is filtered',
      icon: 'download-outline',
      onPress: () => orToast(csv.mutateAsync()),
    },
  ];

  return (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={isSearching ? 'Close search' : 'Search'}
        onPress={() => setSearch(isSearching ? null : '')}
      />
      {csv.isPending ? (
        <Button loading variant="link" aria-label="Exporting" />
      ) : (
        <IconButton icon="ellipsis-horizontal" label="Select or export" onPress={menu.open} />
      )}
      <MenuSheet
        visible={menu.visible}
        title="Corrective actions"
        items={items}
        onClose={menu.close}
      />
    </>
  );
}
