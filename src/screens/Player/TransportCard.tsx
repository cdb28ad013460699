import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'

import { Callout } from '@/src/components/Callout'
import { IconAction } from '@/src/components/controls/buttons'
import { DownloadButton } from '@/src/components/items/DownloadButton'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useServices } from '@/src/context/Services'
import { useIsOffline, useObservedPart } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { SKIP_SEC } from '@/src/core/playback/playback'
import { layout } from '@/src/theme/layout'
import type { Chapter, Item } from '@/src/types/records'

import { ChaptersButton, SleepButton, SpeedButton } from './options'
import { SeekBar } from './SeekBar'

const PLAY_SIZE = 68

export function TransportCard({ item, chapters }: { item: Item; chapters: Chapter[] }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { playback } = useServices()
  const attempt = useAttempt()
  const play = usePlayAction(item.id)
  const state = useObservedPart(playback, (now) => (now?.itemId === item.id ? now.state : 'paused'))
  const needsDownload = useIsOffline() && item.cachedState !== 'cached' && state !== 'playing'

  return (
    <View style={styles.margin}>
      {needsDownload && <Callout icon="cloud-off-outline" text={t('problems.needsDownload')} />}
      {state === 'failed' && !needsDownload && (
        <Callout isError icon="alert" text={t('player.failed')} action={{ label: t('common.retry'), onPress: play.onPress }} />
      )}
      <View style={[styles.card, { backgroundColor: colors.elevation.level2 }]}>
        {/* Time runs to the right in every language. */}
        <View style={{ direction: 'ltr' }}>
          <SeekBar item={item} />
          <View style={[layout.row, styles.transport]}>
            <IconAction
              repeats
              icon="rewind-15"
              size={32}
              label={t('player.skipBack')}
              onPress={() => attempt(playback.skip(item, -SKIP_SEC))}
            />
            <View>
              <IconAction {...play} size={38} iconColor={colors.onPrimary} containerColor={colors.primary} style={styles.play} />
              {state === 'waiting' && (
                <ActivityIndicator aria-label={t('common.loading')} size={PLAY_SIZE} color={colors.inversePrimary} style={styles.waiting} />
              )}
            </View>
            <IconAction
              repeats
              icon="fast-forward-15"
              size={32}
              label={t('player.skipForward')}
              onPress={() => attempt(playback.skip(item, SKIP_SEC))}
            />
          </View>
        </View>
        <View style={[layout.row, styles.options]}>
          <SpeedButton feedId={item.feedId} />
          <SleepButton />
          {chapters.length > 0 && <ChaptersButton item={item} chapters={chapters} />}
          <DownloadButton item={item} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: 16, gap: 12 },
  card: { borderRadius: 24, paddingHorizontal: 12, paddingVertical: 6 },
  transport: { justifyContent: 'center', gap: 28 },
  play: { width: PLAY_SIZE, height: PLAY_SIZE, borderRadius: PLAY_SIZE / 2 },
  waiting: { position: 'absolute', pointerEvents: 'none' },
  options: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 6, paddingStart: 4 }
})
