import { useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';

/** The mutation takes the changed settings. */
export function useUpdateOrganisation() {
  const api = useApi();
  return useApiMutation({
    sendRequest: (body) => api.patch('/admin/organisation', { body }),
    invalidatedKeys: ['me', 'availability', 'spaceSearch'],
  });
}

/** `data` is a list of `import('../api/client').Schemas['TimezoneOption']`. */
export function useTimezones() {
  const api = useApi();
  return useQuery({ queryKey: ['timezones'], queryFn: () => api.get('/admin/timezones') });
}
