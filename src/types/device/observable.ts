export type Unsubscribe = () => void

/** A value that can be read now and watched for changes. */
export interface Observable<Value> {
  get(): Value
  subscribe(listener: (value: Value) => void): Unsubscribe
}
