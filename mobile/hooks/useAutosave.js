import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from './useDevice.js';
import { orToast, useRecords } from './useRecords.js';
import { useWorkspace } from './useWorkspace.js';

/**
 * Saves a record at every change. What was entered stays on screen as entered, also when the
 * save is refused, and goes along with the next one or when the connection returns. Offline on the
 * free plan it is also set aside on the device, until it is saved or the user gives it up.
 * @param {object} record As stored, or as it would start.
 * @returns {{ values: object, change: (fields?: object) => Promise<boolean>, hasFailed: boolean,
 *   isSetAside: boolean }}
 */
export function useAutosave(record) {
  const { save } = useRecords();
  const { allowance, records } = useWorkspace();
  const { online } = useDevice().connection;
  const [entered, setEntered] = useState({});
  const [hasFailed, setHasFailed] = useState(false);
  const [isSetAside, setIsSetAside] = useState(false);
  const values = { ...record, ...entered };

  async function change(fields) {
    setEntered((earlier) => ({ ...earlier, ...fields }));
    const edit = { ...values, ...fields };
    const settingAside = Boolean(allowance.refusalOf()) && orToast(records.setAside(edit));
    const isSaved = await save(edit);
    setHasFailed(!isSaved);
    setIsSetAside(await settingAside);
    return isSaved;
  }

  useEffect(() => {
    if (isSetAside) return () => void orToast(records.forgetSetAside(record.id));
  }, [isSetAside, records, record.id]);

  const saveAgain = useEffectEvent(() => hasFailed && change());
  useEffect(() => online.subscribe((isOnline) => isOnline && saveAgain()), [online]);

  return { values, change, hasFailed, isSetAside };
}
