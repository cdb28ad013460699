import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDownloadActions } from '@/src/components/downloads/useDownloadAction'
import { useBulkMarks } from '@/src/hooks/marks'
import { usePlayedMarks } from '@/src/hooks/shows'
import { useUpNextEditor } from '@/src/hooks/upNext'
import { useSelectionFacts } from '@/src/hooks/useSelection'
import type { RowMark } from '@/src/types/lists'

import { type Filter, FilterBar } from './FilterBar'

/** What can be done with the selected items. Each action ends the selection. */
export function SelectionBar({ ids, mark, onDone }: { ids: string[]; mark?: RowMark; onDone(): void }): ReactNode {
  const { t } = useTranslation()
  const { setRead, setStarred } = useBulkMarks()
  const { setPlayed } = usePlayedMarks()
  const { download } = useDownloadActions(ids)
  const { addAll } = useUpNextEditor()
  const facts = useSelectionFacts(ids)
  if (!facts) return <FilterBar filters={[]} />

  const { hasUnread, hasUnplayed, hasUnstarred, episodeIds } = facts
  const actions: Filter[] = [
    mark === 'played' && episodeIds.length > 0
      ? { label: t(hasUnplayed ? 'podcasts.markPlayed' : 'podcasts.markUnplayed'), onPress: () => setPlayed(ids, hasUnplayed) }
      : { label: t(hasUnread ? 'item.markRead' : 'item.markUnread'), onPress: () => setRead(ids, hasUnread) },
    { label: t(hasUnstarred ? 'item.star' : 'item.unstar'), onPress: () => setStarred(ids, hasUnstarred) },
    download,
    ...(episodeIds.length > 0 ? [{ label: t('upNext.playLast'), onPress: () => addAll(episodeIds) }] : [])
  ]
  const ending = ({ label, onPress }: Filter): Filter => ({
    label,
    onPress() {
      onPress()
      onDone()
    }
  })
  return <FilterBar filters={actions.map(ending)} />
}
