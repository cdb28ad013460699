import type { ReactNode } from 'react'
import { Text as Span, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { directionOf } from '@/src/utils/direction'
import type { NoteBlock } from '@/src/core/articles/notes'
import { Row } from '@/src/components/controls/Row'
import { LinkSheet } from '@/src/components/overlays/LinkSheet'
import { OutsideText, Text } from '@/src/components/Text'
import { useDirection, useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { usePlayer, usePosition } from '@/src/hooks/playback'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import type { Chapter, Cue, Item } from '@/src/types/records'
import { webAddress } from '@/src/utils/address'
import { indexAt } from '@/src/utils/listening'

interface CueRowProps {
  itemId: string
  cue: Cue
  isCurrent: boolean
  onChosen?(): void
}

/** A chapter or a line of the transcript, which plays from its start when tapped. One without a time is only text. */
export function CueRow({ itemId, cue: { startSec, text, speaker }, isCurrent, onChosen }: CueRowProps): ReactNode {
  const { colors } = useTheme()
  const format = useFormat()
  const { play } = usePlayer()
  if (startSec === null) return <Note itemId={itemId} block={{ kind: 'paragraph', spans: [{ text }] }} />
  return (
    <View style={isCurrent && { backgroundColor: colors.secondaryContainer }}>
      <Row
        aria-current={isCurrent}
        accessibilityState={{ selected: isCurrent }}
        label={text}
        description={speaker}
        leading={
          <Text variant="labelLarge" tone="primary" style={styles.time}>
            {format.timer(startSec)}
          </Text>
        }
        onPress={() => {
          onChosen?.()
          play(itemId, startSec)
        }}
      />
    </View>
  )
}

type ChapterRowProps = { item: Item; chapters: Chapter[]; index: number } & Pick<CueRowProps, 'onChosen'>

export function ChapterRow({ item, chapters, index, onChosen }: ChapterRowProps): ReactNode {
  const isCurrent = usePosition(item, (positionSec) => indexAt(chapters, positionSec) === index)
  const { startSec, title } = chapters[index]
  return <CueRow itemId={item.id} cue={{ startSec, text: title }} isCurrent={isCurrent} onChosen={onChosen} />
}

export function Note({ itemId, block: { kind, marker, spans } }: { itemId: string; block: NoteBlock }): ReactNode {
  const { colors } = useTheme()
  const openLink = useOpenLink(itemId)
  const words = spans.map(({ text }) => text).join('')
  const isAgainstLayout = (directionOf(words) ?? 'ltr') !== useDirection()
  return (
    <View style={[styles.note, isAgainstLayout && styles.reversed]}>
      {(kind === 'listItem' || !!marker) && (
        <Text variant="bodyLarge" style={styles.marker}>
          {marker}
        </Text>
      )}
      <OutsideText
        isParagraph
        text={words}
        variant={kind === 'heading' ? 'titleMedium' : 'bodyLarge'}
        tone={kind === 'quote' ? 'onSurfaceVariant' : 'onSurface'}
        style={[styles.words, kind === 'quote' && styles.quote]}>
        {spans.map(({ text, bold, italic, href }, index) => (
          <Span
            key={index}
            role={href ? 'link' : undefined}
            onPress={href ? () => openLink(href) : undefined}
            onLongPress={href && webAddress(href) ? () => showOverlay(<LinkSheet itemId={itemId} url={href} label={text} />) : undefined}
            style={[bold && styles.bold, italic && styles.italic, !!href && [styles.link, { color: colors.primary }]]}>
            {text}
          </Span>
        ))}
      </OutsideText>
    </View>
  )
}

const styles = StyleSheet.create({
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
  note: { flexDirection: 'row', gap: 10, paddingHorizontal: 16, paddingVertical: 6 },
  marker: { minWidth: 16, textAlign: 'center', fontVariant: ['tabular-nums'] },
  // Without a least width, a long address would push the paragraph off the screen.
  words: { flex: 1, minWidth: 0 },
  reversed: { flexDirection: 'row-reverse' },
  quote: { paddingHorizontal: 16, fontStyle: 'italic' },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' }
})
