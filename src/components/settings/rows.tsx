import { useMutation } from '@tanstack/react-query'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider, Switch } from 'react-native-paper'

import { showOverlay } from '@/src/context/overlays'
import { useReportError } from '@/src/hooks/useAttempt'

import { Row, type RowProps } from '../controls/Row'
import { ChoiceDialog } from '../overlays/dialogs'
import { Spinner } from '../Progress'
import { Text } from '../Text'

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="titleSmall" tone="primary" style={styles.heading}>
      {children}
    </Text>
  )
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <Heading>{title}</Heading>
      {children}
      <Divider style={styles.divider} />
    </View>
  )
}

type Texts = Pick<RowProps, 'label' | 'description'>

interface SwitchRowProps extends Texts {
  value: boolean
  onChange(value: boolean): void
}

export function SwitchRow({ value, onChange, ...texts }: SwitchRowProps): ReactNode {
  return (
    <Row
      {...texts}
      role="none"
      accessible={false}
      onPress={() => onChange(!value)}
      buttons={<Switch aria-label={texts.label} value={value} onValueChange={onChange} style={styles.switch} />}
    />
  )
}

export function ChoiceRow<Value>(props: ComponentProps<typeof ChoiceDialog<Value>>): ReactNode {
  const chosen = props.choices.find(({ value }) => value === props.value)
  return <Row label={props.title} description={chosen?.label} onPress={() => showOverlay(<ChoiceDialog {...props} />)} />
}

/** Starts work that takes a while, and shows that it is going on. */
export function TaskRow({ task, isBusy, ...texts }: Texts & { task(): Promise<void>; isBusy?: boolean }): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: () => task(), onError: useReportError() })
  return <Row {...texts} trailing={(isPending || isBusy) && <Spinner />} onPress={() => isPending || isBusy || mutate()} />
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 6 },
  divider: { marginTop: 8 },
  switch: { marginHorizontal: 12 }
})
