import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Searchbar, type SearchbarProps, TextInput, type TextInputProps, useTheme } from 'react-native-paper'

import { useDirection } from '@/src/context/Interface'
import { widthInEms } from '@/src/theme/textWidth'

import { ProblemText } from '../Problem'
import { Text } from '../Text'

/** Unlike text, an input does not swap left and right in a mirrored layout. */
function useInputAlignment(): { textAlign: 'left' | 'right' } {
  return { textAlign: useDirection() === 'rtl' ? 'right' : 'left' }
}

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const
export const ADDRESS_INPUT = { ...VERBATIM, inputMode: 'url' } as const

export function Field({ label, error, ...props }: Omit<TextInputProps, 'label' | 'error'> & { label: string; error?: unknown }): ReactNode {
  const { dark } = useTheme()
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" tone="onSurfaceVariant">
        {label}
      </Text>
      <TextInput
        {...props}
        mode="outlined"
        keyboardAppearance={dark ? 'dark' : 'light'}
        aria-label={label}
        error={!!error}
        style={useInputAlignment()}
        outlineStyle={styles.outline}
      />
      {!!error && <ProblemText error={error} />}
    </View>
  )
}

const HINT = { beside: 96, usualSize: 16, leastSize: 12 }

type SearchFieldProps = Pick<SearchbarProps, 'value' | 'onChangeText' | 'onSubmitEditing' | 'autoFocus' | 'onFocus'> & {
  label: string
  isInToolbar?: boolean
}

export function SearchField({ label, isInToolbar, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  // A toolbar's buttons leave room for one word. Elsewhere a long hint is set smaller.
  const placeholder = isInToolbar ? t('search.title') : label
  const fitting = (useWindowDimensions().width - HINT.beside) / widthInEms(placeholder)
  const fontSize = props.value ? HINT.usualSize : Math.max(Math.min(fitting, HINT.usualSize), HINT.leastSize)
  return (
    <Searchbar
      {...props}
      {...VERBATIM}
      placeholder={placeholder}
      placeholderTextColor={useTheme().colors.onSurfaceVariant}
      role="searchbox"
      aria-label={label}
      maxFontSizeMultiplier={1.4}
      icon="magnify"
      clearIcon="close"
      searchAccessibilityLabel={t('search.title')}
      clearAccessibilityLabel={t('common.clear')}
      style={!isInToolbar && styles.search}
      inputStyle={[useInputAlignment(), { fontSize }, isInToolbar && styles.lowInput]}
    />
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: { borderRadius: 12 },
  lowInput: { minHeight: 48, paddingLeft: 0 },
  search: { marginHorizontal: 16, marginBottom: 8 }
})
