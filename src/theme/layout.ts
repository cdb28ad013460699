import { StyleSheet } from 'react-native'

export const TARGET_SIZE = 48
export const COLUMN_WIDTH = 720

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  /** Keeps content to a readable width on tablets. */
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  padded: { padding: 16, gap: 16 },
  centredText: { textAlign: 'center' }
})
