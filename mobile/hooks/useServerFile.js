import { useMutation } from '@tanstack/react-query';
import { shareFile } from '../services/sharing';
import { useWorkspace } from './useWorkspace.js';

/** Hands the user a file that the server makes, once the device's own work has been sent. */
export function useServerFile({ path, params, ...file }) {
  const { api, sync } = useWorkspace();
  return useMutation({
    async mutationFn() {
      await sync.now();
      await shareFile({ ...file, bytes: await api.download(path, params) });
    },
  });
}
