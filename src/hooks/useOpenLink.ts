import { useTranslation } from 'react-i18next'

import { seekTarget } from '@/src/core/articles/timestamps'
import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'

import { useAttempt } from './useAttempt'

/** Gives the handler for links in an item's text. A timestamp plays the episode from that moment. */
export function useOpenLink(itemId: string): (url: string) => void {
  const { t } = useTranslation()
  const { playback, sharer } = useServices()
  const attempt = useAttempt()

  async function open(url: string): Promise<void> {
    const moment = seekTarget(url)
    if (moment !== null) await playback.play(itemId, moment)
    else if (!(await sharer.openLink(url))) showNotice(t('share.notInstalled'))
  }

  return (url) => attempt(open(url))
}
