import type { Problem, ProblemCode } from '@/src/types/records'

/** An error that can be explained to the user. */
export class Failure extends Error {
  readonly problem: Problem

  constructor(code: ProblemCode, value?: number) {
    super(value === undefined ? code : `${code} (${value})`)
    this.problem = value === undefined ? { code } : { code, value }
  }
}

let logUnexpected: ((error: unknown) => void) | undefined

/** Every error that becomes "Something went wrong" goes to this log, wherever it was caught. */
export function logUnexpectedErrorsTo(log: (error: unknown) => void): void {
  logUnexpected = log
}

/** Other errors lose their message here, since it can hold a private address. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Failure) return error.problem
  logUnexpected?.(error)
  return { code: 'unexpected' }
}

/** Some sites answer a missing or stale password with 403. */
export function mayNeedLogin({ code, value }: Problem): boolean {
  return code === 'needsLogin' || (code === 'status' && value === 403)
}
