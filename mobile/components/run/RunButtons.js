import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.js';
import { useCompletion } from '../../hooks/useCompletion.js';
import { useRun, useRunSelector } from '../../hooks/useRun.js';
import { Button } from '../ui/Button.js';

function InProgressButtons() {
  const navigation = useNavigation();
  const { inspectionId, addObservation } = useRun();
  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="camera-outline"
        title="Add observation"
        onPress={() => addObservation()}
      />
      <Button
        grow
        title="Finish"
        onPress={() => navigation.navigate(ROUTES.finish, { inspectionId })}
      />
    </>
  );
}

function FinishedButtons() {
  const navigation = useNavigation();
  const { inspectionId } = useRun();
  const { content, summary } = useRunSelector((view) => view);
  const { reopen } = useCompletion(content);
  const isCompleted = summary.status === 'completed';
  const openRoute = (route) => navigation.navigate(route, { inspectionId });

  return (
    <>
      {isCompleted && <Button grow variant="secondary" title="Reopen" onPress={reopen} />}
      <Button
        grow
        variant="secondary"
        title={isCompleted ? 'Sign' : 'Signatures'}
        onPress={() => openRoute(ROUTES.signatures)}
      />
      <Button grow={2} title="Report" onPress={() => openRoute(ROUTES.report)} />
    </>
  );
}

/** The next steps for an inspection, by its status. */
export function RunButtons() {
  const { isReadOnly } = useRun();
  return isReadOnly ? <FinishedButtons /> : <InProgressButtons />;
}
