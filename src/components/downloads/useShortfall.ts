import { useTranslation } from 'react-i18next'

import { useFormat } from '@/src/context/Interface'
import { factLine } from '@/src/locales/format'
import type { DownloadSummary } from '@/src/types/downloads'

/** Gives the words for what a download lacks, and why. They are empty for one that is whole. */
export function useShortfall(): (download: DownloadSummary) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return ({ cachedState, missing, error }) => {
    if (cachedState === 'summaryOnly') return factLine(t('downloads.state.summaryOnly'), error && format.reason(error))
    if (cachedState === 'queued' || cachedState === 'failed' || error?.code === 'tooManyImages') return error ? format.reason(error) : ''
    const pictures = missing.filter((part) => part === 'picture').length
    const others = (['page', 'chapters', 'transcript'] as const).filter((part) => missing.includes(part))
    const named = factLine(
      pictures > 0 && t('downloads.picturesMissing', { count: pictures }),
      ...others.map((part) => t(`downloads.missing.${part}`))
    )
    return named || (missing.length > 0 ? t('downloads.state.incomplete') : '')
  }
}

/** Whether asking again could bring more. */
export function canRetry({ cachedState, missing, error }: DownloadSummary): boolean {
  return cachedState !== 'queued' && missing.length > 0 && error?.code !== 'videoElsewhere' && error?.code !== 'tooManyImages'
}
