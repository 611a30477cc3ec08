import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isSameHolder, linkHoldersOf } from '@toeboard/core/actions/fixLinks.js';
import { useEffect, useRef } from 'react';
import { nullIfNotFound } from '../api/errors.js';
import { useOnline } from './useOnline.js';
import { useWorkspace } from './useWorkspace.js';

const ON_ITS_WAY_MS = 1500;
const UNSENT = { id: null, state: 'unsent' };

const keyOf = (inspectionId) => ['fixLinks', inspectionId];
const pathOf = (inspectionId) => `/inspections/${inspectionId}/fix-links`;
const hasQueued = (links = []) => links.some(({ state }) => state === 'queued');

/**
 * Everyone who can hold a link to an inspection's actions. The device knows who they are; each has
 * a `state` once the server has answered.
 */
export function useFixLinks(content) {
  const { api, sync } = useWorkspace();
  const { id } = content.inspection;
  const { data, error, refetch } = useQuery({
    queryKey: keyOf(id),
    // An inspection that has not reached the server has no links yet.
    queryFn: async () => (await api.get(pathOf(id)).catch(nullIfNotFound))?.links ?? [],
    meta: { watch: ['cursor'] },
    refetchInterval: ({ state }) => hasQueued(state.data) && ON_ITS_WAY_MS,
    enabled: useOnline(),
  });

  // A mail that has left is entered in the history, which a pull brings.
  const isOnItsWay = hasQueued(data);
  const wasOnItsWay = useRef(false);
  useEffect(() => {
    if (wasOnItsWay.current && !isOnItsWay) sync.now();
    wasOnItsWay.current = isOnItsWay;
  }, [isOnItsWay, sync]);

  const links = linkHoldersOf(content).map((holder) => ({
    ...(data && (data.find((link) => isSameHolder(link, holder)) ?? UNSENT)),
    ...holder,
  }));
  return { links, error, refetch };
}

/** Mutations that take one of `useFixLinks`' links. */
export function useFixLinkChanges(inspectionId) {
  const { api, sync } = useWorkspace();
  const queryClient = useQueryClient();
  const queryKey = keyOf(inspectionId);

  const send = useMutation({
    async mutationFn({ role, email }) {
      await sync.now();
      return api.post(pathOf(inspectionId), { role, email });
    },
    async onSuccess(link) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (links = []) => [link, ...links]);
    },
  });
  const revoke = useMutation({
    mutationFn: ({ id }) => api.delete(`${pathOf(inspectionId)}/${id}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { send, revoke };
}
