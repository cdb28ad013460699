// Run by tex.test.ts in a process of its own, which a formula that runs away would hang or kill.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import * as fc from 'fast-check'

import { withTexMarked } from '@/src/core/articles/page/tex'
import { toMathMl } from '@/src/core/articles/page/typeset'
import { textOf } from '@/src/core/articles/tree'

const RUNS = { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 3000) }
const MOST_MARKUP_PER_CHARACTER = 150

const source = readFileSync(require.resolve('temml'), 'utf8')
const COMMANDS = [...new Set(source.match(/(?<="\\)\\[a-zA-Z]+/g))]
let typeset = 0

function check(tex) {
  const markup = toMathMl(tex, true)
  if (markup === null) return
  typeset++
  assert(markup.length <= 1000 + tex.length * MOST_MARKUP_PER_CHARACTER, `${markup.length} characters for ${tex}`)
  for (const [tag] of markup.matchAll(/<[^>]*>/g)) {
    assert.match(tag, /^<\/?(m[a-z]+|span|none|semantics)( (?!on|href|src)[a-z-]+="[^"]*")*>$/, tex)
    assert.doesNotMatch(tag, /url\(/, tex)
  }
}

// Each command inside itself, in each argument, with and without braces.
for (const command of COMMANDS) {
  for (const [before, after] of [
    ['{', '}'],
    ['{a}{', '}'],
    ['{', '}{a}'],
    ['[', ']{a}'],
    ['{a}{b}{c}{', '}'],
    [' ', ' x'],
    ['_{', '}'],
    ['{\\text{$', '$}}']
  ]) {
    const depth = before.includes('text') ? 8 : 15
    check(`${(command + before).repeat(depth)}x${after.repeat(depth)}`)
  }
}

const pieces = String.raw`{ } { } [ ] ^ _ & \\ # $ % ' | x 1 99999999 -9em 1e9pt {red} {"><b>} \left( \right) \bgroup \egroup`.split(' ')
const environment = fc.constantFrom('array}{cc', 'array}{*{9999}{c}', 'align', 'cases', 'matrix', 'multline', 'alignat}{99999')
const { formula } = fc.letrec((tie) => ({
  formula: fc.array(tie('part'), { maxLength: 4 }).map((parts) => parts.join(' ')),
  part: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('x', '2', '+'),
    fc.constantFrom(...pieces),
    fc
      .tuple(fc.constantFrom(...COMMANDS), fc.array(tie('formula'), { maxLength: 2 }))
      .map(([name, all]) => name + all.map((one) => `{${one}}`).join('')),
    fc.tuple(environment, tie('formula')).map(([name, body]) => `\\begin{${name}}${body}\\end{${name.split('}')[0]}}`)
  )
}))
fc.assert(
  fc.property(formula, fc.constantFrom(1, 1, 30), (tex, times) => check(tex.repeat(times))),
  RUNS
)

// Delimiters that never close must not make the search for formulas quadratic, nor lose text.
const delimiter = fc.constantFrom(...String.raw`\( \) \[ \] $ $$ \\ \begin{align} \end{align} x_1 a`.split(' '), '$latex ', ' ')
const text = fc.array(delimiter, { minLength: 1, maxLength: 4 }).map((parts) => parts.join('').repeat(2000))
fc.assert(
  fc.property(text, (written) => textOf(withTexMarked([written], written).marked) === written),
  { ...RUNS, numRuns: RUNS.numRuns / 20 }
)

process.stdout.write(JSON.stringify({ typeset }))
