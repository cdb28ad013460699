import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { i18n } from '@/src/locales/i18n'
import { createStore } from '@/src/utils/observable'

import { Banner } from './Banner'
import { alignTextAsOnPhones } from './textAlign'
import { useObserved } from './useObserved'

const language = createStore(i18n.language ?? 'en')
i18n.on('languageChanged', language.set)
alignTextAsOnPhones()

export function Frame({ children }: { children: ReactNode }): ReactNode {
  const lang = useObserved(language)
  return (
    <main className="frame">
      {/* react-native-web resolves start and end styles from the nearest view with a `dir`. */}
      <View style={StyleSheet.absoluteFill} {...{ lang, dir: i18n.dir(lang) }}>
        {children}
        <Banner />
      </View>
    </main>
  )
}
