import { readdirSync, readFileSync } from 'node:fs'

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/
const tags = readdirSync('src/locales').flatMap((file) => /^(.*)\.json$/.exec(file)?.[1] ?? [])

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) => (typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)))
const read = (tag) => new Map(flatten(JSON.parse(readFileSync(`src/locales/${tag}.json`, 'utf8'))))
const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort()
const english = read('en')

describe.each(tags)('[%s]', (tag) => {
  const texts = read(tag)
  const rules = new Intl.PluralRules(tag)

  test('has every key, with exactly the plural forms of its language', () => {
    const forms = rules.resolvedOptions().pluralCategories
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL_FORM.test(key) ? forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)) : key
    )
    expect([...texts.keys()].sort()).toEqual([...new Set(wanted)].sort())
  })

  test('keeps every placeholder, except a count that can be only one number', () => {
    const formsUpTo200 = Array.from({ length: 200 }, (_, count) => rules.select(count))
    const wrong = [...texts].filter(([key, text]) => {
      const isOneNumber = formsUpTo200.filter((form) => form === PLURAL_FORM.exec(key)?.[1]).length === 1
      const needed = (from) => placeholders(from).filter((name) => !(isOneNumber && name === '{{count, number}}'))
      return !text || needed(text).join() !== needed(english.get(key.replace(PLURAL_FORM, '_other')) ?? '').join()
    })
    expect(wrong).toEqual([])
  })

  test('leaves no English sentence untranslated', () => {
    const sentences = [...texts].filter(([key, text]) => tag !== 'en' && text === english.get(key) && /\w+ \w+ \w+/.test(text))
    expect(sentences).toEqual([])
  })
})
