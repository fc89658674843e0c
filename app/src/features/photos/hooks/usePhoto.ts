import { useQuery } from '@tanstack/react-query';

import type { PhotoSize } from '@consign/domain/photos/schemas';

import { SERVER_DATA } from '@app/api/query-client';

import { loadPhoto } from '../photo-files';

/** A photo's picture, once it is there. */
export function usePhoto(
  id: string | undefined,
  size: PhotoSize,
): string | undefined {
  return useQuery({
    queryKey: [SERVER_DATA, 'photo', id, size],
    queryFn: () => loadPhoto(id ?? '', size),
    enabled: id !== undefined,
    // A picture never changes. One that failed is asked for again at the next refresh.
    staleTime: query => (query.state.data ? 'static' : 0),
    gcTime: 10_000,
  }).data;
}
