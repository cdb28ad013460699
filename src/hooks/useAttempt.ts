import { useServices } from '@/src/context/Services'

/** Gives a function that shows an error in a snackbar. */
export function useReportError(): (error: unknown) => void {
  return useServices().errors.emit
}

/** Gives a function for work that a tap starts. If the work fails, a snackbar says why. */
export function useAttempt(): (work: Promise<unknown>) => void {
  const report = useReportError()
  return (work) => void work.catch(report)
}
