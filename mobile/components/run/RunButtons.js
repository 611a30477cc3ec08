import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { useCompletion } from '../../hooks/useCompletion.js';
import { useRun } from '../../hooks/useRun.js';
import { Button } from '../ui/Button.js';

/** The next steps for an inspection, by its status. */
export function RunButtons({ content, status }) {
  const navigation = useNavigation();
  const { isReadOnly, addObservation } = useRun();
  const { reopen } = useCompletion(content);
  const opening = (route) => () =>
    navigation.navigate(route, { inspectionId: content.inspection.id });

  if (isReadOnly) {
    return (
      <>
        {status === 'completed' && (
          <Button grow variant="secondary" title="Reopen" onPress={reopen} />
        )}
        <Button
          grow
          variant="secondary"
          title={status === 'completed' ? 'Sign' : 'Signatures'}
          onPress={opening(ROUTES.signatures)}
        />
        <Button grow={2} title="Report" onPress={opening(ROUTES.report)} />
      </>
    );
  }
  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="camera-outline"
        title="Add observation"
        onPress={() => addObservation()}
      />
      <Button grow title="Finish" onPress={opening(ROUTES.finish)} />
    </>
  );
}
