import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useImageFile } from './useImageFile';

const SLOW_DOWNLOAD_DELAY = 4000;

/** Loads the plan of `floor`. `problem` is `'slow'`, `'failed'` or null. */
export function usePlanImage({ mapImageUrl, matchAppColours }) {
  const queryClient = useQueryClient();
  const { data: fileUri, isPending, isError } = useImageFile(mapImageUrl);
  const [failure, setFailure] = useState(null);
  const failureKind = failure?.url === mapImageUrl ? failure.kind : null;

  useEffect(() => {
    if (!isPending || failureKind) return undefined;
    const markSlow = () => setFailure({ url: mapImageUrl, kind: 'slow' });
    const timer = setTimeout(markSlow, SLOW_DOWNLOAD_DELAY);
    return () => clearTimeout(timer);
  }, [isPending, failureKind, mapImageUrl]);

  function getProblem() {
    if ((isError && !fileUri) || failureKind === 'unreadable') return 'failed';
    return isPending ? failureKind : null;
  }

  const uri = failureKind === 'unreadable' ? undefined : fileUri;
  return {
    uri,
    isLight: Boolean(uri) && !matchAppColours,
    problem: getProblem(),
    markUnreadable: () => setFailure({ url: mapImageUrl, kind: 'unreadable' }),
    retry() {
      setFailure(null);
      // Unlike a refetch, a reset also abandons a download that is still running.
      queryClient.resetQueries({ queryKey: ['imageFile', mapImageUrl] });
    },
  };
}
