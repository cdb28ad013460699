import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import config from '@/app.json'
import { Row } from '@/src/components/controls/Row'
import { Sheet } from '@/src/components/overlays/Sheet'
import { CoveringScreen } from '@/src/components/Screen'
import { OutsideText, Text } from '@/src/components/Text'
import { showOverlay } from '@/src/context/overlays'
import notices from '@/src/core/feeds/catalog/notices.json'
import { useExportErrorLog } from '@/src/hooks/trouble'
import { useAttempt } from '@/src/hooks/useAttempt'
import { layout } from '@/src/theme/layout'

const CATALOG_CREDITS =
  'Wikidata and Awesome RSS Feeds by Plenary (CC0); FeedFlow (Apache-2.0); NewsBlur, Quill, Yoto Community Podcast Catalogue, ' +
  'Podcast Data Generator, News Feed List of Countries, NewsCatcher, Swipe RSS, German Tech Podcasts, ' +
  "Michael Helmbrecht's podcast list and Chinese Independent Blogs (MIT); Winds by Stream (BSD-3-Clause)"
const SOFTWARE_CREDITS =
  'React Native, Expo, React Native Paper, Material Design Icons, FlashList, TanStack Query, SQLite, Mozilla Readability, ' +
  'linkedom, fast-xml-parser, sanitize-html, ky, i18next'

export function AboutScreen(): ReactNode {
  const { t } = useTranslation()
  const { name, version } = config.expo
  const attempt = useAttempt()
  const exportErrorLog = useExportErrorLog()
  const licences = (
    <Sheet title={t('about.licences')}>
      <OutsideText isParagraph variant="bodySmall" style={layout.padded}>
        {notices.join('\n\n')}
      </OutsideText>
    </Sheet>
  )

  return (
    <CoveringScreen title={t('about.title')}>
      <ScrollView>
        <View style={styles.identity}>
          <Image
            accessibilityLabel={name}
            source={require('@/assets/mark.png')}
            tintColor={useTheme().colors.primary}
            style={styles.mark}
          />
          <Text variant="headlineMedium">{name}</Text>
          <Text tone="onSurfaceVariant">{t('about.version', { version })}</Text>
          <Text variant="bodyLarge" style={layout.centredText}>
            {t('about.tagline')}
          </Text>
        </View>
        <Row label={t('about.privacy')} description={t('about.privacyText')} />
        <Row label={t('about.translations')} description={t('about.translationsText')} />
        <Row label={t('about.software')} description={SOFTWARE_CREDITS} />
        <Row label={t('about.catalog')} description={`${t('about.catalogText')}\n${CATALOG_CREDITS}`} />
        <Row icon="scale-balance" label={t('about.licences')} onPress={() => showOverlay(licences)} />
        <Row
          icon="bug-outline"
          label={t('about.errorLog')}
          description={t('about.errorLogHint')}
          onPress={() => attempt(exportErrorLog())}
        />
      </ScrollView>
    </CoveringScreen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', padding: 24, gap: 6 },
  mark: { width: 96, height: 96 }
})
