import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import { TabActions } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { BottomNavigation, useTheme } from 'react-native-paper'

import { MiniPlayer } from '@/src/components/items/MiniPlayer'
import { Text } from '@/src/components/Text'
import { layout } from '@/src/theme/layout'
import { widthInEms } from '@/src/theme/textWidth'

const TABS = [
  { name: '(feeds)', label: 'feeds.title', focusedIcon: 'rss-box', unfocusedIcon: 'rss' },
  { name: 'podcasts', label: 'add.podcasts', focusedIcon: 'podcast', unfocusedIcon: 'podcast' },
  { name: 'starred', label: 'starred.title', focusedIcon: 'star', unfocusedIcon: 'star-outline' },
  { name: 'downloads', label: 'downloads.title', focusedIcon: 'arrow-down-circle', unfocusedIcon: 'arrow-down-circle-outline' },
  { name: 'settings', label: 'settings.title', focusedIcon: 'cog', unfocusedIcon: 'cog-outline' }
] as const

// A tab with a longer name takes room from the others, and where that is not enough all the names are set smaller.
const LABEL = { fontSize: 12, leastEms: 5 }
const PILL_WIDTH = 64

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const routes = TABS.map((tab, index) => ({ ...tab, key: state.routes[index].key, title: t(tab.label) }))
  const emsOf = (title: string): number => Math.max(widthInEms(title), LABEL.leastEms)
  const roomPerEm = useWindowDimensions().width / routes.reduce((sum, { title }) => sum + emsOf(title) + 0.5, 0)
  const fontSize = Math.min(roomPerEm, LABEL.fontSize)
  const openTab = routes[state.index]
  // The open tab's own screens answer this: its stack unwinds, or its list scrolls to the top.
  const backToStart = (): void => void navigation.emit({ target: openTab.key, type: 'tabPress', canPreventDefault: true })

  return (
    <View style={{ backgroundColor: colors.elevation.level2 }}>
      <MiniPlayer />
      <BottomNavigation.Bar
        navigationState={{ index: state.index, routes }}
        safeAreaInsets={insets}
        keyboardHidesNavigationBar={false}
        style={layout.column}
        activeIndicatorStyle={{ width: Math.min(roomPerEm * LABEL.leastEms, PILL_WIDTH) }}
        onTabPress={({ route }) => (route === openTab ? backToStart() : navigation.dispatch(TabActions.jumpTo(route.name)))}
        renderTouchable={({ key, route, onPress, children }) => (
          <Pressable
            key={key}
            role="tab"
            aria-label={route.title}
            aria-selected={route === openTab}
            onPress={onPress}
            style={{ flex: emsOf(route.title) }}>
            {children}
          </Pressable>
        )}
        renderLabel={({ route, color }) => (
          <View style={styles.label}>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
              style={[layout.centredText, { color, fontSize, letterSpacing: 0 }]}>
              {route.title}
            </Text>
          </View>
        )}
      />
    </View>
  )
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}

const styles = StyleSheet.create({ label: { marginHorizontal: -3 } })
