import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { useDirection } from '@/src/context/Interface'
import { currentNotice, dismissNotice } from '@/src/context/overlays'
import { useObserved } from '@/src/hooks/observed'

import { singleTap } from '../controls/singleTap'
import { Text } from '../Text'

const LONGEST_ACTION_BESIDE = 18

/** The foot of a screen's content, where the snackbar appears and pushes up whatever else floats there. */
export function Floating({ children }: { children?: ReactNode }): ReactNode {
  const notice = useObserved(currentNotice)
  const isFocused = useIsFocused()
  const isMirrored = useDirection() === 'rtl'
  const { fontScale } = useWindowDimensions()
  const isStacked = (notice?.action?.label.length ?? 0) * fontScale > LONGEST_ACTION_BESIDE
  return (
    <View style={styles.foot}>
      {children}
      {notice && isFocused && (
        <Snackbar
          key={notice.key}
          visible
          action={notice.action && { ...notice.action, onPress: singleTap(notice.action), style: isMirrored && styles.mirroredAction }}
          duration={Infinity}
          onDismiss={() => dismissNotice(notice.key)}
          style={isStacked && styles.stacked}
          contentStyle={isStacked && styles.aboveAction}
          wrapperStyle={styles.snackbar}>
          <Text tone="inverseOnSurface">{notice.text}</Text>
        </Snackbar>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', bottom: 0, width: '100%', alignItems: 'flex-end', pointerEvents: 'box-none' },
  snackbar: { position: 'relative', paddingBottom: 0 },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  aboveAction: { minWidth: '80%' },
  mirroredAction: { marginLeft: 20, marginRight: 0 }
})
