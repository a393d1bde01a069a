import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';

/** Downloads the server image at `path` once. `data` is a local URI that also works offline. */
export function useImageFile(path) {
  const api = useApi();
  const { files } = useServices();
  return useQuery({
    queryKey: ['imageFile', path],
    queryFn: () => files.downloadFile(api.resolveUrl(path), api.headers),
    enabled: Boolean(path),
    staleTime: Infinity,
  });
}
