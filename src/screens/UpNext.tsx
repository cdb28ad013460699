import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { IconAction } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { EmptyState } from '@/src/components/EmptyState'
import { DownloadButton } from '@/src/components/items/DownloadButton'
import { openPlayer } from '@/src/components/items/openPlayer'
import { PlayButton } from '@/src/components/items/PlayButton'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { Screen } from '@/src/components/Screen'
import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { placeInUpNext, removeFromUpNext } from '@/src/db/upNext'
import { useUpNext } from '@/src/hooks/items'
import { useAttempt } from '@/src/hooks/useAttempt'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

function QueuedEpisode({ item, place, isLast }: { item: Item; place: number; isLast: boolean }): ReactNode {
  const { t } = useTranslation()
  const { db } = useServices()
  const attempt = useAttempt()
  const moveTo = (target: number): void => attempt(placeInUpNext(db, item.id, target))

  async function remove(): Promise<void> {
    await removeFromUpNext(db, item.id)
    showNotice(t('upNext.removed'), { label: t('common.undo'), onPress: () => moveTo(place) })
  }

  return (
    <View role="article">
      <Row
        label={useItemFacts(item).title}
        labelLines={2}
        description={item.sourceName}
        leading={<ItemArtwork item={item} size={56} />}
        onPress={() => openPlayer(item.id)}
      />
      <View style={[layout.row, styles.buttons]}>
        <View style={styles.play}>
          <PlayButton item={item} fromSec={null} />
        </View>
        <DownloadButton item={item} />
        <IconAction icon="arrow-up" label={t('folders.moveUp')} disabled={place === 0} onPress={() => moveTo(place - 1)} />
        <IconAction icon="arrow-down" label={t('folders.moveDown')} disabled={isLast} onPress={() => moveTo(place + 1)} />
        <IconAction icon="close" label={t('upNext.remove')} onPress={() => attempt(remove())} />
      </View>
      <Divider />
    </View>
  )
}

export function UpNextScreen(): ReactNode {
  const { t } = useTranslation()
  const items = useUpNext()
  return (
    <Screen title={t('upNext.title')}>
      {items && (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => <QueuedEpisode item={item} place={index} isLast={index === items.length - 1} />}
          ListEmptyComponent={<EmptyState icon="playlist-play" title={t('upNext.empty')} hint={t('upNext.emptyHint')} />}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttons: { paddingStart: 16, paddingEnd: 4, marginTop: -4, marginBottom: 4 },
  play: { flex: 1, alignItems: 'flex-start' }
})
