import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useFormat } from '@/src/context/Interface'
import { showNotice } from '@/src/context/overlays'
import { useRefreshByHand } from '@/src/hooks/feedHealth'
import { useAttempt } from '@/src/hooks/useAttempt'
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
  const format = useFormat()
  const [refresh, attempt] = [useRefreshByHand(), useAttempt()]
  const { mutateAsync, isPending, variables } = useMutation<void, Error, 'pulled' | 'pressed'>({
    mutationFn: () => refresh(scope).then((problem) => void (problem && showNotice(format.reason(problem)))),
    onSuccess: onRefreshed
  })

  return {
    isRefreshing: isPending,
    action: { icon: 'refresh', label: t('common.refresh'), onPress: () => attempt(mutateAsync('pressed')) },
    pullControl: (
      <RefreshControl
        refreshing={isPending && variables === 'pulled'}
        onRefresh={() => attempt(mutateAsync('pulled'))}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.elevation.level3}
      />
    )
  }
}
