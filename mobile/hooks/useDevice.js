import { use } from 'react';
import { DeviceContext } from '../context/DeviceContext.js';

/** What `openDevice` gives. It is there for everything under `DeviceGate`. */
export const useDevice = () => use(DeviceContext).device;
