import { useActionState, type ReactNode } from 'react'

/** A button that waits for its work, and then shows the text that it gave or the error that it threw. */
export function Action({ label, run }: { label: string; run(): Promise<string | void> | void }): ReactNode {
  const [outcome, start, busy] = useActionState(async () => Promise.resolve(run()).then((text) => text ?? '', String), '')
  return (
    <form action={start}>
      <button disabled={busy}>{label}</button>
      {outcome && <small>{outcome}</small>}
    </form>
  )
}

interface FieldProps<Value> {
  label: string
  value: Value
  onChange(value: Value): void
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <label>
      <input type="checkbox" checked={value} onChange={() => onChange(!value)} />
      {label}
    </label>
  )
}

export function Choice<Value extends string>(props: FieldProps<Value> & { options: Record<Value, string> }): ReactNode {
  const { label, value, options, onChange } = props
  return (
    <Row label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <label key={option}>
          <input type="radio" name={label} checked={option === value} onChange={() => onChange(option)} />
          {options[option]}
        </label>
      ))}
    </Row>
  )
}

export function Row({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div className="row" role="group" aria-label={label}>
      <b>{label}</b>
      <div>{children}</div>
    </div>
  )
}
