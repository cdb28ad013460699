import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { IconAction } from '@/src/components/controls/buttons'
import { Chip, ChipGroup } from '@/src/components/controls/Chips'
import { Sheet, useCloseSheet } from '@/src/components/overlays/Sheet'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useFeed } from '@/src/hooks/feeds'
import { useObserved, useObservedPart } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useNow } from '@/src/hooks/useNow'
import { SPEEDS } from '@/src/core/playback/playback'
import { SLEEP_MINUTES } from '@/src/core/playback/sleepTimer'
import type { Chapter, Item } from '@/src/types/records'
import { MINUTE } from '@/src/utils/time'

import { ChapterRow } from './passages'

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

export function SpeedButton({ feedId }: { feedId: string | null }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { playback } = useServices()
  const attempt = useAttempt()
  const speed = useFeed(feedId)?.speed ?? 1
  const labelOf = (value: number): string => `${format.number(value)}×`
  const sheet = (
    <Sheet title={t('player.speed')}>
      <SheetChips<number>
        title={t('player.speedHint')}
        choices={SPEEDS.map((value) => ({ value, label: labelOf(value) }))}
        isSelected={(value) => value === speed}
        onSelect={(value) => attempt(playback.setSpeed(feedId, value))}
      />
    </Sheet>
  )
  const name = `${t('player.speed')}, ${labelOf(speed)}`
  return <Chip icon="speedometer" label={labelOf(speed)} accessibilityLabel={name} onPress={() => showOverlay(sheet)} style={styles.chip} />
}

export function SleepButton(): ReactNode {
  const { t } = useTranslation()
  const { playback, clock } = useServices()
  const sleepAt = useObserved(playback.sleepTimer)
  // The player's events keep the count fresh, and while it is paused the clock does.
  useNow()
  const minutesLeft = useObservedPart(playback, () => (typeof sleepAt === 'number' ? Math.ceil((sleepAt - clock.now()) / MINUTE) : 0))
  const label = t('player.sleepTimer')
  const open = (): void =>
    showOverlay(
      <Sheet title={label}>
        <SheetChips<typeof sleepAt>
          choices={[
            { value: null, label: t('player.sleepOff') },
            ...SLEEP_MINUTES.map((value) => ({ value, label: t('units.minutes', { value }) })),
            { value: 'endOfEpisode', label: t('player.endOfEpisode') }
          ]}
          isSelected={(value) => value === sleepAt}
          onSelect={playback.sleepTimer.set}
        />
      </Sheet>
    )

  if (sleepAt === null) return <IconAction icon="power-sleep" label={label} onPress={open} />
  const state = sleepAt === 'endOfEpisode' ? t('player.endOfEpisode') : t('units.minutes', { value: minutesLeft })
  return <Chip mode="flat" icon="power-sleep" label={state} accessibilityLabel={`${label}, ${state}`} onPress={open} style={styles.chip} />
}

function SheetChapters({ item, chapters }: { item: Item; chapters: Chapter[] }): ReactNode {
  const close = useCloseSheet()
  return chapters.map((_, index) => <ChapterRow key={index} item={item} chapters={chapters} index={index} onChosen={close} />)
}

export function ChaptersButton(props: ComponentProps<typeof SheetChapters>): ReactNode {
  const { t } = useTranslation()
  const sheet = (
    <Sheet title={t('player.chapters')}>
      <SheetChapters {...props} />
    </Sheet>
  )
  return <IconAction icon="format-list-numbered" label={t('player.chapters')} onPress={() => showOverlay(sheet)} />
}

const styles = StyleSheet.create({ chip: { borderRadius: 20 } })
