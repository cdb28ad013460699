import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ChipGroup } from '@/src/components/controls/Chips'
import { HighlightRow } from '@/src/components/highlights/HighlightRow'
import { useEpisodeGuide, useShowNotes } from '@/src/hooks/episodeGuide'
import { useHighlightsOf } from '@/src/hooks/highlights'
import { usePlayer, usePosition } from '@/src/hooks/playback'
import type { Item } from '@/src/types/records'
import { directionOf } from '@/src/utils/direction'
import { indexAt } from '@/src/utils/listening'

import { ChapterRow, CueRow, Note } from './passages'
import { PlayerPage } from './PlayerPage'

const PARTS = ['notes', 'chapters', 'transcript', 'bookmarks'] as const

export function Episode({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const notes = useShowNotes(item)
  const { chapters, cues } = useEpisodeGuide(item)
  const { play } = usePlayer()
  const bookmarks = useHighlightsOf(item.id)?.filter(({ atSec }) => atSec !== null) ?? []
  const [chosen, setPart] = useState<(typeof PARTS)[number]>('notes')
  const rows = { notes: notes ?? [], chapters, transcript: cues, bookmarks }
  const part = rows[chosen].length > 0 ? chosen : 'notes'
  const currentCue = usePosition(item, (positionSec) => (part === 'transcript' ? Math.max(indexAt(cues, positionSec), 0) : null))
  const choices = PARTS.filter((value) => value === 'notes' || rows[value].length > 0).map((value) => ({
    value,
    label: t(`player.${value}`)
  }))

  function renderRow(index: number): ReactElement {
    if (part === 'notes') return <Note itemId={item.id} block={rows.notes[index]} />
    if (part === 'chapters') return <ChapterRow item={item} chapters={chapters} index={index} />
    if (part === 'bookmarks') return <HighlightRow highlight={bookmarks[index]} onOpen={() => play(item.id, bookmarks[index].atSec ?? 0)} />
    const { speaker, ...cue } = cues[index]
    return (
      // A transcript is running text, which starts on its own side.
      <View style={{ direction: directionOf(cues[0].text) ?? undefined }}>
        <CueRow itemId={item.id} cue={speaker === cues[index - 1]?.speaker ? cue : cues[index]} isCurrent={index === currentCue} />
      </View>
    )
  }

  return (
    <PlayerPage
      playable={{ ...item, chapters, isSpoken: false }}
      rows={rows[part]}
      rowType={part}
      currentRow={currentCue}
      renderRow={renderRow}
      footnote={part === 'notes' && notes?.length === 0 && t('player.noNotes')}>
      {choices.length > 1 && <ChipGroup choices={choices} isSelected={(value) => value === part} onSelect={setPart} />}
    </PlayerPage>
  )
}
