import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconAction } from '@/src/components/controls/buttons'
import { MiniPlayer } from '@/src/components/items/MiniPlayer'
import { KeepAwake } from '@/src/components/KeepAwake'
import { Toolbar } from '@/src/components/Screen'
import { useDirection } from '@/src/context/Interface'
import { useScreenReader, useSettings } from '@/src/hooks/observed'
import { useReaderVisit } from '@/src/hooks/readerVisit'
import { useBackPress } from '@/src/hooks/useBackPress'
import { useReaderOrder } from '@/src/hooks/useReaderOrder'
import { useSteadyItem } from '@/src/hooks/useSteadyItem'
import { layout } from '@/src/theme/layout'
import type { Band } from '@/src/types/page'

import { Bars } from './Bars'
import { Pager, type PagerHandle } from './Pager'
import { ReaderPage } from './ReaderPage'
import { type Selection, SelectionBar } from './SelectionBar'
import { BOTTOM_BAR_HEIGHT, BottomBar, TOP_BAR_HEIGHT, TopBar } from './toolbars'

type Scrolled = Partial<Record<string, { isPastHeadline: boolean; isReadingOn: boolean }>>

export function ReaderScreen(): ReactNode {
  const { t } = useTranslation()
  const [{ stayAwake }] = useSettings()
  const direction = useDirection()
  const isFocused = useIsFocused()
  const safeArea = useSafeAreaInsets()
  const hasScreenReader = useScreenReader()
  const { id: openedId } = useLocalSearchParams<{ id: string }>()
  const [currentId, settleOn] = useReaderVisit(openedId)
  const [scrolled, setScrolled] = useState<Scrolled>({})
  const [anySelection, setSelection] = useState<Selection | null>(null)
  const [isFullScreen, setFullScreen] = useState(false)
  const [bottomHeight, setBottomHeight] = useState(BOTTOM_BAR_HEIGHT + safeArea.bottom)
  const sidewaysBands = useSharedValue<Band[]>([])
  const pager = useRef<PagerHandle>(null)
  const ids = useReaderOrder(openedId, currentId)
  const item = useSteadyItem(currentId)
  const selection = anySelection?.itemId === currentId ? anySelection : null
  const areBarsAway = !hasScreenReader && !!scrolled[currentId]?.isReadingOn
  const turn = (pages: 1 | -1): void => pager.current?.turn(pages)
  const leaveFullScreen = (): void => setFullScreen(false)
  useBackPress(isFullScreen && isFocused ? leaveFullScreen : null)

  const bottomBar = selection ? (
    <SelectionBar {...selection} />
  ) : (
    <BottomBar
      item={item}
      isFirst={currentId === ids[0]}
      isLast={currentId === ids.at(-1)}
      onTurn={turn}
      onFullScreen={() => setFullScreen(true)}
    />
  )

  return (
    <View style={[layout.fill, styles.screen, { paddingTop: safeArea.top }]}>
      {stayAwake && isFocused && <KeepAwake />}
      {isFullScreen && <StatusBar hidden={isFocused} />}
      <Pager
        key={direction}
        ref={pager}
        ids={ids}
        currentId={currentId}
        sidewaysBands={sidewaysBands}
        onSettle={settleOn}
        renderPage={(id) => (
          <ReaderPage
            itemId={id}
            isCurrent={id === currentId}
            insets={{ top: isFullScreen ? 0 : TOP_BAR_HEIGHT, bottom: bottomHeight }}
            sidewaysBands={sidewaysBands}
            onScroll={(state) => setScrolled((all) => ({ ...all, [id]: state }))}
            onSelect={(next) => setSelection((last) => next ?? (last?.itemId === id ? null : last))}
            onArrowKey={(side) => turn((side === 'right') === (direction === 'ltr') ? 1 : -1)}
          />
        )}
      />
      <Bars
        isTopAway={areBarsAway}
        isBottomAway={areBarsAway && !selection}
        onBottomHeight={setBottomHeight}
        top={!isFullScreen && (item ? <TopBar item={item} showsTitle={!!scrolled[currentId]?.isPastHeadline} /> : <Toolbar title={null} />)}
        bottom={
          (!isFullScreen || selection) && (
            <>
              {!isFullScreen && <MiniPlayer />}
              {bottomBar}
            </>
          )
        }
        floating={
          isFullScreen && (
            <IconAction
              mode="contained-tonal"
              icon="fullscreen-exit"
              label={t('reader.exitFullScreen')}
              onPress={leaveFullScreen}
              style={styles.exit}
            />
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({ screen: { overflow: 'hidden' }, exit: { marginHorizontal: 12, marginVertical: 8 } })
