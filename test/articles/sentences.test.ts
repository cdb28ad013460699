import { sentencesOf } from '@/src/core/articles/sentences'
import { spokenLanguage } from '@/src/core/articles/spokenLanguage'
import { parseHtml } from '@/src/core/articles/tree'

import { sanitize } from './samples'

test.each([
  [
    '<h2>Tides</h2><p>It <b>rose</b>. Did it?  “Yes!” Good</p><li>One<br>Two</li>',
    ['Tides', 'It rose.', 'Did it?', '“Yes!”', 'Good', 'One', 'Two']
  ],
  ['Dr. A. Gull paid 3.50, approx. twice the fare. Then left.', ['Dr. A. Gull paid 3.50, approx. twice the fare.', 'Then left.']],
  ['潮水来了。「真的？」是的！', ['潮水来了。', '「真的？」', '是的！']],
  ['هل عادت القوارب؟ نعم. جی ہاں۔ شکریہ', ['هل عادت القوارب؟', 'نعم.', 'جی ہاں۔', 'شکریہ']],
  ['नाव आई। लोग खुश हुए॥', ['नाव आई।', 'लोग खुश हुए॥']],
  ['<p>* * *</p><script>run()</script>', []]
])('splits %s into its sentences', (html, sentences) => {
  expect(sentencesOf(parseHtml(html))).toEqual(sentences)
})

test('does not read out footnote marks, pronunciation hints or player links', () => {
  const { html } = sanitize('<p id="n">It rose.<a href="#n">[1]</a> <ruby>港<rt>みなと</rt></ruby></p><video src="/a.mp4"></video>')
  expect(sentencesOf(parseHtml(html))).toEqual(['It rose.', '港'])
})

test.each(['and the nets, ', 'เรือออกทะเล ', '港𠮷𠮷𠮷'])('cuts an endless run of %j into short, whole pieces', (part) => {
  const text = part.repeat(200)
  const pieces = sentencesOf([text])
  expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThanOrEqual(300)
  expect(pieces.every((piece) => piece.isWellFormed())).toBe(true)
  expect(pieces.join(part.endsWith(' ') ? ' ' : '')).toBe(text.trim())
})

test.each([
  ['La marée monte', 'fr_CA', 'en', 'fr-CA'],
  ['Die Flut kommt', null, 'de', 'de'],
  ['The tide is in', 'English', 'en-GB', 'en-GB'],
  ['The tide is in', 'ru', 'ar', 'en'],
  ['In Greek the word for a harbour is λιμάνι', 'en-US', 'de', 'en-US'],
  ['Plima dolazi', 'sr', 'en', 'sr'],
  ['Прилив начался', 'en-US', 'en', 'ru'],
  ['Приливът започна', 'bg', 'en', 'bg'],
  ['عادت القوارب', 'en', 'en', 'ar'],
  ['قایق‌ها برگشتند', 'en', 'en', 'fa'],
  ['iPhone 今天在港口发售', 'en', 'en', 'zh'],
  ['今朝は潮が早く満ちました', 'zh', 'en', 'ja'],
  ['배가 돌아왔다', null, 'en', 'ko'],
  ['', 'he', 'en', 'he']
])('%j declared as %s, on a phone set to %s, is spoken as %s', (text, declared, fallback, language) => {
  expect(spokenLanguage(text, declared, fallback)).toBe(language)
})
