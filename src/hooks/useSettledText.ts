import { useEffect, useState } from 'react'

const PAUSE_MS = 120

/** Typed text as it was at the last pause between keys. */
export function useSettledText(typed: string): string {
  const [settled, setSettled] = useState(typed)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  return settled
}
