import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

/** A GET of `path`, cached under the key `[path]` and kept on the device. */
export function useApiQuery(path, options) {
  const { api } = useServices();
  return useQuery({ queryKey: [path], queryFn: () => api.get(path), ...options });
}
