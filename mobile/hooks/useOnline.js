import { useStore } from 'zustand';
import { useDevice } from './useDevice.js';

/** Whether our API answered when it was last asked. */
export const useOnline = () => useStore(useDevice().connection.online);
