import { hasInk } from '@toeboard/core/drawings.js';
import { validSignatures } from '@toeboard/core/inspections/seal.js';
import { deriveSignatureId } from '@toeboard/core/records/ids.js';
import { showToast } from '../services/toast.js';
import { useAutosave } from './useAutosave.js';
import { useClock } from './useClock.js';

/**
 * One role's signature for the content that has this `seal`, saved at every stroke. Ink that was
 * given for other content is never carried over.
 */
export function useSignature({ content: { inspection, signatures }, seal, role, defaultName }) {
  const clock = useClock();
  const valid = validSignatures(signatures, seal)[role];
  const earlier = signatures.find((signature) => signature.role === role);
  const draft = useAutosave(
    valid ?? {
      type: 'signature',
      id: earlier?.id ?? deriveSignatureId(inspection.id, role),
      inspectionId: inspection.id,
      role,
      signerName: earlier?.signerName ?? defaultName,
      svgPath: '',
      contentHash: seal,
    },
  );
  const { svgPath, signerName, signedAt } = draft.values;

  return {
    ...draft,
    isVoid: !valid && hasInk(earlier?.svgPath ?? ''),
    lacksName: hasInk(svgPath) && !signerName.trim(),
    draw: (path) => draft.change({ svgPath: path, signedAt: clock.now().toISOString() }),

    async clear() {
      if (!(await draft.change({ svgPath: '' }))) return;
      const onPress = () => draft.change({ svgPath, signerName, signedAt });
      showToast('Signature cleared', { action: { title: 'Undo', onPress } });
    },
  };
}
