import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconAction } from '@/src/components/controls/buttons'
import { useAddHighlight } from '@/src/components/highlights/useAddHighlight'
import { usePosition, useSpokenSentence } from '@/src/hooks/playback'

import type { Playable } from './playable'

/** An article has no fixed timing, so while it is read aloud this highlights the sentence being said. */
export function BookmarkButton({ item }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const { bookmark, highlight } = useAddHighlight()
  const positionSec = usePosition(item, (seconds) => seconds)
  const sentence = useSpokenSentence(item.id)
  return item.isSpoken ? (
    <IconAction
      icon="marker"
      label={t('highlights.highlight')}
      disabled={!sentence}
      onPress={() => sentence && highlight(item.id, { quote: sentence.text, prefix: '', suffix: '' })}
    />
  ) : (
    <IconAction icon="bookmark-plus-outline" label={t('highlights.bookmark')} onPress={() => bookmark(item.id, positionSec)} />
  )
}
