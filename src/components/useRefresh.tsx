import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from 'react-native-paper'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import type { FeedScope } from '@/src/types/lists'

import type { Action } from './controls/action'

interface Refresh {
  action: Action
  isRefreshing: boolean
  pullControl: ReactElement<RefreshControlProps>
}

/** Refreshing a scope by hand, with a button or by pulling its list down. */
export function useRefresh(scope: FeedScope, onRefreshed?: () => void): Refresh {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { scheduler, network, errors } = useServices()
  const { mutate, isPending, variables } = useMutation<void, Error, 'pulled' | 'pressed'>({
    mutationFn: async () => (network.get() === 'offline' ? showNotice(t('problems.offline')) : scheduler.refresh(scope)),
    onSuccess: onRefreshed,
    onError: errors.emit
  })

  return {
    isRefreshing: isPending,
    action: { icon: 'refresh', label: t('common.refresh'), onPress: () => mutate('pressed') },
    pullControl: (
      <RefreshControl
        refreshing={isPending && variables === 'pulled'}
        onRefresh={() => mutate('pulled')}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.elevation.level3}
      />
    )
  }
}
