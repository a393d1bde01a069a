import { useInfiniteQuery } from '@tanstack/react-query';

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * Queries a list of `{items, nextCursor}` pages with `fetchPage(cursor)`. `data` is the first page
 * with the items of all loaded pages.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
