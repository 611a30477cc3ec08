import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from './useDevice.js';
import { useRecords } from './useRecords.js';

/**
 * Saves a record at every change. What was entered stays on screen as entered, also when the
 * save is refused, and goes along with the next one or when the connection returns.
 * @param {object} record As stored, or as it would start.
 * @returns {{ values: object, change: (fields?: object) => Promise<boolean>, hasFailed: boolean }}
 */
export function useAutosave(record) {
  const { save } = useRecords();
  const { online } = useDevice().connection;
  const [entered, setEntered] = useState({});
  const [hasFailed, setHasFailed] = useState(false);
  const values = { ...record, ...entered };

  async function change(fields) {
    setEntered((earlier) => ({ ...earlier, ...fields }));
    const isSaved = await save({ ...values, ...fields });
    setHasFailed(!isSaved);
    return isSaved;
  }

  const saveAgain = useEffectEvent(() => hasFailed && change());
  useEffect(() => online.subscribe((isOnline) => isOnline && saveAgain()), [online]);

  return { values, change, hasFailed };
}
