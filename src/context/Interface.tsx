import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ComponentProps, createContext, type ReactNode, useEffect, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Appearance, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { createFormat, type Format } from '@/src/locales/format'
import type { SettingsService } from '@/src/core/settings/settings'
import { layout } from '@/src/theme/layout'
import { BACKDROP, blackPaletteOf, paletteOf } from '@/src/theme/palettes'

import { useProvided } from './useProvided'

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name']

interface Locale {
  /** From the app's language. The system's own flag is fixed at start-up, and often wrong. */
  direction: 'ltr' | 'rtl'
  format: Format
}

const LocaleContext = createContext<Locale | null>(null)

export const useDirection = (): Locale['direction'] => useProvided(LocaleContext).direction
export const useFormat = (): Format => useProvided(LocaleContext).format

const DIRECTIONAL_ICONS = /^(arrow-left|chevron-(left|right)|open-in-new|sort|import|export|playlist-.*)$/

function Glyph({ name, color, size }: { name: string; color?: string; size: number }): ReactNode {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICONS.test(name)
  return <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} style={isMirrored && styles.mirrored} />
}

const PAPER_SETTINGS = { icon: (props: ComponentProps<typeof Glyph>) => <Glyph {...props} /> }

/** The theme, direction and formats that the settings call for. */
export function InterfaceProvider({ settings, children }: { settings: SettingsService; children: ReactNode }): ReactNode {
  const { theme, accent } = useSyncExternalStore(settings.subscribe, settings.get)
  const { t, i18n } = useTranslation()
  const systemScheme = useColorScheme()
  const scheme = theme === 'system' ? 'unspecified' : theme === 'light' ? 'light' : 'dark'
  const isDark = (theme === 'system' ? systemScheme : scheme) === 'dark'
  const colors = { ...(theme === 'black' ? blackPaletteOf(accent) : paletteOf(accent, isDark)), backdrop: BACKDROP }
  const animation = { scale: useReducedMotion() ? 0 : 1 }
  const direction = i18n.dir(i18n.language)

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background])
  // So that the keyboard and the system's sheets follow a chosen theme, where the platform can be told.
  useEffect(() => Appearance.setColorScheme?.(scheme), [scheme])

  return (
    <LocaleContext value={{ direction, format: createFormat(t, i18n.language) }}>
      <GestureHandlerRootView style={[layout.fill, { direction, backgroundColor: colors.background }]}>
        <PaperProvider theme={{ ...(isDark ? MD3DarkTheme : MD3LightTheme), colors, animation }} settings={PAPER_SETTINGS}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <NavigationBar style={isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </GestureHandlerRootView>
    </LocaleContext>
  )
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } })
