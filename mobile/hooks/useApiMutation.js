import { useMutation } from '@tanstack/react-query';
import { useApi } from './useApi.js';

/**
 * A mutation that makes an API request.
 * @param {(api: object, variables: unknown) => Promise<unknown>} request
 * @param {import('@tanstack/react-query').UseMutationOptions} [options]
 */
export function useApiMutation(request, options) {
  const api = useApi();
  return useMutation({ mutationFn: (variables) => request(api, variables), ...options });
}
