import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { CoveringScreen } from '@/src/components/Screen'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useNowPlaying, usePlayer } from '@/src/hooks/playback'
import { useUpNext, useUpNextEditor } from '@/src/hooks/upNext'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { QueuedItem } from '@/src/types/playback'
import { timeLeftSec } from '@/src/utils/listening'

import { QueuedRow } from './QueuedRow'

// Rows that can be dragged are all drawn, on screen or not.
const ROWS_AT_ONCE = 30

function Summary({ items }: { items: QueuedItem[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { next } = usePlayer()
  const { remove } = useUpNextEditor()
  const isPlayerEmpty = useNowPlaying((now) => !now)
  const totalSec = items.reduce((sum, item) => sum + timeLeftSec(item), 0)
  return (
    <View style={[layout.row, styles.summary]}>
      <Text variant="titleSmall" tone="onSurfaceVariant" style={styles.total}>
        {factLine(t('units.items', { count: items.length }), totalSec > 0 && format.duration(totalSec))}
      </Text>
      <Button label={t('common.clear')} onPress={() => remove(items.map(({ id }) => id))} />
      {isPlayerEmpty && <Button mode="contained" icon="play" label={t('player.play')} onPress={next} />}
    </View>
  )
}

function Queue({ items }: { items: QueuedItem[] }): ReactNode {
  const { t } = useTranslation()
  const { move } = useUpNextEditor()
  const scroller = useAnimatedRef<Animated.ScrollView>()
  const [shownCount, setShownCount] = useState(ROWS_AT_ONCE)

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.list}>
      <Summary items={items} />
      <Sortable.Grid
        // On iOS its gestures stop working once another screen has covered it.
        key={String(useIsFocused())}
        data={items.slice(0, shownCount)}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        // A touch on the handle is never a scroll, however fast it moves off.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragEnd={({ key, fromIndex, toIndex }) => move(key, toIndex - fromIndex, items)}
        renderItem={({ item, index }) => (
          <QueuedRow
            item={item}
            onMoveUp={index > 0 ? () => move(item.id, -1, items) : undefined}
            onMoveDown={index < items.length - 1 ? () => move(item.id, 1, items) : undefined}
          />
        )}
      />
      {items.length > shownCount && <Button label={t('common.showMore')} onPress={() => setShownCount(shownCount + ROWS_AT_ONCE)} />}
    </Animated.ScrollView>
  )
}

export function UpNextScreen(): ReactNode {
  const { t } = useTranslation()
  const items = useUpNext()
  return (
    <CoveringScreen title={t('upNext.title')}>
      {items?.length === 0 ? (
        <EmptyState icon="playlist-play" title={t('upNext.empty')} hint={t('upNext.emptyHint')} />
      ) : (
        items && <Queue items={items} />
      )}
    </CoveringScreen>
  )
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, paddingStart: 16, paddingEnd: 8, paddingBottom: 4 },
  total: { flexGrow: 1 },
  // Room for a snackbar.
  list: { paddingBottom: 72 }
})
