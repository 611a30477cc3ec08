import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/scales.js';

/** Lets ListRows run to the edges of a sheet, so that their text lines up with its title. */
export function SheetRows(props) {
  return <View {...props} style={styles.rows} />;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
