import { useNavigation } from '@react-navigation/native';
import { titleSchema } from '@toeboard/core/actions/schemas.js';
import { isClosed } from '@toeboard/core/actions/status.js';
import { ROUTES } from '../../constants/routes.js';
import { useActionEdits } from '../../hooks/useActionEdits.js';
import { useDetailForm } from '../../hooks/useDetailForm.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useRecords } from '../../hooks/useRecords.js';
import { confirm } from '../../services/confirm.js';
import { FormSheet } from '../form/FormSheet.js';
import { TextField } from '../form/TextField.js';
import { MenuSheet } from '../modal/MenuSheet.js';
import { IconButton } from '../ui/IconButton.js';

const DELETE = {
  title: 'Delete this action?',
  message: 'Its observation stays in the inspection.',
  confirmTitle: 'Delete action',
  destructive: true,
};

function TitleSheet({ title, ...sheet }) {
  const form = useDetailForm(titleSchema, { title }, sheet);
  return (
    <FormSheet title="Edit title" form={form} onSave={form.save} onClose={sheet.onClose}>
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="title"
        label="What needs to be done"
      />
    </FormSheet>
  );
}

export function ActionMenu({ action, content: { inspection }, onDeleted }) {
  const navigation = useNavigation();
  const edits = useActionEdits();
  const { remove } = useRecords();
  const menu = useDisclosure();
  const title = useDisclosure();
  const opening = (route, params) => () =>
    navigation.navigate(route, { inspectionId: inspection.id, ...params });

  async function discard() {
    if ((await confirm(DELETE)) && (await remove(action))) onDeleted();
  }

  const items = [
    !isClosed(action) && { title: 'Edit title', icon: 'create-outline', onPress: title.open },
    {
      title: 'Open the inspection',
      icon: 'clipboard-outline',
      onPress: opening(ROUTES.inspection, { at: action.item?.id }),
    },
    {
      title: 'Follow-up',
      subtitle: "This inspection's actions and close-out report",
      icon: 'construct-outline',
      onPress: opening(ROUTES.followUp),
    },
    !inspection.submittedAt && {
      title: 'Delete',
      icon: 'trash-outline',
      color: 'danger',
      onPress: discard,
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More for this action" onPress={menu.open} />
      <MenuSheet
        visible={menu.visible}
        title="Corrective action"
        items={items}
        onClose={menu.close}
      />
      {title.visible && (
        <TitleSheet
          title={action.title}
          onSave={(details) => edits.change([action], details)}
          onClose={title.close}
        />
      )}
    </>
  );
}
