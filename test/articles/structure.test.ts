import { XMLValidator } from 'fast-xml-parser'

import { sanitizeInSteps } from '@/src/core/articles/sanitize'
import { parseHtml, renderHtml, replaceInSteps } from '@/src/core/articles/tree'
import { runWithPauses } from '@/src/utils/steps'

import { ADDRESS, page, sanitize, select, story } from './samples'

const partsOf = (html, selector, attribute) => select(sanitize(html).html, selector, attribute)
const textOf = (html) => partsOf(html, 'body')[0]
const table = (rows, attributes = '') => `<table ${attributes}>${rows.map((cells) => `<tr><td>${cells.join('<td>')}`).join('')}</table>`

describe('a table', () => {
  test.each([
    ['one row, as on Reddit', table([['<img src="/a.jpg">', 'submitted by']])],
    ['one column', table([['One'], ['Two']])],
    [
      'columns that are only margins',
      table([
        ['&nbsp;', 'One', ''],
        ['', 'Two', '']
      ])
    ],
    [
      'the role of a layout',
      table(
        [
          ['a', 'b'],
          ['c', 'd']
        ],
        'role="presentation"'
      )
    ],
    [
      'another inside it',
      table([
        ['a', table([['b']])],
        ['c', 'd']
      ])
    ],
    [
      'a picture beside each text',
      table([
        ['<img src="/a.jpg">', 'a'],
        ['<img src="/b.jpg">', 'b']
      ])
    ],
    [
      'a whole story in a cell',
      table([
        ['Menu', story(8)],
        ['c', 'd']
      ])
    ]
  ])('with %s flows as text', (_, html) => {
    expect(partsOf(html, 'table, tr, td')).toEqual([])
  })

  test('of figures may name its columns with headings, but a heading over text marks a layout', () => {
    const prices = (cell) =>
      table([
        ['<h4>Boat</h4>', '<h4>Crates</h4>', cell],
        ['Wren', '41', '9']
      ])
    expect(partsOf(prices('<h4>Price</h4>'), 'tr')).toEqual(['BoatCratesPrice', 'Wren419'])
    expect(partsOf(prices('<h4>News</h4>The quay is shut.'), 'tr')).toEqual([])
  })

  test('of figures keeps its merged cells, even inside a layout', () => {
    const figures = '<table><tr><th>Quay<th>Boat<tr><td rowspan="2">North<td>Wren<tr><td>Tern</table>'
    expect(partsOf(table([[figures]]), 'table')).toEqual(['QuayBoatNorthWrenTern'])
    expect(partsOf(figures, 'td', 'rowspan')).toEqual(['2', null, null])
    expect(
      partsOf(
        table([
          ['Wren', '41'],
          ['Tern', '56']
        ]),
        'td'
      )
    ).toHaveLength(4)
  })
})

test.each([
  '<table><tr><td class="gutter"><pre>1\n2</pre><td><pre>if tide:\n  sail(2)\n</pre></table>',
  '<table><tr><td><pre><code>1\n2</code></pre><td><pre><code>if tide:\n  sail(2)\n</code></pre></table>',
  '<table><tr><td class="blob-num"><td>if tide:<tr><td class="blob-num"><td>  sail(2)</table>',
  '<pre><span class="lineno">1 </span>if tide:\n<span class="lineno">2 </span>  sail(<span class="mi">2</span>)\n</pre>'
])('numbered code becomes one listing without its numbers: %s', (html) => {
  expect(partsOf(html, 'body > pre')).toEqual(['if tide:\n  sail(2)\n'])
})

test.each([
  ['<p> <code>if wet:\n  wait()</code> </p>', ['if wet:\n  wait()']],
  ['<div style="font-family: Menlo, monospace; white-space: pre;"><div>if wet:</div><div>  wait()</div></div>', ['if wet:  wait()']],
  ['<p>Run <code>git\nstatus</code></p>', []],
  ['<div style="white-space: pre">A letter</div>', []]
])('code whose lines only the site’s styles kept becomes a listing: %s', async (body, listings) => {
  expect((await page({ body })).select('pre')).toEqual(listings)
})

test('a note for the margin is set apart from its sentence', () => {
  expect(textOf('<p>The tide<span class="sidenote">A spring tide.</span> came in.</p>')).toBe('The tide (A spring tide.) came in.')
})

test('a task list shows which tasks are done', () => {
  const html = '<ul><li><input type="checkbox" checked disabled> Mend<li><input type="checkbox" disabled> Tar</ul><input type="checkbox">'
  expect(textOf(html)).toBe('☑\ufe0e Mend☐ Tar')
})

test('list items are put in lists, and inner lists in items', () => {
  expect(partsOf('<li>One</li> <li>Two</li>', 'ul > li')).toEqual(['One', 'Two'])
  expect(partsOf('<ol><li>One</li><ul><li>Inner</li></ul></ol>', 'ol > li > ul > li')).toEqual(['Inner'])
  expect(partsOf('<ul>Indented</ul>', 'div')).toEqual(['Indented'])
})

test.each([
  '<div class="wp-caption"><img src="/a.jpg"><p class="wp-caption-text">At dawn</p></div>',
  '<table class="tr-caption-container"><tr><td><img src="/a.jpg"><tr><td class="tr-caption">At dawn</table>'
])('a caption known only by its class stays a caption: %s', (html) => {
  expect(partsOf(html, 'figcaption')).toEqual(['At dawn'])
})

describe('a formula', () => {
  const MATH = '<math><semantics><mi>r</mi><annotation>r</annotation></semantics></math>'

  test.each([
    `<span class="katex"><span class="katex-mathml">${MATH}</span><span class="katex-html" aria-hidden="true">r</span></span>`,
    `<mjx-container><mjx-math aria-hidden="true">r</mjx-math><mjx-assistive-mml>${MATH}</mjx-assistive-mml></mjx-container>`,
    `<span><span style="display: none;">${MATH}</span> <img src="/r.svg" aria-hidden="true" alt="r"></span>`
  ])('that the site has rendered shows once: %s', (html) => {
    expect([textOf(html), partsOf(html, 'math, img')]).toEqual(['r', ['r']])
  })

  test('kept in a script becomes TeX', () => {
    const html =
      '<span class="MathJax_Preview">a</span><script type="math/tex">a<b</script><script type="math/tex; mode=display">c</script>'
    expect(textOf(html)).toBe('\\(a<b\\)\\[c\\]')
  })
})

describe('a drawing', () => {
  const drawn = (html) => partsOf(html, 'img', 'src').map((src) => Buffer.from(src.split(',')[1], 'base64').toString())

  test('becomes a well-formed picture with no script or outside reference', () => {
    const html = `<svg viewBox="0 0 300 100" onload="run()" sketch:type=page><title>Chart</title><linearGradient id=a></linearGradient>
      <circle r=40 fill="green" hidden/><text>Ebb&nbsp;& flow</text><image xlink:href="https://a.example/b.png"/><script>run()</script></svg>`
    const [svg] = drawn(html)
    expect(XMLValidator.validate(svg)).toBe(true)
    expect(svg).toMatch(/^<svg viewBox="0 0 300 100" xmlns=.*<linearGradient.*<circle r="40" fill="green">.*Ebb\s&amp; flow/s)
    expect(svg).not.toMatch(/run|a\.example|sketch/)
    expect(partsOf(html, 'img', 'alt')).toEqual(['Chart'])
    expect(sanitize(sanitize(html).html)).toEqual(sanitize(html))
  })

  test.each([
    '<svg width="20" height="20" viewBox="0 0 900 200"><path d="M0 0"/></svg>',
    '<svg viewBox="0 0 512 512"><path d="M0 0"/></svg>',
    '<svg width="300" height="100"><use href="#sprite"/></svg>',
    `<img src="data:image/svg+xml;base64,${btoa('<svg viewBox="0 0 600 400"></svg>')}">`
  ])('that is an icon or a placeholder is left out: %s', (html) => {
    expect(sanitize(html).html).toBe('')
  })
})

test('a bare address becomes a link, without the punctuation after it and not in code', () => {
  const html = 'See https://a.example/rota, (http://b.example/x_(y)). <code>https://c.example</code> ftp://d.example e.example //f.example'
  expect(partsOf(html, 'a', 'href')).toEqual(['https://a.example/rota', 'http://b.example/x_(y)'])
})

test('share badges are left out, and other linked pictures are not', () => {
  const html = '<a href="https://social.example/sharer.php?u=x"><img src="/badge.png"></a><a href="/share/boats"><img src="/boat.jpg"></a>'
  expect(sanitize(html).imageUrls).toEqual(['https://harbour.example/boat.jpg'])
})

describe('a very long article', () => {
  test('is sanitized in many steps, and what a step divided is whole again', async () => {
    const rows = '<tr><td>Wren</td><td><b>41</b> crates</td></tr>'.repeat(3000)
    const html = `<a href="#end">1</a><div><ol start="5">${'<li>A net to mend</li>'.repeat(3000)}</ol><table>${rows}</table></div><p id="end">End</p>`
    const pause = jest.fn(async () => {})
    const article = await runWithPauses(sanitizeInSteps(html, ADDRESS), pause)
    expect(article.html.replaceAll(' dir="ltr"', '')).toBe(html)
    expect(pause.mock.calls.length).toBeGreaterThan(30)
  })

  test('keeps every link and direction, wherever a step ends', () => {
    const html = Array.from({ length: 900 }, (_, index) => `<p><a href="/more"><b>${'المد '.repeat(1 + (index % 7))}</b></a></p>`).join('')
    expect(partsOf(`<div>${html}</div>`, 'p[dir=rtl] > a[href]')).toHaveLength(900)
  })

  test('is walked in steps even where one element holds all of it', async () => {
    const nodes = parseHtml(`<div><table>${'<tr><td>Wren</td><td>41</td></tr>'.repeat(5000)}</table></div>`)
    const visits = [0]
    const count = () => void visits[visits.length - 1]++
    const copy = await runWithPauses(replaceInSteps(nodes, count), async () => void visits.push(0))
    expect(renderHtml(copy) === renderHtml(nodes)).toBe(true)
    expect(Math.max(...visits)).toBeLessThan(1500)
  })

  test('keeps a huge embedded picture, which a forged mark cannot repeat', () => {
    const src = `data:image/png;base64,${'AB+/'.repeat(600_000)}`
    const { html } = sanitize(`<img alt="A boat" src="${src}">${'\uf8fe0\uf8fe'.repeat(500)}`)
    expect(html === `<img src="${src}" alt="A boat" />`).toBe(true)
  })
})
