import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useCloseOwnOverlay } from '@/src/context/overlays'
import { useFeeds } from '@/src/hooks/feeds'
import { useMuting } from '@/src/hooks/mutes'
import type { Item } from '@/src/types/records'

import { ChipGroup } from '../controls/Chips'
import { Field } from '../controls/fields'
import { Dialog } from '../overlays/dialogs'

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]+/gu
const WORDS_OFFERED = 8
const WEEK = 7

/** Short words in lower case are seldom what a story is about. */
const isLikelyTopic = (word: string): boolean => word.length > 4 || word === word.toUpperCase() || word !== word.toLowerCase()

/** From an item it offers the words of the headline, and that item's feed first. */
export function MuteDialog({ item }: { item?: Item }): ReactNode {
  const { t } = useTranslation()
  const { mute } = useMuting()
  const feeds = useFeeds() ?? []
  const [request, setRequest] = useState({ phrase: '', feedId: null as string | null, days: 0 })
  const phrase = request.phrase.trim()
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => mute({ ...request, phrase }),
    onSuccess: useCloseOwnOverlay()
  })
  const words = [...new Set(item?.title.match(WORD))].filter(isLikelyTopic)
  const ownFirst = [...feeds].sort((one, other) => Number(other.id === item?.feedId) - Number(one.id === item?.feedId))

  function change(part: Partial<typeof request>): void {
    setRequest({ ...request, ...part })
    reset()
  }

  return (
    <Dialog isForm title={t('mutes.add')} confirm={{ label: t('mutes.mute'), onPress: mutate, loading: isPending }}>
      <Field
        autoFocus={!item}
        autoCapitalize="none"
        label={t('mutes.field')}
        value={request.phrase}
        error={error}
        onChangeText={(text) => change({ phrase: text })}
      />
      <View style={styles.groups}>
        <ChipGroup
          choices={words.map((word) => ({ value: word, label: word }))}
          foldAfter={WORDS_OFFERED}
          // The word that follows in the headline makes a phrase with what is there.
          onSelect={(word) => change({ phrase: phrase && item?.title.includes(`${phrase} ${word}`) ? `${phrase} ${word}` : word })}
        />
        <ChipGroup
          title={t('mutes.length')}
          choices={[
            { value: 0, label: t('settings.forEver') },
            { value: WEEK, label: t('units.days', { count: WEEK }) }
          ]}
          isSelected={(days) => days === request.days}
          onSelect={(days) => change({ days })}
        />
        <ChipGroup
          title={t('feeds.title')}
          choices={[{ value: null, label: t('mutes.everywhere') }, ...ownFirst.map(({ id, title }) => ({ value: id, label: title }))]}
          foldAfter={2}
          isSelected={(feedId) => feedId === request.feedId}
          onSelect={(feedId) => change({ feedId })}
        />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ groups: { marginHorizontal: -16 } })
