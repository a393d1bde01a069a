import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * `useMutation` with haptics, cache invalidation and idempotency keys.
 *
 * `sendRequest(variables, idempotencyKey)` gets the same key for the same variables until the
 * server gives a verdict, so a double tap or a retry after a timeout takes effect once.
 * `invalidatedKeys` are the first elements of the query keys to refetch afterwards.
 */
export function useApiMutation({ sendRequest, invalidatedKeys = [], ...options }) {
  const { device, haptics } = useServices();
  const queryClient = useQueryClient();
  const idempotencyKeys = useRef(new Map());

  async function mutationFn(variables) {
    const requestId = JSON.stringify(variables);
    const keys = idempotencyKeys.current;
    if (!keys.has(requestId)) keys.set(requestId, device.createId());
    try {
      const result = await sendRequest(variables, keys.get(requestId));
      keys.delete(requestId);
      haptics.signalSuccess();
      return result;
    } catch (error) {
      if (!error.isTransient) keys.delete(requestId);
      haptics.signalError();
      throw error;
    } finally {
      invalidatedKeys.forEach((key) => queryClient.invalidateQueries({ queryKey: [key] }));
    }
  }

  return useMutation({ mutationFn, ...options });
}
