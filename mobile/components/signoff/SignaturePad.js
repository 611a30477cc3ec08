import { SIGNATURE_BOX } from '@toeboard/core/drawings.js';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/scales.js';
import { themedStyles, useTheme } from '../../styles/theme.js';
import { DrawingSurface } from '../drawing/DrawingSurface.js';
import { Ink } from '../drawing/Ink.js';
import { Text } from '../ui/Text.js';

/** Paper to sign on. With no `onChange` it only shows the signature. */
export function SignaturePad({ label, path, onChange }) {
  const styles = useStyles();
  const colors = useTheme();
  const ink = { box: SIGNATURE_BOX, pens: [{ color: colors.ink, width: 2.5 }] };

  return (
    <View style={styles.paper}>
      {!path && (
        <Text variant="detail" color="ink" style={styles.prompt}>
          {onChange ? 'Sign here' : 'Not signed'}
        </Text>
      )}
      {onChange && <DrawingSurface {...ink} label={label} path={path} onChange={onChange} />}
      {!onChange && Boolean(path) && (
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <Ink {...ink} d={path} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.paper,
  },
  prompt: { opacity: 0.75 },
}));
