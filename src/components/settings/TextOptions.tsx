import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@/src/context/Interface'
import { useSettings } from '@/src/hooks/observed'
import { READER_FONTS, READER_LINE_HEIGHTS, READER_TEXT_SIZES } from '@/src/types/settings'

import { IconAction } from '../controls/buttons'
import { ChipGroup } from '../controls/Chips'
import { Row } from '../controls/Row'

const SPACING_NAMES = ['tight', 'normal', 'loose'] as const

export function TextOptions(): ReactNode {
  const { t } = useTranslation()
  const [{ readerTextSize, readerFont, readerLineHeight }, update] = useSettings()
  const smaller = READER_TEXT_SIZES.findLast((size) => size < readerTextSize)
  const larger = READER_TEXT_SIZES.find((size) => size > readerTextSize)
  return (
    <>
      <Row
        label={t('reader.textSize')}
        description={useFormat().number(readerTextSize)}
        buttons={
          <>
            <IconAction
              repeats
              icon="minus"
              label={t('reader.smaller')}
              disabled={!smaller}
              onPress={() => update({ readerTextSize: smaller })}
            />
            <IconAction
              repeats
              icon="plus"
              label={t('reader.larger')}
              disabled={!larger}
              onPress={() => update({ readerTextSize: larger })}
            />
          </>
        }
      />
      <ChipGroup
        title={t('reader.font')}
        choices={READER_FONTS.map((value) => ({ value, label: t(`reader.${value}`) }))}
        isSelected={(value) => value === readerFont}
        onSelect={(value) => update({ readerFont: value })}
      />
      <ChipGroup
        title={t('reader.lineSpacing')}
        choices={READER_LINE_HEIGHTS.map((value, index) => ({ value, label: t(`reader.spacings.${SPACING_NAMES[index]}`) }))}
        isSelected={(value) => value === readerLineHeight}
        onSelect={(value) => update({ readerLineHeight: value })}
      />
    </>
  )
}
