import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { SearchField } from '@/src/components/controls/fields'
import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { useListOptions } from '@/src/components/items/useListOptions'
import { OutsideText } from '@/src/components/Text'
import { useScopeName } from '@/src/hooks/useScopeName'
import { useSettledText } from '@/src/hooks/useSettledText'
import { layout } from '@/src/theme/layout'
import type { Scope } from '@/src/types/lists'
import { scopeOfKey } from '@/src/utils/scopeKey'

function Within({ scope }: { scope: Scope }): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={[layout.row, styles.within]}>
      <OutsideText variant="titleSmall" numberOfLines={1} style={layout.fill}>
        {useScopeName(scope) ?? ''}
      </OutsideText>
      <Button label={t('search.everywhere')} onPress={() => router.setParams({ within: undefined })} />
    </View>
  )
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const within = scopeOfKey(useLocalSearchParams<{ within?: string }>().within)
  const [typed, setTyped] = useState('')
  const text = useSettledText(typed)
  const { list, filters } = useListOptions(within ?? { kind: 'library' }, text)
  return (
    <ListScreen
      isCovering
      list={list}
      name={t('search.title')}
      title={<SearchField isInToolbar autoFocus={!typed} label={t('search.field')} value={typed} onChangeText={setTyped} />}
      above={within && <Within scope={within} />}
      filters={filters}>
      {text.trim() ? (
        <ItemList list={list} empty={<EmptyState icon="magnify-close" title={t('search.empty')} hint={t('search.emptyHint')} />} />
      ) : (
        <EmptyState icon="magnify" title={t(within ? 'search.title' : 'search.start')} hint={t('search.startHint')} />
      )}
    </ListScreen>
  )
}

const styles = StyleSheet.create({ within: { paddingStart: 16, paddingEnd: 4, marginBottom: -8 } })
