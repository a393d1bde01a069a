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
