import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'

import { HighlightRow } from '@/src/components/highlights/HighlightRow'
import { openPlayer } from '@/src/components/items/openPlayer'
import { usePlayer } from '@/src/hooks/playback'
import { openReaderAt } from '@/src/hooks/useReaderOrder'
import type { Highlight, HighlightedItem } from '@/src/types/highlights'

import { ItemHeading } from './ItemHeading'

export function HighlightList({ entries }: { entries: HighlightedItem[] }): ReactNode {
  const { play } = usePlayer()

  function open({ id, itemId, atSec }: Highlight): void {
    if (atSec === null) return openReaderAt(itemId, id)
    play(itemId, atSec)
    openPlayer(itemId)
  }

  return (
    <FlashList
      data={entries.flatMap(({ item, highlights }) => [item, ...highlights])}
      keyExtractor={(row) => ('quote' in row ? `${row.itemId} ${row.id}` : row.id)}
      getItemType={(row) => ('quote' in row ? 'highlight' : 'item')}
      renderItem={({ item: row, index }) =>
        'quote' in row ? (
          <HighlightRow highlight={row} onOpen={() => open(row)} />
        ) : (
          <>
            {index > 0 && <Divider style={styles.divider} />}
            <ItemHeading listed={row} />
          </>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  )
}

const styles = StyleSheet.create({ divider: { marginTop: 6 } })
