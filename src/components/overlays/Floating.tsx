import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { currentNotice } from '@/src/context/overlays'
import { useObserved } from '@/src/hooks/observed'

import { Text } from '../Text'

/** The foot of a screen's content, where the snackbar appears and pushes up whatever else floats there. */
export function Floating({ children }: { children?: ReactNode }): ReactNode {
  const notice = useObserved(currentNotice)
  const isFocused = useIsFocused()
  return (
    <View style={styles.foot}>
      {children}
      {notice && isFocused && (
        <Snackbar
          key={notice.key}
          visible
          action={notice.action}
          duration={notice.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          // Its action may have put up the next notice already.
          onDismiss={() => currentNotice.get() === notice && currentNotice.set(null)}
          wrapperStyle={styles.snackbar}>
          <Text tone="inverseOnSurface">{notice.text}</Text>
        </Snackbar>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', bottom: 0, width: '100%', alignItems: 'flex-end', pointerEvents: 'box-none' },
  snackbar: { position: 'relative', paddingBottom: 0 }
})
