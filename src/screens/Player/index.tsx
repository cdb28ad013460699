import { FlashListWithHeaders } from '@codeherence/react-native-header'
import type { FlashListRef } from '@shopify/flash-list'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { SafeAreaView } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { type NoteBlock, notesOf } from '@/src/core/articles/notes'
import { sanitizeArticle } from '@/src/core/articles/sanitize'
import { ChipGroup } from '@/src/components/controls/Chips'
import { EmptyState } from '@/src/components/EmptyState'
import { MiniPlayer } from '@/src/components/items/MiniPlayer'
import { openPlayer } from '@/src/components/items/openPlayer'
import { Floating } from '@/src/components/overlays/Floating'
import { CoveringScreen } from '@/src/components/Screen'
import { Text } from '@/src/components/Text'
import { useServices } from '@/src/context/Services'
import { getBody } from '@/src/core/db/texts'
import { useItem } from '@/src/hooks/items'
import { useIsOffline, useObservedPart } from '@/src/hooks/observed'
import { useStored } from '@/src/hooks/useStored'
import { type EpisodeGuide, indexAt } from '@/src/core/playback/extras'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

import { Cover, PlayerToolbar } from './headers'
import { ChapterRow, Note, TimedRow } from './passages'
import { TransportCard } from './TransportCard'
import { useFollowing } from './useFollowing'
import { usePosition } from './usePosition'

const PARTS = ['notes', 'chapters', 'transcript'] as const
const COVER_TO_PLAY_BUTTON = 64

function useGuide({ id, feedId, cachedState, durationSec }: Item): EpisodeGuide & { notes: NoteBlock[] | undefined } {
  const { extras } = useServices()
  const notes = useStored(['notes', id, durationSec], [], async (db) => {
    const body = await getBody(db, id)
    return body?.contentHtml ? notesOf(sanitizeArticle(body.contentHtml, body.baseUrl), durationSec) : []
  })
  const { data } = useQuery({
    queryKey: ['guide', id, useIsOffline(), cachedState === 'cached'],
    queryFn: () => extras.load({ id, feedId }),
    placeholderData: keepPreviousData
  })
  return { notes, chapters: data?.chapters ?? [], cues: data?.cues ?? [] }
}

function Episode({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { notes, chapters, cues } = useGuide(item)
  const [part, setPart] = useState<(typeof PARTS)[number]>('notes')
  const rows = { notes: notes ?? [], chapters, transcript: cues }
  const list = useRef<FlashListRef<unknown>>(null)
  const currentCue = usePosition(item, (positionSec) => (part === 'transcript' ? Math.max(indexAt(cues, positionSec), 0) : null))
  useFollowing(list, currentCue)
  const [areControlsGone, setControlsGone] = useState(false)
  const wereGone = useSharedValue(false)
  const coverHeight = useSharedValue(0)
  const isAnotherLoaded = useObservedPart(useServices().playback, (now) => !!now && now.itemId !== item.id)

  function followScroll({ contentOffset }: { contentOffset: { y: number } }): void {
    'worklet'
    const areGone = contentOffset.y > coverHeight.get() + COVER_TO_PLAY_BUTTON
    if (areGone === wereGone.get()) return
    wereGone.set(areGone)
    scheduleOnRN(setControlsGone, areGone)
  }

  function showControlsOf(itemId: string): void {
    if (itemId === item.id) list.current?.scrollToOffset({ offset: 0 })
    else openPlayer(itemId)
  }

  function renderRow({ index }: { index: number }): ReactElement {
    if (part === 'notes') return <Note itemId={item.id} block={rows.notes[index]} />
    if (part === 'chapters') return <ChapterRow item={item} chapters={chapters} index={index} />
    const { speaker, ...cue } = cues[index]
    return <TimedRow itemId={item.id} cue={speaker === cues[index - 1]?.speaker ? cue : cues[index]} isCurrent={index === currentCue} />
  }

  const choices = PARTS.filter((value) => value === 'notes' || rows[value].length > 0).map((value) => ({
    value,
    label: t(`player.${value}`)
  }))
  return (
    <SafeAreaView edges={['bottom']} style={layout.fill}>
      <View style={[layout.fill, layout.column]}>
        <FlashListWithHeaders<unknown>
          ref={list}
          data={rows[part]}
          renderItem={renderRow}
          getItemType={() => part}
          maintainVisibleContentPosition={{ disabled: true }}
          disableAutoFixScroll
          disableLargeHeaderFadeAnim
          headerFadeInThreshold={0.85}
          onLargeHeaderLayout={({ height }) => coverHeight.set(height)}
          onScrollWorklet={followScroll}
          HeaderComponent={(props) => <PlayerToolbar {...props} item={item} />}
          LargeHeaderComponent={(props) => <Cover {...props} item={item} />}
          LargeHeaderSubtitleComponent={() => (
            <View style={styles.controls}>
              <TransportCard item={item} chapters={chapters} />
              {choices.length > 1 && <ChipGroup choices={choices} isSelected={(value) => value === part} onSelect={setPart} />}
            </View>
          )}
          ListFooterComponent={
            <Text tone="onSurfaceVariant" style={[layout.padded, layout.centredText]}>
              {part === 'notes' && notes?.length === 0 && t('player.noNotes')}
            </Text>
          }
        />
        <Floating />
      </View>
      {(areControlsGone || isAnotherLoaded) && <MiniPlayer onOpen={showControlsOf} />}
    </SafeAreaView>
  )
}

/** Turns the screen to the next episode when the one that it shows gives way to it. */
function useAdvance(id: string): void {
  const { playback } = useServices()
  const navigation = useNavigation<{ setParams(params: { id: string }): void }>()
  useEffect(() => {
    let lastId = playback.get()?.itemId
    return playback.subscribe((now) => {
      if (lastId === id && now && now.itemId !== id) navigation.setParams({ id: now.itemId })
      lastId = now?.itemId
    })
  }, [id, playback, navigation])
}

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const item = useItem(id)
  useAdvance(id)
  if (item) return <Episode key={id} item={item} />
  return <CoveringScreen title={null}>{item === null && <EmptyState icon="file-hidden" title={t('item.gone')} />}</CoveringScreen>
}

const styles = StyleSheet.create({ controls: { gap: 6, paddingBottom: 6 } })
