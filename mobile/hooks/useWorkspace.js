import { use } from 'react';
import { DeviceContext } from '../context/DeviceContext.js';

/** What `openWorkspace` gives for the signed-in user; null while nobody is signed in. */
export const useWorkspace = () => use(DeviceContext).workspace;
