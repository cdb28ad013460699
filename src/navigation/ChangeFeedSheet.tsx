import { type ReactNode, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { ChipGroup, type Choice } from '@/src/components/controls/Chips'
import { SearchField } from '@/src/components/controls/fields'
import { Sheet, useCloseSheet } from '@/src/components/overlays/Sheet'
import { Text } from '@/src/components/Text'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import { useUnreadCounts } from '@/src/hooks/lists'
import { layout } from '@/src/theme/layout'
import { type FeedScope, totalOf } from '@/src/types/lists'
import type { Feed } from '@/src/types/records'
import { fold } from '@/src/utils/fold'
import { groupBy } from '@/src/utils/groupBy'
import { keyOfScope } from '@/src/utils/scopeKey'

const RECENT_COUNT = 4
const MOST_CHIPS = 80
const FEWEST_IN_A_GROUP = RECENT_COUNT + 1
const FIRST_GROUPS = 4

interface Props {
  current: FeedScope
  onChange(scope: FeedScope): void
}

interface Group {
  title?: string
  choices: Choice<FeedScope>[]
}

/** The recent feeds and then each folder's, or with typed text whichever have it in their names. Those with something unread come first. */
function useGroups(typed: string): Group[] {
  const { t } = useTranslation()
  const unreadIn = useUnreadCounts()
  const folders = useFolders() ?? []
  const allFeeds = useFeeds() ?? []
  const choice = (value: FeedScope, label: string): Choice<FeedScope> => ({ value, label, count: unreadIn && totalOf(unreadIn(value)) })
  const ofFeed = ({ id, title }: Feed): Choice<FeedScope> => choice({ kind: 'feed', id }, title)
  const unreadFirst = (feeds: Feed[] = []): Choice<FeedScope>[] =>
    feeds.map(ofFeed).sort((one, other) => Number(!one.count) - Number(!other.count))

  const words = fold(typed).split(/\s+/).filter(Boolean)
  if (words.length > 0) {
    const every = [...folders.map(({ id, name }) => choice({ kind: 'folder', id }, name)), ...unreadFirst(allFeeds)]
    return [{ choices: every.filter(({ label }) => words.every((word) => fold(label).includes(word))) }]
  }

  const feeds = allFeeds.filter(({ hidden }) => !hidden)
  const members = groupBy(feeds, ({ folderId }) => folderId)
  const recent = feeds.filter(({ openedAt }) => openedAt).sort((one, other) => (other.openedAt ?? 0) - (one.openedAt ?? 0))
  return [
    { title: t('list.recent'), choices: [choice({ kind: 'all' }, t('feeds.allItems')), ...recent.slice(0, RECENT_COUNT).map(ofFeed)] },
    ...folders.map(({ id, name }) => ({
      title: name,
      choices: [choice({ kind: 'folder', id }, t('folders.whole')), ...unreadFirst(members.get(id))]
    })),
    { title: t(folders.length > 0 ? 'folders.none' : 'feeds.title'), choices: unreadFirst(members.get(null)) }
  ]
}

function FeedChips({ current, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const close = useCloseSheet()
  const { height } = useWindowDimensions()
  const [typed, setTyped] = useState<string | null>(null)
  const groups = useGroups(useDeferredValue(typed ?? ''))
  // With many folders, the sheet opens on a screenful and the rest follows.
  const isComplete = useDeferredValue(true, false)
  const chipCount = groups.reduce((sum, { choices }) => sum + choices.length, 0)
  const foldAfter = chipCount > MOST_CHIPS ? Math.max(Math.floor(MOST_CHIPS / groups.length), FEWEST_IN_A_GROUP) : undefined

  return (
    // Once the field is in use the sheet keeps its full height, or it would shrink to its few chips behind the keyboard.
    <View style={typed !== null && { minHeight: height }}>
      <SearchField label={t('list.filterFeeds')} value={typed ?? ''} onChangeText={setTyped} onFocus={() => setTyped(typed ?? '')} />
      {chipCount === 0 && (
        <Text tone="onSurfaceVariant" style={layout.padded}>
          {t('search.empty')}
        </Text>
      )}
      {(isComplete ? groups : groups.slice(0, FIRST_GROUPS)).map((group, index) => (
        <ChipGroup
          key={index}
          {...group}
          foldAfter={foldAfter}
          isSelected={(scope) => keyOfScope(scope) === keyOfScope(current)}
          onSelect={(scope) => {
            close()
            onChange(scope)
          }}
        />
      ))}
    </View>
  )
}

export function ChangeFeedSheet(props: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet title={t('list.changeFeed')}>
      <FeedChips {...props} />
    </Sheet>
  )
}
