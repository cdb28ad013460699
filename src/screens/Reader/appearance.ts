import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useDirection, useFormat } from '@/src/context/Interface'
import type { Heading } from '@/src/core/articles/page/document'
import type { ShownText } from '@/src/core/library/reading'
import { useSettings } from '@/src/hooks/observed'
import { highlightColor } from '@/src/theme/palettes'
import type { PageLook } from '@/src/types/page'
import { siteName } from '@/src/utils/address'

export function usePageLook(insets: PageLook['insets']): PageLook {
  const { colors, dark } = useTheme()
  const [{ readerTextSize, readerFont, readerLineHeight }] = useSettings()
  return {
    dark,
    insets,
    direction: useDirection(),
    font: readerFont,
    textSize: readerTextSize * useWindowDimensions().fontScale,
    lineHeight: readerLineHeight,
    colors: {
      background: colors.background,
      text: colors.onSurface,
      muted: colors.onSurfaceVariant,
      accent: colors.primary,
      onAccent: colors.onPrimary,
      tonal: colors.secondaryContainer,
      onTonal: colors.onSecondaryContainer,
      raised: colors.elevation.level2,
      rule: colors.outlineVariant,
      highlight: highlightColor(dark)
    }
  }
}

export function useHeading({ item, subtitle, language, shape, layout, isFull }: ShownText): Heading {
  const { t, i18n } = useTranslation()
  const format = useFormat()
  const isWhole = isFull || shape.kind === 'whole'
  const length =
    item.kind === 'episode'
      ? item.durationSec && format.duration(item.durationSec)
      : isWhole && layout.minutes && t('reader.readingTime', { value: layout.minutes })
  const linkedSite = shape.kind === 'link' && shape.pageUrl && siteName(shape.pageUrl)
  // A short post is known by who wrote it.
  const [source, second] = shape.kind === 'social' && item.author ? [item.author, item.sourceName] : [item.sourceName, item.author]
  return {
    title: item.title || t('item.untitled'),
    subtitle,
    source,
    byline: [linkedSite, second !== source && second, format.date(item.publishedAt), length].flatMap((fact) => fact || []),
    language,
    interfaceLanguage: i18n.language,
    pictureLabel: t('reader.picture')
  }
}
