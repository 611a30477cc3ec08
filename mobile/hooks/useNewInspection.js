import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ROUTES } from '../constants/routes.js';
import { useGate } from './useGate.js';
import { useRecords } from './useRecords.js';
import { useServices } from './useServices.js';
import { useWorkspace } from './useWorkspace.js';

const mutationKey = ['openSetup'];

/** Opens Inspection Setup, filled in from the inspection whose id is `from`, if one is given. */
export function useOpenSetup() {
  const navigation = useNavigation();
  const { account, allowance } = useWorkspace();
  const { admit } = useGate();

  async function open(from) {
    if (await admit('inspections')) navigation.navigate(ROUTES.newInspection, { from });
  }

  // A colleague may have used the last one. If the server cannot say, its last word stands.
  const { mutate: askThenOpen } = useMutation({
    mutationKey,
    mutationFn: () => account.refresh(),
    onSettled: (_data, _error, from) => void open(from),
  });
  return (from) => (allowance.isFree() && !allowance.refusalOf() ? askThenOpen : open)(from);
}

export const useIsOpeningSetup = () => useIsMutating({ mutationKey }) > 0;

/**
 * On the free plan the server stores it first, and its refusal is thrown.
 * @returns {(fields: object) => Promise<string | null>} Gives the new id, or null if not saved.
 */
export function useCreateInspection() {
  const { allowance, records } = useWorkspace();
  const { askServer } = useGate();
  const { save } = useRecords();
  // Every try has the same id, so that one after a lost reply is not counted again.
  const [id] = useState(useServices().newId);

  return async (fields) => {
    const inspection = { type: 'inspection', id, ...fields };
    if (!allowance.isFree()) return (await save(inspection)) ? id : null;
    await askServer(() => records.createOnServer(inspection));
    return id;
  };
}
