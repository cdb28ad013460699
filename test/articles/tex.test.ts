import { spawnSync } from 'node:child_process'

import { toMathMl } from '@/src/core/articles/page/typeset'

import { page } from './samples'

const tex = String.raw
const formulasIn = async (body) => (await page({ body })).select('math', 'display')

test.each([
  [tex`Yield is \(y = \sqrt{a^2 + b}\).`, [null]],
  [tex`<p>\[ \int_0^1 x\,dx \]</p>`, ['block']],
  [tex`<p>$$<br>a &amp;&lt; b<br>$$</p>`.replace('&amp;', ''), ['block']],
  [tex`Where $$n$$ is even`, [null]],
  [tex`\begin{align} a &amp;= b \label{one} \\[2pt] c &amp;= d \end{align}`, ['block']],
  [tex`\[ \begin{cases} a \\[2pt] b \end{cases} \]`, ['block']],
  [tex`So $x_1$ and $y$ cost $5`, [null, null]],
  [tex`So $latex e^x$`, [null]]
])('%s is typeset', async (body, displays) => {
  expect(await formulasIn(body)).toEqual(displays)
})

test.each([
  'A crate is $12 and a sack $20, or $5-$10.',
  'Lunch is $$ and dinner $$ or more',
  'Set $HOME/$USER first',
  tex`As shown \[1\], they was \[sic\] late`,
  tex`<code>kill $$; echo $$ \(a\)</code>`,
  tex`\(\frac{1\) and<br>\(\unknown\)`
])('%s stays as it was written', async (body) => {
  const shown = await page({ body })
  expect([shown.select('math'), shown.select('article')]).toEqual([[], [body.replace(/<.*?>/g, '')]])
})

test.each([
  tex`\def\a{\a\a}\a`,
  tex`\newcommand{\a}{b}\a`,
  tex`\begin{alignedat}{99999999}a\end{alignedat}`,
  tex`\begin {alignat}{9}a\end{alignat}`,
  tex`\cancelto{0}{x}`,
  tex`\ce{H2O}`,
  tex`\href{javascript:run()}{x}`,
  `${'{'.repeat(40)}x${'}'.repeat(40)}`,
  'x+'.repeat(1001)
])('%s is refused', (formula) => {
  expect(toMathMl(formula, true)).toBeNull()
})

test('an article of nothing but long formulas is typeset only up to its budget', async () => {
  const shown = await page({ body: `<p>\\(\\text{${'x'.repeat(1990)}}\\)</p>`.repeat(150) })
  expect([shown.select('math').length, shown.select('article p').length]).toEqual([100, 150])
})

test('no formula that passes the guard runs away with time, memory or markup', () => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=128', '--import', 'tsx', 'test/articles/fuzzTex.ts'],
    {
      encoding: 'utf8',
      timeout: 55_000
    }
  )
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' })
  expect(JSON.parse(stdout).typeset).toBeGreaterThan(5000)
})
