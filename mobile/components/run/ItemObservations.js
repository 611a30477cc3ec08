import { StyleSheet } from 'react-native';
import { useRun } from '../../hooks/useRun.js';
import { SPACE } from '../../styles/scales.js';
import { FindingBadges } from '../observation/FindingBadges.js';
import { ObservationRow } from '../observation/ObservationRow.js';
import { Button } from '../ui/Button.js';

/** The observations on an item, or those on none, and the way to add one more. */
export function ItemObservations({ item, observations, isRepeat }) {
  const { photosByObservation, isReadOnly, openObservation, addObservation } = useRun();

  return (
    <>
      {observations.length === 0 && <FindingBadges severity={null} isRepeat={isRepeat} />}
      {observations.map((observation) => (
        <ObservationRow
          key={observation.id}
          observation={observation}
          photos={photosByObservation[observation.id]}
          isRepeat={isRepeat}
          onPress={() => openObservation(observation)}
        />
      ))}
      {!isReadOnly && (
        <Button
          variant="link"
          icon="add"
          title={observations.length === 0 ? 'Describe the finding' : 'Add another'}
          onPress={() => addObservation(item)}
          style={styles.add}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginBottom: -SPACE.md },
});
