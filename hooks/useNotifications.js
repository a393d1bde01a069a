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
