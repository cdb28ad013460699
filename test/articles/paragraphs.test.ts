import { paragraphsOf } from '@/src/core/articles/paragraphs'
import { textOf } from '@/src/core/articles/tree'

const texts = (html) => paragraphsOf(html).map((paragraph) => textOf([paragraph]))

test('the innermost blocks are the paragraphs, and loose text makes its own', () => {
  const html = 'One<div><h2>Two</h2>Three <b>and</b> <i>more</i><hr><ul><li>Four<ol><li>Five</li></ol></li></ul></div>'
  expect(texts(html)).toEqual(['One', 'Two', 'Three and more', 'Four', 'Five'])
})

test('an empty line divides text, and so does one break after a long line', () => {
  const prose = 'word '.repeat(70)
  expect(texts(`<p>Roses<br>Violets<br> <br>${prose}<br>End<br></p>`)).toEqual(['RosesViolets', prose, 'End'])
})

test('a listing, a row of a table and a picture each count as one', () => {
  const html =
    '<pre>a<br><br>b</pre><table><tr><td><p>c</p></td><td>d</td></tr></table><figure><img src="x"><figcaption>e</figcaption></figure>'
  expect(texts(html)).toEqual(['ab', 'cd', '', 'e'])
})
