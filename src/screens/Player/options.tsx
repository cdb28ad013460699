import { type ComponentProps, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { IconAction } from '@/src/components/controls/buttons'
import { ChipGroup } from '@/src/components/controls/Chips'
import { singleTap } from '@/src/components/controls/singleTap'
import { Sheet, SheetStart, useCloseSheet } from '@/src/components/overlays/Sheet'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useItem } from '@/src/hooks/items'
import { usePosition, useSleepTimer, useSpeed } from '@/src/hooks/playback'
import { TARGET_SIZE } from '@/src/theme/layout'
import type { SleepChoice } from '@/src/types/playback'
import { indexAt, SLEEP_MINUTES, SPEEDS } from '@/src/utils/listening'

import { ChapterRow } from './passages'
import type { Playable } from './playable'

/** One choice ends the sheet. */
function SheetChips<Value>({ onSelect, ...group }: ComponentProps<typeof ChipGroup<Value>>): ReactNode {
  const close = useCloseSheet()
  return (
    <ChipGroup
      {...group}
      onSelect={(value) => {
        close()
        onSelect(value)
      }}
    />
  )
}

export function SpeedButton({ item: { feedId, isSpoken } }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [speed, setSpeed] = useSpeed(isSpoken ? null : feedId)
  const labelOf = (value: number): string => `${format.number(value)}×`
  const sheet = (
    <Sheet title={t('player.speed')}>
      <SheetChips<number>
        title={isSpoken ? undefined : t('player.speedHint')}
        choices={SPEEDS.map((value) => ({ value, label: labelOf(value) }))}
        isSelected={(value) => value === speed}
        onSelect={setSpeed}
      />
    </Sheet>
  )
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${t('player.speed')}, ${labelOf(speed)}`}
      onPress={() => showOverlay(sheet)}
      style={styles.round}>
      <Text variant="titleMedium" tone={speed === 1 ? 'onSurfaceVariant' : 'primary'} maxFontSizeMultiplier={1.2}>
        {labelOf(speed)}
      </Text>
    </TouchableRipple>
  )
}

export function SleepButton({ isSpoken }: { isSpoken: boolean }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { choice, minutesLeft, set } = useSleepTimer()
  const label = t('player.sleepTimer')
  const atEnd = t(isSpoken ? 'player.endOfArticle' : 'player.endOfEpisode')
  const open = (): void =>
    showOverlay(
      <Sheet title={label}>
        <SheetChips<SleepChoice>
          choices={[
            { value: null, label: t('player.sleepOff') },
            ...SLEEP_MINUTES.map((value) => ({ value, label: t('units.minutes', { value }) })),
            { value: 'endOfEpisode', label: atEnd }
          ]}
          isSelected={(value) => value === choice}
          onSelect={set}
        />
      </Sheet>
    )

  if (choice === null) return <IconAction icon="power-sleep" label={label} onPress={open} />
  const state = choice === 'endOfEpisode' ? atEnd : t('units.minutes', { value: minutesLeft })
  // It takes hardly more room once it is set, so the buttons beside it stay on their line.
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}, ${state}`}
      onPress={singleTap({ onPress: open })}
      style={[styles.round, styles.timer, { backgroundColor: colors.secondaryContainer }]}>
      <>
        <Icon source="power-sleep" size={choice === 'endOfEpisode' ? 24 : 18} color={colors.onSecondaryContainer} />
        {choice !== 'endOfEpisode' && (
          <Text variant="labelSmall" tone="onSecondaryContainer" maxFontSizeMultiplier={1.3}>
            {state}
          </Text>
        )}
      </>
    </TouchableRipple>
  )
}

function SheetChapters({ item: asOpened }: { item: Playable }): ReactNode {
  // A seek can be stored just after the sheet has opened.
  const item = { ...asOpened, ...useItem(asOpened.id) }
  const close = useCloseSheet()
  const [openedAt] = useState(usePosition(item, (positionSec) => indexAt(item.chapters, positionSec)))
  return item.chapters.map((_, index) => {
    const row = <ChapterRow key={index} item={item} chapters={item.chapters} index={index} onChosen={close} />
    return index === openedAt ? <SheetStart key={index}>{row}</SheetStart> : row
  })
}

export function ChaptersButton({ item }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const sheet = (
    <Sheet title={t('player.chapters')}>
      <SheetChapters item={item} />
    </Sheet>
  )
  return <IconAction icon="format-list-numbered" label={t('player.chapters')} onPress={() => showOverlay(sheet)} />
}

const styles = StyleSheet.create({
  timer: { borderRadius: 16, paddingHorizontal: 6 },
  round: { minWidth: TARGET_SIZE, height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2, alignItems: 'center', justifyContent: 'center' }
})
