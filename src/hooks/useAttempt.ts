import { useServices } from '@/src/context/Services'

/** Gives a function for work that a tap starts. If the work fails, a snackbar says why. */
export function useAttempt(): (work: Promise<unknown>) => void {
  const { errors } = useServices()
  return (work) => void work.catch(errors.emit)
}
