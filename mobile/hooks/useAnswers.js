import { RESULTS } from '@toeboard/core/inspections/results.js';
import { deriveResponseId } from '@toeboard/core/records/ids.js';
import { counted } from '@toeboard/core/words.js';
import { useMemo, useRef } from 'react';
import { confirm } from '../services/confirm.js';
import { knock } from '../services/haptics.js';
import { showToast } from '../services/toast.js';
import { useOpenObservation } from './useOpenObservation.js';
import { useRecords } from './useRecords.js';

const offerUndo = (message, onPress) => showToast(message, { action: { title: 'Undo', onPress } });

const confirmRemoval = (result, observations) =>
  confirm({
    title: `Change to ${RESULTS[result].label}?`,
    message: `This removes the item's ${counted(observations.length, 'observation')}, with any photos and corrective actions.`,
    confirmTitle: 'Change and remove',
    cancelTitle: 'Keep as Deficient',
    destructive: true,
  });

/** Answering an inspection's items. The functions are stable, so rows can be memoized on them. */
export function useAnswers(inspectionId) {
  const { save, remove } = useRecords();
  const { addObservation, openObservation } = useOpenObservation(inspectionId);
  // Undoing a bulk answer must spare an item that has been answered by hand since.
  const inBulk = useRef([]);

  return useMemo(() => {
    const responseOf = (item, result) => ({
      type: 'itemResponse',
      id: deriveResponseId(inspectionId, item.id),
      inspectionId,
      itemId: item.id,
      result,
    });

    async function markDeficient({ item, result, observations }) {
      if (result !== 'deficient' && !(await save(responseOf(item, 'deficient')))) return;
      if (observations.length > 0) openObservation(observations[0]);
      else addObservation(item);
    }

    async function clear(response) {
      if (await remove(response)) offerUndo('Answer cleared', () => save(response));
    }

    async function overrule(response, observations) {
      if (!(await confirmRemoval(response.result, observations))) return;
      await save([response, ...observations.map(({ type, id }) => ({ type, id, deleted: true }))]);
    }

    return {
      /**
       * Compliant or N/A chosen a second time takes the answer back.
       * @param {{ item: object, result?: string, observations: object[] }} current
       */
      answer(current, chosen) {
        const { item, result, observations } = current;
        inBulk.current = inBulk.current.filter(({ itemId }) => itemId !== item.id);
        knock({ heavy: chosen === 'deficient' });
        if (chosen === 'deficient') return markDeficient(current);

        const response = responseOf(item, chosen);
        if (chosen === result) return clear(response);
        const losesWork = result === 'deficient' && observations.length > 0;
        return losesWork ? overrule(response, observations) : save(response);
      },

      async answerAll(items, result) {
        const responses = items.map((item) => responseOf(item, result));
        knock();
        if (!(await save(responses))) return;
        const message = `${counted(items.length, 'item')} marked ${RESULTS[result].label}`;
        inBulk.current = responses;
        offerUndo(message, () => remove(inBulk.current));
      },
    };
  }, [inspectionId, save, remove, addObservation, openObservation]);
}
