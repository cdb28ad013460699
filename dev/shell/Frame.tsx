import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { i18n } from '@/src/locales/i18n'
import { createStore } from '@/src/utils/observable'

import { Banner } from './Banner'
import { alignTextAsOnPhones } from './textAlign'
import { useObserved } from './useObserved'

const currentLocale = (): { lang: string; dir: string } => ({ lang: i18n.language, dir: i18n.dir() })
const locale = createStore(currentLocale())
i18n.on('languageChanged', () => locale.set(currentLocale()))
alignTextAsOnPhones()

export function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <main className="frame">
      {/* react-native-web resolves start and end styles from the nearest view with a `dir`. */}
      <View style={StyleSheet.absoluteFill} {...useObserved(locale)}>
        {children}
        <Banner />
      </View>
    </main>
  )
}
