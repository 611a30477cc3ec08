import { use } from 'react';
import { DeviceContext } from '../context/DeviceContext.js';

/** @returns {import('../services/createServices.js').Services} */
export const useServices = () => use(DeviceContext).services;
