import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import type { IconName } from '@/src/context/Interface'
import type { Notice } from '@/src/context/overlays'
import { layout } from '@/src/theme/layout'

import { Button } from './controls/buttons'
import { Text } from './Text'

/** A lasting message, such as a warning, with a button to act on it. */
export function Callout({ icon, text, action, isError }: Notice & { icon: IconName; isError?: boolean }): ReactNode {
  const { colors } = useTheme()
  const tone = isError ? 'onErrorContainer' : 'onSecondaryContainer'
  return (
    <View aria-live="polite" style={[styles.callout, { backgroundColor: isError ? colors.errorContainer : colors.secondaryContainer }]}>
      <View style={[layout.row, styles.message]}>
        <Icon source={icon} size={20} color={colors[tone]} />
        <Text tone={tone} style={layout.shrink}>
          {text}
        </Text>
      </View>
      {action && <Button {...action} tone={tone} />}
    </View>
  )
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 16,
    paddingHorizontal: 4
  },
  message: { flexGrow: 1, flexShrink: 1, gap: 12, paddingHorizontal: 12, paddingVertical: 14 }
})
