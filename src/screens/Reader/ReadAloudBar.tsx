import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { IconAction } from '@/src/components/controls/buttons'
import { OutsideText } from '@/src/components/Text'
import { useServices } from '@/src/context/Services'
import { useObserved } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { layout } from '@/src/theme/layout'

import { KeepAwake } from './KeepAwake'

export function ReadAloudBar(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { readAloud } = useServices()
  const attempt = useAttempt()
  const reading = useObserved(readAloud)
  if (!reading) return null

  return (
    <View role="region" aria-label={t('reader.readAloud')} style={{ backgroundColor: colors.secondaryContainer }}>
      {/* The voice cannot be relied on once the screen sleeps. */}
      {reading.speaking && <KeepAwake />}
      <View style={[layout.row, layout.column, styles.bar]}>
        <OutsideText tone="onSecondaryContainer" numberOfLines={2} style={layout.fill}>
          {reading.sentences[reading.index]}
        </OutsideText>
        {reading.speaking ? (
          <IconAction icon="pause" label={t('reader.pauseReading')} onPress={readAloud.pause} />
        ) : (
          <IconAction icon="play" label={t('reader.resumeReading')} onPress={() => attempt(readAloud.resume())} />
        )}
        <IconAction icon="close" label={t('reader.stopReading')} onPress={readAloud.stop} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ bar: { minHeight: 60, paddingStart: 16, paddingEnd: 4 } })
