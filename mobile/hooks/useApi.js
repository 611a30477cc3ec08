import { useDevice } from './useDevice.js';
import { useWorkspace } from './useWorkspace.js';

/** The API, as the signed-in user if there is one. See api/client.js. */
export function useApi() {
  const device = useDevice();
  return (useWorkspace() ?? device).api;
}
