import { Image } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useFeed } from '@/src/hooks/feeds'
import { useIsOffline } from '@/src/hooks/observed'
import { useFileUri } from '@/src/hooks/useFileUri'
import { paletteOf } from '@/src/theme/palettes'
import type { Item } from '@/src/types/records'
import { ACCENTS } from '@/src/types/settings'

import { Text } from './Text'

interface Pictured {
  imageUrl?: string | null
  imagePath?: string | null
}

interface PictureSource {
  /** Undefined for a moment, while a stored file is looked up. */
  uri: string | undefined
  onError(): void
}

/** The stored copy of a picture, else its address while online. Null when there is nothing that could be shown. */
export function usePicture({ imageUrl, imagePath }: Pictured): PictureSource | null {
  const isOffline = useIsOffline()
  const [broken, setBroken] = useState<string[]>([])
  const stored = useFileUri(imagePath)

  const chosen = [!stored.isError && imagePath, !isOffline && imageUrl].find((candidate) => candidate && !broken.includes(candidate))
  if (!chosen) return null
  return { uri: chosen === imagePath ? stored.data : chosen, onError: () => setBroken([...broken.slice(-1), chosen]) }
}

export function Picture({ source, style }: { source: PictureSource; style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      <Image alt="" source={source.uri} recyclingKey={source.uri} onError={source.onError} style={StyleSheet.absoluteFill} />
    </View>
  )
}

const square = (size: number): ViewStyle => ({ width: size, height: size, borderRadius: Math.min(size / 4, Math.max(size / 12, 12)) })

/** A square picture, or the name's initial on a colour of its own. */
export function Artwork({ of, name, size }: { of: Pictured; name: string; size: number }): ReactNode {
  const { dark } = useTheme()
  const source = usePicture(of)
  if (source) return <Picture source={source} style={square(size)} />

  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0] ?? '#'
  const colors = paletteOf(ACCENTS[(initial.charCodeAt(0) + name.length) % ACCENTS.length], dark)
  return (
    <View aria-hidden style={[styles.initial, square(size), { backgroundColor: colors.primaryContainer }]}>
      <Text
        variant="titleMedium"
        allowFontScaling={false}
        style={{ color: colors.onPrimaryContainer, fontSize: size * 0.44, lineHeight: size }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

/** An item's own picture, or where that cannot be shown, its feed's. */
export function ItemArtwork({ item, size }: { item: Item; size: number }): ReactNode {
  const source = usePicture(item)
  return source ? <Picture source={source} style={square(size)} /> : <FeedArtwork item={item} size={size} />
}

function FeedArtwork({ item, size }: { item: Item; size: number }): ReactNode {
  const feed = useFeed(item.feedId)
  return <Artwork of={feed?.id === item.feedId ? feed : {}} name={item.sourceName} size={size} />
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  initial: { alignItems: 'center', justifyContent: 'center' }
})
