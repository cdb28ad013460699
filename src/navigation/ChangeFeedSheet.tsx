import { type ReactNode, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'

import { ChipGroup, type Choice } from '@/src/components/controls/Chips'
import { Sheet, useCloseSheet } from '@/src/components/overlays/Sheet'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import type { FeedScope } from '@/src/types/lists'
import type { Feed } from '@/src/types/records'

const RECENT_COUNT = 4
const MOST_CHIPS = 80
const FEWEST_IN_A_GROUP = RECENT_COUNT + 1
const FIRST_GROUPS = 4

interface Props {
  current: FeedScope
  onChange(scope: FeedScope): void
}

const keyOf = (scope: FeedScope): string => (scope.kind === 'all' ? scope.kind : scope.kind + scope.id)
const choiceOf = ({ id, title }: Feed): Choice<FeedScope> => ({ value: { kind: 'feed', id }, label: title })

function FeedChips({ current, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const close = useCloseSheet()
  const folders = useFolders() ?? []
  const feeds = useFeeds()?.filter(({ hidden }) => !hidden) ?? []
  // With many folders, the sheet opens on a screenful and the rest follows.
  const isComplete = useDeferredValue(true, false)

  const inFolder = (folderId: string | null): Choice<FeedScope>[] => feeds.filter((feed) => feed.folderId === folderId).map(choiceOf)
  const recent = feeds.filter(({ openedAt }) => openedAt).sort((one, other) => (other.openedAt ?? 0) - (one.openedAt ?? 0))
  const groups: { title: string; choices: Choice<FeedScope>[] }[] = [
    {
      title: t('list.recent'),
      choices: [{ value: { kind: 'all' }, label: t('feeds.allItems') }, ...recent.slice(0, RECENT_COUNT).map(choiceOf)]
    },
    ...folders.map(({ id, name }) => ({
      title: name,
      choices: [{ value: { kind: 'folder', id } as const, label: t('folders.whole') }, ...inFolder(id)]
    })),
    { title: t(folders.length > 0 ? 'folders.none' : 'feeds.title'), choices: inFolder(null) }
  ]
  const foldAfter = feeds.length > MOST_CHIPS ? Math.max(Math.floor(MOST_CHIPS / groups.length), FEWEST_IN_A_GROUP) : undefined

  return (isComplete ? groups : groups.slice(0, FIRST_GROUPS)).map(({ title, choices }, index) => (
    <ChipGroup
      key={index}
      title={title}
      choices={choices}
      foldAfter={foldAfter}
      isSelected={(scope) => keyOf(scope) === keyOf(current)}
      onSelect={(scope) => {
        close()
        onChange(scope)
      }}
    />
  ))
}

export function ChangeFeedSheet(props: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet title={t('list.changeFeed')}>
      <FeedChips {...props} />
    </Sheet>
  )
}
