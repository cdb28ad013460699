import * as v from 'valibot'

import { wellFormed } from './text'

/** A field that takes the fallback when it is missing or malformed. A missing one is let through first, as that is far cheaper. */
export function lenient<Value>(schema: v.GenericSchema<unknown, Value>, fallback: Value): v.GenericSchema<unknown, Value> {
  return v.fallback(v.optional(schema, fallback), fallback) as v.GenericSchema<unknown, Value>
}

export const lenientText = lenient(v.pipe(v.string(), v.transform(wellFormed)), '')

export const seconds = v.pipe(v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]), v.finite(), v.minValue(0))

/** A list in which a broken member costs only itself. */
export function lenientList<Member>(member: v.GenericSchema<unknown, Member>): v.GenericSchema<unknown, Member[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(member), null)),
    v.transform((members) => members.filter((value) => value !== null))
  )
}

/** Null when the text is not JSON, or not of this shape. */
export function parseJson<Value>(text: string, schema: v.GenericSchema<unknown, Value>): Value | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text)
  return result.success ? result.output : null
}
