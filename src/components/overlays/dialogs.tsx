import { useMutation } from '@tanstack/react-query'
import { type ReactNode, type Ref, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, Modal, useTheme } from 'react-native-paper'

import { closeOverlay, useCloseOwnOverlay } from '@/src/context/overlays'
import { longestWordInEms } from '@/src/theme/textWidth'

import { Button } from '../controls/buttons'
import type { Choice } from '../controls/Chips'
import { Field } from '../controls/fields'
import { Row } from '../controls/Row'
import { Text } from '../Text'

const ROOM_ABOVE_CHOSEN = 140
const SHARE_OF_WIDTH = 0.86
const INSET = 24
const TITLE_SIZE = { usual: 24, least: 16 }

interface Answer {
  label: string
  onPress(): void
  loading?: boolean
}

interface DialogProps {
  title: string
  message?: string
  confirm?: Answer
  alternative?: Answer
  /** In place of Cancel, where there is nothing to call off. */
  closeLabel?: string
  /** A stray tap beside a form must not throw away what was typed. */
  isForm?: boolean
  scrollRef?: Ref<ScrollView>
  children?: ReactNode
}

/** Show these with `showOverlay`. Paper's own Dialog gives its backdrop a name that cannot be translated. */
export function Dialog({ title, message, confirm, alternative, closeLabel, isForm, scrollRef, children }: DialogProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { width, fontScale } = useWindowDimensions()
  // A title is set smaller where one of its words would otherwise break across lines.
  const fitting = (width * SHARE_OF_WIDTH - 2 * INSET) / longestWordInEms(title) / fontScale
  const fontSize = Math.max(Math.min(fitting, TITLE_SIZE.usual), TITLE_SIZE.least / fontScale)
  return (
    <KeyboardAvoidingView behavior="height" style={StyleSheet.absoluteFill}>
      <Modal
        visible
        dismissable={!isForm}
        dismissableBackButton
        onDismiss={closeOverlay}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          <Text role="heading" variant="headlineSmall" numberOfLines={4} style={[styles.inset, { fontSize, lineHeight: fontSize * 1.33 }]}>
            {title}
          </Text>
          <ScrollView
            ref={scrollRef}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inset, styles.body]}>
            {message && <Text tone="onSurfaceVariant">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={closeLabel ?? t('common.cancel')} onPress={closeOverlay} />
            {alternative && <Button {...alternative} />}
            {confirm && <Button {...confirm} />}
          </View>
        </View>
      </Modal>
    </KeyboardAvoidingView>
  )
}

export function ConfirmDialog({
  label,
  onConfirm,
  ...texts
}: {
  title: string
  message: string
  label: string
  onConfirm(): void
}): ReactNode {
  return (
    <Dialog
      {...texts}
      confirm={{
        label,
        onPress: () => {
          closeOverlay()
          onConfirm()
        }
      }}
    />
  )
}

interface ChoiceDialogProps<Value> extends DialogProps {
  choices: Choice<Value>[]
  value: Value
  onChange(value: Value): void
}

export function ChoiceDialog<Value>({ choices, value: chosen, onChange, ...dialog }: ChoiceDialogProps<Value>): ReactNode {
  const { colors } = useTheme()
  const scrollRef = useRef<ScrollView>(null)
  // A long list opens at the present choice, unless that would scroll an explanation away.
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE_CHOSEN), animated: false })

  return (
    <Dialog {...dialog} scrollRef={scrollRef}>
      <View role="radiogroup" aria-label={dialog.title} style={styles.choices}>
        {choices.map(({ value, label }) => (
          <View key={String(value)} onLayout={value === chosen && !dialog.message ? bringIntoView : undefined}>
            <Row
              isDense
              role="radio"
              aria-checked={value === chosen}
              label={label}
              icon={value === chosen ? undefined : 'radiobox-blank'}
              leading={<Icon source="radiobox-marked" size={24} color={colors.primary} />}
              onPress={() => {
                closeOverlay()
                onChange(value)
              }}
            />
          </View>
        ))}
      </View>
    </Dialog>
  )
}

interface NameDialogProps {
  title: string
  name?: string
  /** If this fails, the dialog stays open and says why. */
  onSave(name: string): Promise<unknown>
}

export function NameDialog({ title, name: initial = '', onSave }: NameDialogProps): ReactNode {
  const { t } = useTranslation()
  const [name, setName] = useState(initial)
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: () => onSave(name.trim()), onSuccess: useCloseOwnOverlay() })
  return (
    <Dialog isForm title={title} confirm={{ label: t('common.save'), onPress: mutate, loading: isPending }}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text)
          reset()
        }}
        onSubmitEditing={() => mutate()}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: `${SHARE_OF_WIDTH * 100}%`, maxWidth: 480, maxHeight: '88%', borderRadius: 28 },
  content: { flexShrink: 1, paddingTop: 24, gap: 16 },
  inset: { paddingHorizontal: INSET },
  body: { gap: 12 },
  choices: { marginHorizontal: -16 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8, paddingHorizontal: 16, paddingBottom: 16 }
})
