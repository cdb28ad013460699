import { useTranslation } from 'react-i18next'

import { canRetry, useShortfall } from '@/src/components/downloads/useShortfall'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useFormat } from '@/src/context/Interface'
import type { ShownText } from '@/src/core/library/reading'
import { useDownloadCommands, useDownloadSummary } from '@/src/hooks/downloads'
import { useIsOffline } from '@/src/hooks/observed'
import { useTextChoice } from '@/src/hooks/readerText'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import type { PageButton, PageOffer } from '@/src/types/page'

interface Offers {
  above: PageOffer
  below: PageOffer
  press(buttonId: string): void
}

const present = (...buttons: (PageButton | false)[]): PageButton[] => buttons.filter((button) => !!button)

/** Above the text stand the item's own action and what its download lacks. Below stands what there is beyond that text. */
export function useOffers(shown: ShownText, missingPictures: number, isCurrent: boolean): Offers {
  const { t } = useTranslation()
  const { item, shape, layout } = shown
  const format = useFormat()
  const attempt = useAttempt()
  const openLink = useOpenLink(item.id)
  const play = usePlayAction(item.id)
  const isOffline = useIsOffline()
  const download = useDownloadSummary(item.id)
  const downloads = useDownloadCommands()
  const shortfallOf = useShortfall()
  const { status, isLoadingFull, showFull } = useTextChoice(shown, isCurrent)
  const isLinkPost = shape.kind === 'link' || shape.kind === 'video'
  const lacksParts = download?.cachedState === 'incomplete'

  function noteAbove(): PageOffer['note'] {
    if (lacksParts) {
      const [text, reason] = [shortfallOf(download), download.error && format.reason(download.error)]
      return { icon: 'info', text, detail: reason && reason !== text ? reason : undefined }
    }
    if (!isOffline || status.kind !== 'whole' || missingPictures === 0) return undefined
    return { icon: 'offline', text: t('downloads.picturesMissing', { count: missingPictures }), detail: t('problems.offline') }
  }

  function noteBelow(): PageOffer['note'] {
    if (status.kind === 'notDownloaded') return { icon: 'offline', text: t('reader.notDownloaded') }
    if (status.kind === 'nothingMore') return { icon: 'info', text: t('problems.noArticle') }
    if (status.kind === 'summaryOnly')
      return { icon: 'info', text: t('downloads.state.summaryOnly'), detail: status.problem ? format.reason(status.problem) : undefined }
    return layout.text || isLinkPost ? undefined : { icon: 'info', text: t('reader.noText') }
  }

  const comments = !!shape.commentsUrl && ({ id: 'comments', icon: 'comment', label: t('reader.comments') } as const)
  const full = { id: 'full', icon: 'text', isMain: true, isBusy: isLoadingFull } as const
  const presses: Partial<Record<string, () => void>> = {
    play: play.onPress,
    watch: () => openLink(shape.pageUrl ?? ''),
    comments: () => openLink(shape.commentsUrl ?? ''),
    retry: () => attempt(downloads.retry([item.id])),
    full: showFull
  }

  return {
    press: (buttonId) => presses[buttonId]?.(),
    above: {
      note: noteAbove(),
      buttons: present(
        item.kind === 'episode' && { id: 'play', icon: play.icon === 'pause' ? 'pause' : 'play', label: play.label, isMain: true },
        item.kind === 'article' && shape.kind === 'video' && { id: 'watch', icon: 'play', label: t('reader.watch'), isMain: true },
        lacksParts && !isOffline && canRetry(download) && { id: 'retry', icon: 'retry', label: t('common.retry') },
        isLinkPost && status.kind === 'whole' && comments
      )
    },
    below: {
      note: noteBelow(),
      buttons: present(
        status.kind === 'fullIsStored' && { ...full, label: t('reader.showFull') },
        status.kind === 'fullCanLoad' && { ...full, label: t('reader.loadFull') },
        status.kind === 'summaryOnly' && !!status.problem && { id: 'full', icon: 'retry', label: t('common.retry') },
        !(isLinkPost && status.kind === 'whole') && comments
      )
    }
  }
}
