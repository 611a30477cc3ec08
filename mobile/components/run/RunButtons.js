import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ROUTES } from '../../constants/routes.js';
import { useCompletion } from '../../hooks/useCompletion.js';
import { useRun } from '../../hooks/useRun.js';
import { Button } from '../ui/Button.js';

// Not redrawn at each mark.
const WalkButtons = memo(function WalkButtons({ inspectionId, addObservation }) {
  const navigation = useNavigation();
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
});

/** The next steps for an inspection, by its status. */
export function RunButtons({ content, status }) {
  const navigation = useNavigation();
  const { isReadOnly, addObservation } = useRun();
  const { reopen } = useCompletion(content);
  const inspectionId = content.inspection.id;
  const opening = (route) => () => navigation.navigate(route, { inspectionId });

  if (!isReadOnly)
    return <WalkButtons inspectionId={inspectionId} addObservation={addObservation} />;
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
