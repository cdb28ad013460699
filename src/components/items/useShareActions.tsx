import { useTranslation } from 'react-i18next'

import { showNotice, showOverlay } from '@/src/context/overlays'
import type { SocialNetwork } from '@/src/core/exchange/sharing'
import { useShareItem } from '@/src/hooks/sharing'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Item } from '@/src/types/records'

import type { Action } from '../controls/action'
import { ActionSheet } from '../overlays/Sheet'

export function useShareActions(item: Item): { share: Action; email: Action } {
  const { t } = useTranslation()
  const sharer = useShareItem(item)
  const attempt = useAttempt()
  const send = (how: () => Promise<unknown>) => (): void => attempt(how())

  const otherApps: Action = { icon: 'share-variant-outline', label: t('share.otherApps'), onPress: send(sharer.showSheet) }
  const copy: Action = {
    icon: 'link-variant',
    label: t('share.copyLink'),
    onPress: send(() => sharer.copy().then(() => showNotice(t('share.copied'))))
  }
  const email: Action = {
    icon: 'email-outline',
    label: t('share.email'),
    onPress: send(async () => (await sharer.mail()) || showNotice(t('share.noMail'), { label: copy.label, onPress: copy.onPress }))
  }

  const postTo = (network: SocialNetwork): (() => void) =>
    send(
      async () =>
        (await sharer.post(network)) || showNotice(t('share.notInstalled'), { label: t('share.useSheet'), onPress: otherApps.onPress })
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
