import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { Scope } from '@/src/types/lists'
import { keyOfScope } from '@/src/utils/scopeKey'

import type { Action } from '../controls/action'

/** Opens Search within a list, or without one everywhere. */
export function useSearchAction(scope?: Scope): Action {
  const { t } = useTranslation()
  return {
    icon: 'magnify',
    label: t('search.title'),
    onPress: () => router.navigate({ pathname: '/search', params: scope && { within: keyOfScope(scope) } })
  }
}
