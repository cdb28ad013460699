import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { Button } from '@/src/components/controls/buttons'
import { CountedProgress } from '@/src/components/Progress'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useReadyTally, useWaitReason } from '@/src/hooks/downloads'
import { usePackStatus } from '@/src/hooks/pack'
import { factLine } from '@/src/locales/format'
import { layout, TARGET_SIZE } from '@/src/theme/layout'

import { PackSheet, usePackAction } from './PackSheet'

function PackLine(): ReactNode {
  const { t } = useTranslation()
  const status = usePackStatus()
  const reason = useWaitReason()
  const pack = usePackAction({ kind: 'all' })
  const details = <Button label={t('pack.details')} onPress={() => showOverlay(<PackSheet />)} />

  if (status?.phase === 'packing') {
    return (
      <View style={[layout.row, styles.line]}>
        <View style={layout.fill}>
          <CountedProgress
            label={t(reason ? `downloads.waiting.${reason}` : 'pack.packing')}
            done={status.total - status.pending}
            total={status.total}
          />
        </View>
        {details}
      </View>
    )
  }
  return (
    <>
      {status?.phase === 'partly' && !status.isReportSeen && (
        <View style={[layout.row, styles.line]}>
          <Text tone="onSurfaceVariant" style={layout.fill}>
            {t('pack.partly')}
          </Text>
          {details}
        </View>
      )}
      <Button mode="contained-tonal" {...pack} style={styles.pack} />
    </>
  )
}

/** What is on the device and has yet to be read or played, with the way to pack more. */
export function ReadyCard(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const tally = useReadyTally()
  const facts =
    tally &&
    factLine(
      tally.articles > 0 && t('units.articles', { count: tally.articles }),
      tally.episodes > 0 && t('units.episodes', { count: tally.episodes }),
      tally.listeningSec > 0 && format.duration(tally.listeningSec).replaceAll(' ', '\u00a0'),
      tally.incomplete > 0 && t('ready.incomplete', { count: tally.incomplete })
    )

  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      <TouchableRipple
        role="button"
        aria-label={`${t('ready.title')}, ${facts || t('ready.nothing')}`}
        onPress={() => router.navigate('/ready')}>
        <View style={[layout.row, styles.summary]}>
          <View style={layout.fill}>
            <Text variant="labelLarge" tone="primary">
              {t('ready.title')}
            </Text>
            <Text variant="bodyLarge">
              {facts ?? ' '}
              {facts === '' && t('ready.nothing')}
            </Text>
          </View>
          <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <PackLine />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: 24, paddingBottom: 12, overflow: 'hidden' },
  summary: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 10, gap: 8 },
  line: { minHeight: TARGET_SIZE, paddingStart: 16, paddingEnd: 8, gap: 8 },
  pack: { marginHorizontal: 12 }
})
