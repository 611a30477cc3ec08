import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ROUTES } from '../constants/routes.js';
import { useGate } from './useGate.js';
import { useServices } from './useServices.js';

/** The ways into the Observation Editor. Every new observation starts at `addObservation`. */
export function useOpenObservation(inspectionId) {
  const navigation = useNavigation();
  const { newId } = useServices();
  const { admitInto } = useGate();

  return useMemo(() => {
    const edit = (params) => navigation.navigate(ROUTES.observation, { inspectionId, ...params });
    return {
      openObservation: ({ id }) => edit({ observationId: id }),
      async addObservation(item) {
        if (!(await admitInto('observations', inspectionId))) return;
        edit({ observationId: newId(), ...(item && { itemId: item.id }) });
      },
    };
  }, [inspectionId, navigation, newId, admitInto]);
}
