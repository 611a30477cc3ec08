import { RADIUS, SPACE, TARGET } from './scales.js';
import { themedStyles } from './theme.js';
import { TYPE } from './type.js';

/** The box that text inputs, pickers and dates share, and the places for icons inside it. */
export const useFieldStyles = themedStyles((colors) => {
  const slot = {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TARGET.min,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return {
    box: {
      minHeight: TARGET.field,
      borderWidth: 1,
      borderStyle: 'solid',
      borderColor: colors.fieldBorder,
      borderRadius: RADIUS.control,
      backgroundColor: colors.card,
      outlineColor: colors.primary,
    },
    text: { ...TYPE.body, padding: SPACE.md, color: colors.text },
    placeholder: { color: colors.muted },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    readOnly: { borderColor: colors.line, backgroundColor: colors.neutralTint },
    afterStartSlot: { paddingLeft: TARGET.min },
    beforeEndSlot: { paddingRight: TARGET.min },
    startSlot: { ...slot, left: 0 },
    endSlot: { ...slot, right: 0 },
    inert: { pointerEvents: 'none' },
  };
});
