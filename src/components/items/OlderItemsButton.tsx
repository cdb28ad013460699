import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@/src/context/Interface'
import type { OlderItems } from '@/src/hooks/useOlderItems'
import { layout } from '@/src/theme/layout'
import { problemOf } from '@/src/utils/failure'

import { Callout } from '../Callout'
import { Button } from '../controls/buttons'

export function OlderItemsButton({ hasMore, load, isLoading, error }: OlderItems): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  if (!hasMore) return null
  return (
    <View style={layout.padded}>
      {!!error && <Callout isError icon="alert" text={format.reason(problemOf(error))} />}
      <Button mode="outlined" icon="history" label={t('list.loadOlder')} loading={isLoading} onPress={load} />
    </View>
  )
}
