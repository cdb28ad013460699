import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useTheme } from 'react-native-paper'

import { buildPage, type PageLook } from '@/src/core/articles/page'
import { readingMinutes } from '@/src/core/articles/readingTime'
import type { Article } from '@/src/core/articles/sanitize'
import { useDirection, useFormat } from '@/src/context/Interface'
import { useSettings } from '@/src/hooks/observed'
import type { ReaderContent } from '@/src/core/library/reading'

function usePageLook(): PageLook {
  const { colors, dark } = useTheme()
  const [{ readerTextSize, readerFont }] = useSettings()
  return {
    dark,
    direction: useDirection(),
    font: readerFont,
    textSize: readerTextSize * useWindowDimensions().fontScale,
    colors: {
      background: colors.background,
      text: colors.onSurface,
      muted: colors.onSurfaceVariant,
      accent: colors.primary,
      raised: colors.elevation.level2,
      rule: colors.outlineVariant
    }
  }
}

/** Any change to the document reloads the page, so it holds nothing that changes during reading. */
export function usePageHtml({ item, language, localImages }: ReaderContent, article: Article, remoteImages: boolean): string {
  const { t } = useTranslation()
  const format = useFormat()
  const isEpisode = !!item.enclosureUrl
  const length = isEpisode
    ? item.durationSec && format.duration(item.durationSec)
    : t('reader.readingTime', { value: readingMinutes(article.html) })
  const content = {
    title: item.title || t('item.untitled'),
    source: item.sourceName,
    byline: [item.author, format.date(item.publishedAt), length].flatMap((fact) => fact || []),
    pictureUrl: item.imageUrl,
    timestamps: isEpisode,
    durationSec: item.durationSec
  }
  return buildPage({ ...content, language, article, localImages, remoteImages }, usePageLook())
}
