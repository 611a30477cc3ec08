import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ROUTES } from '../constants/routes.js';
import { useServices } from './useServices.js';

/** The ways into the Observation Editor. Every new observation starts at `addObservation`. */
export function useOpenObservation(inspectionId) {
  const navigation = useNavigation();
  const { newId } = useServices();

  return useMemo(() => {
    const edit = (params) => navigation.navigate(ROUTES.observation, { inspectionId, ...params });
    return {
      openObservation: ({ id }) => edit({ observationId: id }),
      addObservation: (item) => edit({ observationId: newId(), ...(item && { itemId: item.id }) }),
    };
  }, [inspectionId, navigation, newId]);
}
