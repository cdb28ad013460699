import * as fc from 'fast-check'

import { forgetFullTexts, saveExtras } from '@/src/core/db/texts'
import { escapeHtml } from '@/src/core/parsing/text'
import { DAY } from '@/src/utils/time'

import { startApp } from '../support/app'

const found = async (app, typed) => (await app.search(typed)).map(({ guid }) => guid)

async function appWith(texts) {
  const app = await startApp()
  await app.subscribe(Object.entries(texts).map(([guid, text]) => ({ guid, title: 'Untitled', html: `<p>${escapeHtml(text)}</p>` })))
  return app
}

test('a search for "harbour" gives exactly the item that has the word', async () => {
  const app = await appWith({ hills: 'A walk in the hills', boats: 'Boats in the Harbour.', port: 'A harbor abroad' })
  expect(await found(app, 'harbour')).toEqual(['boats'])
})

test.each([
  ['C++', 'Modern C++20', 'Plain C'],
  ['C#', 'Records in C#', 'Plain C'],
  ['plus', 'A plus side', 'Modern C++'],
  ['#tides', 'About tides', 'About #waves'],
  ["don't", 'We don’t know', 'Don is at tea'],
  ["м'ята", 'Свіжа мʼята', 'Свіжа мрія'],
  ['e-mail', 'Send an e-mail', 'Mail for E'],
  ['AND', 'Salt and pepper', 'Salt or pepper'],
  ['salt NOT pepper', 'Salt, not pepper', 'Salt alone'],
  ['"salt', 'Salt', 'Pepper'],
  ['50%', 'Up 50% today', 'Up 500 today'],
  ['words:salt', 'In other words, salt', 'Salt'],
  ['cafe', 'Le Café', 'La cave'],
  ['CAFÉ', 'The cafe', 'The cave'],
  ['strasse', 'Die Straße', 'Die Strafe'],
  ['lodz', 'Łódź', 'Lublin'],
  ['istanbul', 'İSTANBUL', 'İzmir'],
  ['οδος', 'Η ΟΔΌΣ', 'Η οδύνη'],
  ['елка', 'Ёлка', 'Белка'],
  ['東京', '今日は東京へ行く', '京都の東へ行く'],
  ['iphone', '新しいiPhoneを買う', '新しい電話を買う'],
  ['ガス', 'ｶﾞｽの料金', 'カスの料金'],
  ['서울', '서울에서 만나요', '서운해요'],
  ['ทะเล', 'ไปทะเลกัน', 'ไปภูเขากัน'],
  ['كتب', 'كَتَبَ الولد', 'قرأ الولد'],
  ['שלום', 'שָׁלוֹם לכם', 'תודה לכם'],
  ['कम', 'कम पानी', 'काम करो'],
  ['launch', '🚀launch🥳', 'lunch'],
  ['500 ', 'Всего 500₽', 'Всего 5000₽'],
  ['Marta', 'By \u2068Marta\u2069', 'By Maria'],
  ['acme ', 'Acme™ tools', 'Acmeist poets'],
  ['bold', 'A 𝐛𝐨𝐥𝐝 claim', 'A cold claim']
])('%j finds %j and not %j', async (typed, wanted, other) => {
  expect(await found(await appWith({ wanted, other }), typed)).toEqual(['wanted'])
})

test.each(['', '  ', '"', '%', '*', '()', '🚀', '\0'])('%j has no word, and finds nothing', async (typed) => {
  expect(await found(await appWith({ signs: 'All "100%" (*) 🚀' }), typed)).toEqual([])
})

test('every word has to occur, in the title or the text but not in markup', async () => {
  const app = await startApp()
  const html = '<p class="lead">The <a href="/timetable">fer<b>ry</b></a></p><p>sails</p><script>tracker()</script>'
  await app.subscribe([{ guid: 'a', title: 'Harbour', html }])
  expect(await found(app, 'sails harbour ferry')).toEqual(['a'])
  for (const typed of ['harbour train', 'lead', 'timetable', 'href', 'tracker']) expect(await found(app, typed)).toEqual([])
})

test('the word being typed matches as a beginning from its third letter', async () => {
  const app = await appWith({ ha: 'Ha, boats', harp: 'A harp', harbour: 'Harbour boats' })
  const results = await Promise.all(['ha', 'har', 'harb', 'harb ', 'harb boats', 'harbour boa'].map((typed) => found(app, typed)))
  expect(results).toEqual([['ha'], ['harp', 'harbour'], ['harbour'], [], [], ['harbour']])
})

test('an edit replaces an item’s words, and its downloaded text is found until that is deleted', async () => {
  const app = await appWith({ a: 'Ferry' })
  const { id } = await app.item('a')
  const results = () => Promise.all(['untitled', 'ferry', 'crossing', 'bridge', 'cafe'].map((typed) => found(app, typed)))
  await saveExtras(app.db, id, { fullText: 'At the Café' })
  await app.publish([{ guid: 'a', title: 'Crossing', html: 'Bridge' }])
  expect(await results()).toEqual([[], [], ['a'], ['a'], ['a']])
  await forgetFullTexts(app.db, [id])
  expect(await results()).toEqual([[], [], ['a'], ['a'], []])
})

test.each([Date.UTC(2026, 0, 1), -DAY])('the words of a pruned item dated %i do not pass to the next item of that date', async (date) => {
  const app = await startApp()
  await app.subscribe([{ guid: 'a', title: 'Ferry', date }])
  await app.library.setRead([(await app.item('a')).id], true)
  app.device.clock.jump(DAY)
  await app.cleanUp.pruneIfDue()
  await app.publish([{ guid: 'b', title: 'Bridge', date }])
  expect([await found(app, 'ferry'), await found(app, 'bridge')]).toEqual([[], ['b']])
})

const syntax = fc.constantFrom(...'"\'*^:+-#%_\\(){}[]|?.,$ ', 'AND', 'OR', 'NOT', 'NEAR', 'salt', '++', 'é', '東', '한', 'ำ', '\u0301')
const anyText = fc.string({ unit: fc.oneof(syntax, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })) })

test('any query is text: it finds an item that says it, with an excerpt, and no other', async () => {
  const texts = fc.sample(anyText, { seed: 1, numRuns: 200 }).map((text, index) => `${text} n${index}n ${text}`)
  const app = await appWith(texts)
  for (const [index, text] of texts.entries()) {
    expect([text, await app.search(text)]).toMatchObject([text, [{ guid: String(index), excerpt: { match: expect.stringMatching(/./) } }]])
  }
})

test('no query is an error, or gets past a word that is missing', async () => {
  const app = await appWith({ a: 'salt' })
  const anyQuery = fc.string({ unit: fc.oneof(syntax, fc.nat(0xffff).map(String.fromCharCode), fc.constantFrom('\0', '\ud83d')) })
  const findsNothing = async (typed) => expect(await found(app, `absent ${typed}`)).toEqual([])
  await fc.assert(fc.asyncProperty(anyQuery, findsNothing), { seed: 1, numRuns: 500 })
})

test.each(['salt ', 'salt-', '東', 's'])('a pasted page of %j is found by its opening', async (part) => {
  const page = part.repeat(20_000)
  expect(await found(await appWith({ page, other: 'pepper' }), page)).toEqual(['page'])
})
