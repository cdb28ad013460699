import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useFormat } from '@/src/context/Interface'
import { problemOf } from '@/src/utils/failure'

import { Text } from './Text'

export function ProblemText({ error }: { error: unknown }): ReactNode {
  const { title, detail } = useFormat().problem(problemOf(error))
  return (
    <View role="alert" aria-live="polite">
      <Text variant="titleSmall" tone="error">
        {title}
      </Text>
      {detail && <Text tone="onSurfaceVariant">{detail}</Text>}
    </View>
  )
}
