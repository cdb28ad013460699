import { FlashListWithHeaders } from '@codeherence/react-native-header'
import type { FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { SafeAreaView } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { MiniPlayer } from '@/src/components/items/MiniPlayer'
import { openPlayer } from '@/src/components/items/openPlayer'
import { Floating } from '@/src/components/overlays/Floating'
import { Text } from '@/src/components/Text'
import { useNowPlaying } from '@/src/hooks/playback'
import { layout } from '@/src/theme/layout'

import { Cover } from './Cover'
import type { Playable } from './playable'
import { PlayerToolbar } from './PlayerToolbar'
import { TransportCard } from './TransportCard'
import { useFollowing } from './useFollowing'

/** From the Play button down to the foot of the header. */
const BELOW_PLAY_BUTTON = 90
const LOWEST_STACKED_SCREEN = 500

interface Props {
  playable: Playable
  rows: unknown[]
  rowType: string
  /** The row to keep in view as it moves on, or null. */
  currentRow: number | null
  renderRow(index: number): ReactElement
  footnote?: string | false
  /** Between the controls and the rows. */
  children?: ReactNode
}

/** The cover and the controls, which scroll away above a list. The mini-player then takes their place. */
export function PlayerPage({ playable, rows, rowType, currentRow, renderRow, footnote, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions()
  const isSideBySide = height < LOWEST_STACKED_SCREEN && width > height
  const list = useRef<FlashListRef<unknown>>(null)
  useFollowing(list, currentRow)
  const [areControlsGone, setControlsGone] = useState(false)
  const wereGone = useSharedValue(false)
  const headerHeight = useSharedValue(Infinity)
  const isAnotherLoaded = useNowPlaying((now) => !!now && now.itemId !== playable.id)

  function followScroll({ contentOffset }: { contentOffset: { y: number } }): void {
    'worklet'
    const areGone = contentOffset.y > headerHeight.get() - BELOW_PLAY_BUTTON
    if (areGone === wereGone.get()) return
    wereGone.set(areGone)
    scheduleOnRN(setControlsGone, areGone)
  }

  function showControlsOf(itemId: string): void {
    if (itemId === playable.id) list.current?.scrollToOffset({ offset: 0 })
    else openPlayer(itemId)
  }

  return (
    <SafeAreaView edges={['bottom']} style={layout.fill}>
      <View style={[layout.fill, layout.column]}>
        <FlashListWithHeaders<unknown>
          ref={list}
          data={rows}
          renderItem={({ index }) => renderRow(index)}
          getItemType={() => rowType}
          maintainVisibleContentPosition={{ disabled: true }}
          disableAutoFixScroll
          disableLargeHeaderFadeAnim
          headerFadeInThreshold={0.6}
          onLargeHeaderLayout={(header) => headerHeight.set(header.height)}
          onScrollWorklet={followScroll}
          HeaderComponent={(props) => <PlayerToolbar {...props} item={playable} />}
          LargeHeaderComponent={(props) => (
            <View style={[styles.header, isSideBySide && layout.row]}>
              <View style={isSideBySide && layout.fill}>
                <Cover {...props} item={playable} isBesideControls={isSideBySide} />
              </View>
              <View style={isSideBySide && styles.besideCover}>
                <TransportCard item={playable} />
              </View>
            </View>
          )}
          LargeHeaderSubtitleComponent={() => <View style={styles.between}>{children}</View>}
          ListFooterComponent={
            <Text tone="onSurfaceVariant" style={[layout.padded, layout.centredText]}>
              {footnote}
            </Text>
          }
        />
        <Floating />
      </View>
      {(areControlsGone || isAnotherLoaded) && <MiniPlayer onOpen={showControlsOf} />}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: 16 },
  besideCover: { flex: 1, minWidth: 288 },
  between: { paddingVertical: 6 }
})
