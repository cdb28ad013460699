import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'

export interface Task<Input, Result> {
  /** Does nothing while the work is under way. `onDone` is called only if the component is still there. */
  start(input: Input, onDone?: (result: Result) => void): void
  isRunning: boolean
  error: unknown
  clearError(): void
}

/** Work that a press starts, and that a second press must not start again. */
export function useTask<Input, Result>(work: (input: Input) => Promise<Result>): Task<Input, Result> {
  // The second press can come before the next render.
  const isUnderWay = useRef(false)
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => work(input),
    onSettled: () => void (isUnderWay.current = false)
  })
  return {
    isRunning: isPending,
    error,
    clearError: () => void (isUnderWay.current || reset()),
    start(input, onDone) {
      if (isUnderWay.current) return
      isUnderWay.current = true
      mutate(input, { onSuccess: (result) => onDone?.(result) })
    }
  }
}
