import { paragraphsOf } from '@/src/core/articles/paragraphs'
import { lengthInWords } from '@/src/core/articles/readingTime'
import { sentencesOf } from '@/src/core/articles/sentences'
import { spokenLanguage } from '@/src/core/articles/spokenLanguage'
import { i18n } from '@/src/locales/i18n'
import type { SpokenSentence } from '@/src/types/playback'
import type { Item } from '@/src/types/records'
import { indexAt } from '@/src/utils/listening'

const SPOKEN_WORDS_PER_SEC = 170 / 60
const SENTENCES_TO_JUDGE_LANGUAGE = 20
const PREFIX_LENGTH = 200

/** An article as the voice reads it. Its sentences have estimated times, so that it can be played like an episode. */
export interface Script {
  sentences: SpokenSentence[]
  language: string
  durationSec: number
}

export function scriptOf(title: string, html: string, declaredLanguage: string | null): Script {
  const paragraphs = [title ? [title] : [], ...paragraphsOf(html).map((node) => (node.tag === 'pre' ? [] : sentencesOf([node])))]
  const sentences: SpokenSentence[] = []
  let durationSec = 0
  for (const [index, texts] of paragraphs.entries()) {
    let prefix = ''
    for (const text of texts) {
      sentences.push({ paragraph: index - 1, text, prefix, startSec: durationSec })
      prefix = `${prefix} ${text}`.slice(-PREFIX_LENGTH)
      durationSec += Math.max(lengthInWords(text), 1) / SPOKEN_WORDS_PER_SEC
    }
  }
  const opening = sentences.slice(0, SENTENCES_TO_JUDGE_LANGUAGE).map(({ text }) => text)
  return { sentences, durationSec, language: spokenLanguage(opening.join(' '), declaredLanguage, i18n.language) }
}

/** When the voice reaches a paragraph, or the next that has words. The first paragraph begins with the title. */
export function startOfParagraph({ sentences }: Script, paragraph: number): number {
  return paragraph > 0 ? (sentences.find((sentence) => sentence.paragraph >= paragraph)?.startSec ?? 0) : 0
}

type ReadingPlace = Pick<Item, 'readProgress' | 'readPlace'>

export function placeAt({ sentences, durationSec }: Script, positionSec: number): ReadingPlace {
  return {
    readProgress: positionSec / (durationSec || 1),
    readPlace: Math.max(sentences[indexAt(sentences, positionSec)]?.paragraph ?? 0, 0)
  }
}

/** The paragraph decides, since the Reader measures progress by the page's height. Progress only picks the sentence within it. */
export function positionOf(script: Script, { readProgress, readPlace }: ReadingPlace): number {
  const positionSec = readProgress * script.durationSec
  return readProgress === 0 || placeAt(script, positionSec).readPlace === readPlace ? positionSec : startOfParagraph(script, readPlace)
}
