import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes.js';
import { useRecords } from './useRecords.js';
import { useServices } from './useServices.js';

/** Opens Inspection Setup, filled in from the inspection whose id is `from`, if one is given. */
export function useOpenSetup() {
  const navigation = useNavigation();
  return (from) => navigation.navigate(ROUTES.newInspection, { from });
}

/** @returns {(fields: object) => Promise<string | null>} Gives the new id, or null if refused. */
export function useCreateInspection() {
  const { newId } = useServices();
  const { save } = useRecords();
  return async (fields) => {
    const id = newId();
    return (await save({ type: 'inspection', id, ...fields })) ? id : null;
  };
}
