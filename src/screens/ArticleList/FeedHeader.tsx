import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'

import { Callout } from '@/src/components/Callout'
import { Artwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import { layout } from '@/src/theme/layout'
import type { Feed } from '@/src/types/records'

function Show({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isExpanded, setExpanded] = useState(false)
  return (
    <TouchableRipple role="button" aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
      <View style={[layout.padded, { backgroundColor: colors.elevation.level1 }]}>
        <View style={[layout.row, styles.cover]}>
          <Artwork of={feed} name={feed.title} size={112} />
          <View style={layout.fill}>
            <OutsideText variant="headlineSmall" numberOfLines={3}>
              {feed.title}
            </OutsideText>
            <Text tone="primary">{t('feeds.unread', { count: feed.unread })}</Text>
          </View>
        </View>
        {!!feed.description && (
          <OutsideText isParagraph tone="onSurfaceVariant" numberOfLines={isExpanded ? undefined : 3}>
            {feed.description}
          </OutsideText>
        )}
      </View>
    </TouchableRipple>
  )
}

/** What stands above one feed's items: a show's artwork and description, and why the feed is failing. */
export function FeedHeader({ feed }: { feed: Feed }): ReactNode {
  const format = useFormat()
  const { label, onPress } = useFeedSettingsAction(feed.id)
  return (
    <>
      {feed.kind === 'podcast' && <Show feed={feed} />}
      {feed.lastError && (
        <View style={layout.padded}>
          <Callout isError icon="alert" text={format.reason(feed.lastError)} action={{ label, onPress }} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ cover: { gap: 16 } })
