import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Callout } from '@/src/components/Callout'
import { useFormat } from '@/src/context/Interface'
import { useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import { layout } from '@/src/theme/layout'
import type { Feed } from '@/src/types/records'

/** Says above a feed's items why it is failing. */
export function FeedTrouble({ feed }: { feed: Feed }): ReactNode {
  const format = useFormat()
  const { label, onPress } = useFeedSettingsAction(feed.id)
  if (!feed.lastError) return null
  return (
    <View style={layout.padded}>
      <Callout isError icon="alert" text={format.reason(feed.lastError)} action={{ label, onPress }} />
    </View>
  )
}
