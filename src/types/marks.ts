export interface Marked {
  /** How many items changed. */
  count: number
  undo(): Promise<unknown>
}
