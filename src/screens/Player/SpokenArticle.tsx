import type { ReactNode } from 'react'
import { Text as Span, StyleSheet } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'

import { OutsideText } from '@/src/components/Text'
import { useScript } from '@/src/hooks/episodeGuide'
import { usePlayer, useSpokenSentence } from '@/src/hooks/playback'
import type { SpokenSentence } from '@/src/types/playback'
import type { Item } from '@/src/types/records'

import { PlayerPage } from './PlayerPage'

function paragraphsOf(sentences: SpokenSentence[] = []): SpokenSentence[][] {
  const paragraphs: SpokenSentence[][] = []
  for (const sentence of sentences) {
    if (sentence.paragraph === paragraphs.at(-1)?.[0].paragraph) paragraphs.at(-1)?.push(sentence)
    else if (sentence.paragraph >= 0) paragraphs.push([sentence])
  }
  return paragraphs
}

/** The voice goes on from it when it is tapped. */
function Paragraph({ itemId, sentences }: { itemId: string; sentences: SpokenSentence[] }): ReactNode {
  const { colors } = useTheme()
  const { readAloud } = usePlayer()
  const spokenAtSec = useSpokenSentence(itemId)?.startSec
  const marked = { color: colors.onSecondaryContainer, backgroundColor: colors.secondaryContainer }
  return (
    <TouchableRipple role="button" onPress={() => readAloud(itemId, sentences[0].paragraph)}>
      <OutsideText isParagraph text={sentences[0].text} variant="bodyLarge" style={styles.paragraph}>
        {sentences.map(({ text, startSec }) => (
          <Span key={startSec}>
            <Span style={startSec === spokenAtSec && marked}>{text}</Span>{' '}
          </Span>
        ))}
      </OutsideText>
    </TouchableRipple>
  )
}

export function SpokenArticle({ item }: { item: Item }): ReactNode {
  const script = useScript(item)
  const paragraphs = paragraphsOf(script?.sentences)
  const spoken = useSpokenSentence(item.id)?.paragraph
  return (
    <PlayerPage
      playable={{
        ...item,
        isSpoken: true,
        chapters: [],
        durationSec: Math.round(script?.durationSec ?? 0),
        playPositionSec: script?.positionSec ?? 0
      }}
      rows={paragraphs}
      rowType="paragraph"
      currentRow={Math.max(
        paragraphs.findIndex(([first]) => first.paragraph === spoken),
        0
      )}
      renderRow={(index) => <Paragraph itemId={item.id} sentences={paragraphs[index]} />}
    />
  )
}

const styles = StyleSheet.create({ paragraph: { paddingHorizontal: 16, paddingVertical: 12 } })
