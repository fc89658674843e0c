import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PickedFile } from '../pick-table-file';

/** How the server reads a file with these choices. It is read again only when they change. */
export function useFilePreview<Reply>(
  file: PickedFile,
  choices: object,
  read: () => Promise<Reply>,
): UseQueryResult<Reply> {
  return useQuery({
    queryKey: ['file-preview', file.id, choices],
    queryFn: read,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
