import { useTranslation } from 'react-i18next'

import { showNotice, showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Shared, SocialNetwork } from '@/src/core/exchange/sharing'
import type { Item } from '@/src/types/records'

import type { Action } from '../controls/action'
import { ActionSheet } from '../overlays/Sheet'

export function useShareActions(item: Item): { share: Action; email: Action } {
  const { t } = useTranslation()
  const { sharer } = useServices()
  const attempt = useAttempt()
  const send = (how: (shared: Shared) => Promise<unknown>) => (): void => attempt(sharer.describe(item).then(how))

  const otherApps: Action = { icon: 'share-variant-outline', label: t('share.otherApps'), onPress: send(sharer.showSheet) }
  const copy: Action = {
    icon: 'link-variant',
    label: t('share.copyLink'),
    onPress: send((shared) => sharer.copy(shared).then(() => showNotice(t('share.copied'))))
  }
  const email: Action = {
    icon: 'email-outline',
    label: t('share.email'),
    onPress: send(
      async (shared) => (await sharer.mail(shared)) || showNotice(t('share.noMail'), { label: copy.label, onPress: copy.onPress })
    )
  }

  const postTo = (network: SocialNetwork): (() => void) =>
    send(
      async (shared) =>
        (await sharer.post(network, shared)) ||
        showNotice(t('share.notInstalled'), { label: t('share.useSheet'), onPress: otherApps.onPress })
    )
  const targets: Action[] = [
    { icon: 'butterfly-outline', label: 'Bluesky', onPress: postTo('bluesky') },
    { icon: 'send-variant-outline', label: 'Telegram', onPress: postTo('telegram') },
    email,
    otherApps,
    copy
  ]

  return {
    share: {
      icon: 'share-variant-outline',
      label: t('share.title'),
      onPress: () => showOverlay(<ActionSheet title={t('share.title')} actions={targets} />)
    },
    email
  }
}
