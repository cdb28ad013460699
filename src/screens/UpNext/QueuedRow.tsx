import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'
import Sortable from 'react-native-sortables'

import { type Action, presentActions, screenReaderActions } from '@/src/components/controls/action'
import { IconAction } from '@/src/components/controls/buttons'
import { openPlayer } from '@/src/components/items/openPlayer'
import { useDownloadAction } from '@/src/components/downloads/useDownloadAction'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { ItemArtwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useLines } from '@/src/components/useLines'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useIsOffline } from '@/src/hooks/observed'
import { useUpNextEditor } from '@/src/hooks/upNext'
import { factLine } from '@/src/locales/format'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { QueuedItem } from '@/src/types/playback'
import type { Item } from '@/src/types/records'
import { obstacleOf, timeLeftSec } from '@/src/utils/listening'

function QueuedSheet({ item, edits }: { item: Item; edits: Action[] }): ReactNode {
  return <ActionSheet title={useItemFacts(item).title} actions={[usePlayAction(item.id), ...edits, useDownloadAction(item)]} />
}

interface Props {
  item: QueuedItem
  /** Each is missing at its end of the list. */
  onMoveUp?(): void
  onMoveDown?(): void
}

export function QueuedRow({ item, onMoveUp, onMoveDown }: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const { remove } = useUpNextEditor()
  const { title } = useItemFacts(item)
  const titleLines = useLines(2)
  const time = timeLeftSec(item) > 0 && format.duration(timeLeftSec(item))
  const isBegun = (item.kind === 'article' ? item.readProgress : item.playPositionSec) > 0
  const listeningTime = time && isBegun ? t('player.timeLeft', { time }) : time
  const obstacle = obstacleOf(item, useIsOffline())
  const reason = obstacle && format.reason(obstacle)
  const isArticle = item.kind === 'article'
  const isDownloaded = item.hasMedia
  const label = [
    title,
    item.sourceName,
    listeningTime,
    isArticle && t('reader.readAloud'),
    isDownloaded && t('downloads.state.done'),
    reason
  ]
  const edits = presentActions([
    onMoveUp && { icon: 'arrow-up', label: t('folders.moveUp'), onPress: onMoveUp },
    onMoveDown && { icon: 'arrow-down', label: t('folders.moveDown'), onPress: onMoveDown },
    { icon: 'playlist-remove', label: t('upNext.remove'), onPress: () => remove([item.id]) }
  ])

  return (
    <View role="article" style={[layout.row, { backgroundColor: colors.background }]}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon source="drag-horizontal-variant" size={22} color={colors.onSurfaceVariant} />
        </View>
      </Sortable.Handle>
      <TouchableRipple
        role="button"
        aria-label={label.filter(Boolean).join(', ')}
        {...screenReaderActions(edits)}
        onPress={() => openPlayer(item.id)}
        style={layout.fill}>
        <View style={[layout.row, styles.content]}>
          <ItemArtwork item={item} size={52} />
          <View style={[layout.fill, styles.texts]}>
            <OutsideText variant="titleSmall" numberOfLines={titleLines}>
              {title}
            </OutsideText>
            <View style={[layout.row, styles.facts]}>
              {isArticle && <Icon source="account-voice" size={14} color={colors.primary} />}
              {isDownloaded && <Icon source="check-circle" size={14} color={colors.primary} />}
              <Text variant="bodySmall" tone="onSurfaceVariant" numberOfLines={1} style={layout.shrink}>
                {factLine(listeningTime, item.sourceName)}
              </Text>
            </View>
            {reason && (
              <Text variant="bodySmall" tone={obstacle.code === 'needsDownload' ? 'onSurfaceVariant' : 'error'}>
                {reason}
              </Text>
            )}
          </View>
        </View>
      </TouchableRipple>
      <IconAction
        icon="dots-vertical"
        size={20}
        label={t('common.more')}
        onPress={() => showOverlay(<QueuedSheet item={item} edits={edits} />)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  handle: { width: TARGET_SIZE, height: 72, alignItems: 'center', justifyContent: 'center' },
  content: { minHeight: 76, gap: 12, paddingVertical: 8 },
  texts: { gap: 2 },
  facts: { gap: 4 }
})
