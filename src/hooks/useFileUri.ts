import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'

/** The address at which a view can open a stored file. */
export function useFileUri(path: string | null | undefined): UseQueryResult<string> {
  const { files } = useServices()
  return useQuery({ queryKey: ['fileUri', path], queryFn: () => files.uri(path ?? ''), enabled: !!path })
}
