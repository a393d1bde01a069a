import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from './useApi';
import { usePagedQuery } from './usePagedQuery';

/** The member's notifications, newest first, with `unreadCount`. */
export function useNotifications() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notifications'],
    fetchPage: (cursor) => api.get('/notifications', { params: { query: { cursor } } }),
  });
}

export function useUnreadCount() {
  return useNotifications().data?.unreadCount ?? 0;
}

/** Marks the notifications `ids` as read, or all of them when `ids` is undefined. */
export function useMarkNotificationsRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids) => api.post('/notifications/read', { body: { ids } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });
}

/**
 * Returns a function that marks the notifications about a payload's booking or fault as read. A
 * payload has no notification id, so they are looked up among the latest ones.
 */
export function useMarkPayloadRead() {
  const api = useApi();
  const markRead = useMarkNotificationsRead();
  return useMutation({
    async mutationFn({ bookingId, faultId }) {
      const { items } = await api.get('/notifications');
      const ids = items
        .filter((item) => (faultId ? item.faultId === faultId : item.bookingId === bookingId))
        .filter(({ readAt }) => !readAt)
        .map(({ id }) => id);
      if (ids.length > 0) await markRead.mutateAsync(ids);
    },
  }).mutate;
}
