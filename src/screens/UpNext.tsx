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
import { useUpNextActions } from '@/src/components/items/useUpNextActions'
import { ItemArtwork } from '@/src/components/Picture'
import { Screen } from '@/src/components/Screen'
import { useUpNext } from '@/src/hooks/items'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

function QueuedEpisode({ item, isFirst, isLast }: { item: Item; isFirst: boolean; isLast: boolean }): ReactNode {
  const { moveUp, moveDown, remove } = useUpNextActions(item.id)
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
        <IconAction {...moveUp} disabled={isFirst} />
        <IconAction {...moveDown} disabled={isLast} />
        <IconAction {...remove} />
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
          renderItem={({ item, index }) => <QueuedEpisode item={item} isFirst={index === 0} isLast={index === items.length - 1} />}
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
