import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { IconAction } from '@/src/components/controls/buttons'
import { MiniPlayer } from '@/src/components/items/MiniPlayer'
import { KeepAwake } from '@/src/components/KeepAwake'
import { Floating } from '@/src/components/overlays/Floating'
import { Toolbar } from '@/src/components/Screen'
import { useDirection } from '@/src/context/Interface'
import { useServices } from '@/src/context/Services'
import { getItem } from '@/src/core/db/items'
import { useSettings } from '@/src/hooks/observed'
import { useBackPress } from '@/src/hooks/useBackPress'
import { useReaderOrder } from '@/src/hooks/useReaderOrder'
import { useSteadyItem } from '@/src/hooks/useSteadyItem'
import { layout } from '@/src/theme/layout'
import { SECOND } from '@/src/utils/time'

import { Pager, type PagerHandle } from './Pager'
import { ReaderPage } from './ReaderPage'
import { BottomBar, TopBar } from './toolbars'

const KEEP_AFTER = 5 * SECOND
const HEADLINE_GONE_AT = 280

/** Marks the page that has settled as read, and queues it for download if it stays open. */
function useVisit(itemId: string): void {
  const { db, reader, clock, errors } = useServices()
  useEffect(() => {
    reader.open(itemId).catch(errors.emit)
    return clock.after(KEEP_AFTER, () =>
      getItem(db, itemId)
        .then((item) => item && reader.keep(item))
        .catch(errors.emit)
    )
  }, [itemId, db, reader, clock, errors])
  useEffect(() => () => void reader.close().catch(errors.emit), [reader, errors])
}

export function ReaderScreen(): ReactNode {
  const { t } = useTranslation()
  const { gestures } = useServices()
  const [{ stayAwake }] = useSettings()
  const isFocused = useIsFocused()
  const { id: openedId } = useLocalSearchParams<{ id: string }>()
  const [currentId, setCurrentId] = useState(openedId)
  const [scrolledIds, setScrolledIds] = useState<string[]>([])
  const [isFullScreen, setFullScreen] = useState(false)
  const pager = useRef<PagerHandle>(null)
  const ids = useReaderOrder(openedId, currentId)
  const item = useSteadyItem(currentId)
  const leaveFullScreen = (): void => setFullScreen(false)
  useVisit(currentId)
  useBackPress(isFullScreen && isFocused ? leaveFullScreen : null)

  function followScroll(id: string, offset: number): void {
    gestures.notice()
    const isScrolled = offset > HEADLINE_GONE_AT
    setScrolledIds((all) => (all.includes(id) === isScrolled ? all : isScrolled ? [...all, id] : all.filter((other) => other !== id)))
  }

  return (
    <SafeAreaView edges={isFullScreen ? ['top', 'bottom'] : []} style={layout.fill}>
      {stayAwake && isFocused && <KeepAwake />}
      {isFullScreen ? (
        <StatusBar hidden={isFocused} />
      ) : item ? (
        <TopBar item={item} showsTitle={scrolledIds.includes(currentId)} />
      ) : (
        <Toolbar title={null} />
      )}
      <View style={layout.fill}>
        <Pager
          key={useDirection()}
          ref={pager}
          ids={ids}
          currentId={currentId}
          onSettle={setCurrentId}
          renderPage={(id) => (
            <ReaderPage
              itemId={id}
              isCurrent={id === currentId}
              isFullScreen={isFullScreen}
              onScroll={(offset) => followScroll(id, offset)}
            />
          )}
        />
        <Floating>
          {isFullScreen && (
            <IconAction
              mode="contained-tonal"
              icon="fullscreen-exit"
              label={t('reader.exitFullScreen')}
              onPress={leaveFullScreen}
              style={styles.exit}
            />
          )}
        </Floating>
      </View>
      {!isFullScreen && <MiniPlayer />}
      {!isFullScreen && (
        <BottomBar
          item={item}
          isFirst={currentId === ids[0]}
          isLast={currentId === ids.at(-1)}
          onTurn={(pages) => pager.current?.turn(pages)}
          onFullScreen={() => setFullScreen(true)}
        />
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ exit: { marginHorizontal: 12, marginVertical: 8 } })
