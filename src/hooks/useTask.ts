import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'

// Progress is rounded to this many steps, since each change renders the screen again.
const PROGRESS_STEPS = 50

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

export type LongTask<Input, Result> = Task<Input, Result> & { share: number }

/** A task that also tells how much of it is done, from 0 to 1. */
export function useLongTask<Input, Result>(
  work: (input: Input, onProgress: (share: number) => void) => Promise<Result>
): LongTask<Input, Result> {
  const [share, setShare] = useState(0)
  const task = useTask((input: Input) => {
    setShare(0)
    return work(input, (exact) => setShare(Math.floor(exact * PROGRESS_STEPS) / PROGRESS_STEPS))
  })
  return { ...task, share }
}
