import { router, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Appbar, Icon, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useIsOffline } from '@/src/hooks/observed'
import { useBackPress } from '@/src/hooks/useBackPress'
import { COLUMN_WIDTH, layout, TARGET_SIZE } from '@/src/theme/layout'

import { BarTitle, TitleRoom } from './BarTitle'
import { type Actions, presentActions } from './controls/action'
import { IconAction } from './controls/buttons'
import { MiniPlayer } from './items/MiniPlayer'
import { Floating } from './overlays/Floating'
import { Text } from './Text'

/** Paper's, at each end. */
const BAR_PADDING = 4

function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

interface ToolbarProps {
  title: ReactNode
  /** A tab's own screen has nothing to go back to. */
  isTab?: boolean
  /** Goes back a step within the screen, in place of leaving it. */
  onBack?: () => void
  actions?: Actions
}

export function Toolbar({ title, isTab, onBack, actions = [] }: ToolbarProps): ReactNode {
  const { t } = useTranslation()
  useBackPress(useIsFocused() && onBack ? onBack : null)
  const buttons = presentActions(actions)
  const indent = isTab ? 12 : 4
  const width = Math.min(useWindowDimensions().width - 2 * BAR_PADDING, COLUMN_WIDTH)
  const room = width - indent - (buttons.length + (isTab ? 0 : 1)) * TARGET_SIZE
  return (
    <Appbar.Header style={styles.bar}>
      <View style={[layout.row, layout.column]}>
        {!isTab && <IconAction icon="arrow-left" label={t('common.back')} onPress={onBack ?? goBack} />}
        <View style={[layout.fill, { paddingStart: indent }]}>
          <TitleRoom value={room}>{typeof title === 'string' ? <BarTitle title={title} /> : title}</TitleRoom>
        </View>
        {buttons.map((action, index) => (
          <IconAction key={index} {...action} />
        ))}
      </View>
    </Appbar.Header>
  )
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  if (!useIsOffline()) return null
  return (
    <View aria-live="polite" style={[layout.row, styles.offline, { backgroundColor: colors.elevation.level2 }]}>
      <Icon source="cloud-off-outline" size={16} color={colors.onSurfaceVariant} />
      <Text variant="labelMedium" tone="onSurfaceVariant" style={layout.shrink}>
        {t('common.offline')}
      </Text>
    </View>
  )
}

interface ScreenProps extends ToolbarProps {
  children: ReactNode
}

/** A screen above the tab bar. */
export function Screen({ children, ...toolbar }: ScreenProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Toolbar {...toolbar} />
      <OfflineBanner />
      <View style={[layout.fill, layout.column]}>
        {children}
        <Floating />
      </View>
    </KeyboardAvoidingView>
  )
}

/** A screen that covers the tab bar, and so has to keep clear of the home bar itself. */
export function CoveringScreen(props: ScreenProps): ReactNode {
  return (
    <SafeAreaView edges={['bottom']} style={layout.fill}>
      <Screen {...props} />
      <MiniPlayer />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  offline: { justifyContent: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 6 }
})
