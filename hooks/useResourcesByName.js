import { keepPreviousData } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 20;

/** Searches the resources of all floors by name as `text` is typed. */
export function useResourcesByName(text) {
  const api = useApi();
  const q = useDebouncedValue(text.trim());
  return usePagedQuery({
    queryKey: ['resources', 'byName', q],
    fetchPage: (cursor) =>
      api.get('/resources', { params: { query: { q, cursor, limit: PAGE_SIZE } } }),
    placeholderData: keepPreviousData,
  });
}
