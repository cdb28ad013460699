import { FadingView, type ScrollHeaderProps } from '@codeherence/react-native-header'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Actions } from '@/src/components/controls/action'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { useMarkActions } from '@/src/components/items/useItemActions'
import { Toolbar } from '@/src/components/Screen'
import { OutsideText } from '@/src/components/Text'
import { showOverlay } from '@/src/context/overlays'
import { useFeed } from '@/src/hooks/feeds'
import { useOpenLink } from '@/src/hooks/useOpenLink'

import type { Playable } from './playable'
import { useSaveLinkAction } from './useSaveLinkAction'

export function PlayerToolbar({ item, showNavBar }: ScrollHeaderProps & { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const { id, feedId, link } = item
  const openLink = useOpenLink(id)
  const show = useFeed(feedId)
  const extra: Actions = [
    !!show?.isShow &&
      !show.deleted && {
        icon: 'podcast',
        label: show.title,
        onPress: () => router.dismissTo({ pathname: '/podcasts/[id]', params: { id: show.id } }, { withAnchor: true })
      },
    {
      icon: 'text-box-outline',
      label: t('player.openInReader'),
      onPress: () => router.replace({ pathname: '/reader/[id]', params: { id } })
    },
    useSaveLinkAction(item),
    !!link && { icon: 'open-in-new', label: t('reader.openOriginal'), onPress: () => openLink(link) },
    !!feedId && {
      icon: 'cog-outline',
      label: t('feedSettings.title'),
      onPress: () => router.push({ pathname: '/feed/[id]', params: { id: feedId } })
    }
  ]
  return (
    <Toolbar
      title={
        <FadingView aria-hidden opacity={showNavBar}>
          <OutsideText variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {item.title}
          </OutsideText>
        </FadingView>
      }
      actions={[
        useMarkActions(item).star,
        {
          icon: 'dots-vertical',
          label: t('common.more'),
          onPress: () => showOverlay(<ItemSheet item={item} mark="played" extra={extra} />)
        }
      ]}
    />
  )
}
