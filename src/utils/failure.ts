import type { Problem, ProblemCode } from '@/src/types/records'

/** An error that can be explained to the user. */
export class Failure extends Error {
  readonly problem: Problem

  constructor(code: ProblemCode, value?: number) {
    super(value === undefined ? code : `${code} (${value})`)
    this.problem = value === undefined ? { code } : { code, value }
  }
}

/** Other errors lose their message here, since it can hold a private address. */
export function problemOf(error: unknown): Problem {
  return error instanceof Failure ? error.problem : { code: 'unexpected' }
}
