import * as fc from 'fast-check'

import { forgetFullTexts, saveExtras } from '@/src/core/db/texts'
import { escapeHtml } from '@/src/core/parsing/text'
import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { startApp } from '../support/app'
import { article, launchWith } from '../support/offline'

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
  ['bold', 'A 𝐛𝐨𝐥𝐝 claim', 'A cold claim'],
  ['上海', '我住在上海。', '在船上，海风很大'],
  ['大阪', '大阪に着く', '東大。阪神へ'],
  ['부산', '부산에 간다', '전부 산에 있다'],
  ['船上，海风', '在船上，海风很大', '船上海风'],
  ['мой ', 'Это мой дом', 'Это мои дома'],
  ['мои ', 'Это мои дома', 'Это мои\u0306 дом'],
  ['їсти', 'Час їсти', 'Це істина'],
  ['delta ', 'The delta² floods', 'The deltas flood'],
  ['المدينة', 'سكن بالمدينة', 'سكن بالقرية'],
  ['المدينة ', 'الطريق وللمدينة', 'الطريق وللقرية'],
  ['مدينة ', 'في المدينة', 'في القرية'],
  ['ירושלים', 'גר בירושלים', 'גר בחיפה'],
  ['"spring tide"', 'A spring tide', 'The tide in spring'],
  ['“spring tide” boats', 'Boats on a spring tide', 'Boats on the tide in spring'],
  ['"spring tid', 'A spring tide', 'The tide in spring'],
  ['"tide"', 'The tide', 'The tides']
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

test.each([
  ['"delta floods"', 'delta1', 'The delta<sup>1</sup> floods'],
  ['"delta floods"', '12', 'The delta<sup id="r"><a href="#n">[12]</a></sup> floods'],
  ['"delta floods"', 'delta3', 'The delta<a class="footnote-anchor" href="#footnote-3">3</a> floods'],
  ['delta floods', 'deltaa', 'The delta<sup><a href="#a">a</a></sup> floods'],
  ['21st', 'st', 'The 21<sup>st</sup> time'],
  ['漢字', 'かん', '<ruby>漢<rp>(</rp><rt>かん</rt><rp>)</rp>字<rt>じ</ruby>を書く'],
  ['apple pear', 'plum', 'Apple <div style="color: red; display: none"><div>plum</div> plum</div> pear'],
  ['apple pear', 'plum', '<p>Apple<p hidden>plum<p>pear'],
  ['apple pear', 'plum', 'Apple <span class="more sr-only">plum</span><img style="display:none" src="a.gif"> pear'],
  [
    'apple pear',
    'plum',
    '<span aria-hidden="true" title="a hidden one">Apple</span> <i class="hidden-xs" style="overflow: hidden">pear</i>'
  ]
])('%j and not %j finds %j', async (typed, other, html) => {
  const app = await startApp()
  await app.subscribe([{ guid: 'a', title: 'Untitled', html: `<div>${html}</div>` }])
  expect([await found(app, typed), await found(app, other)]).toEqual([['a'], []])
})

describe('names', () => {
  let app, coast

  beforeEach(async () => {
    app = await startApp()
    const entries = [{ guid: 'ferry', more: '<author>Inés Ortega</author>' }, { guid: 'gulls' }]
    coast = await app.subscribe(entries, { channel: { title: 'Coast Gazette' } })
    await app.subscribe([{ guid: 'ferry two' }], { url: 'https://hills.example/feed', channel: { title: 'Hill Post' } })
  })

  test('an author or a feed’s name counts as one of an item’s words', async () => {
    const results = await Promise.all(['ines', 'gazet', 'gazette ferry', '"hill post"', 'hill gulls'].map((typed) => found(app, typed)))
    expect(results).toEqual([['ferry'], ['ferry', 'gulls'], ['ferry'], ['ferry two'], []])
    expect(await found(app, `#${coast}`)).toEqual([])
  })

  test('a feed is found by the name that it has now', async () => {
    await app.subscriptions.configure([coast], { customTitle: 'Seaside' })
    expect([await found(app, 'seaside'), await found(app, 'gazette')]).toEqual([['ferry', 'gulls'], []])
  })

  test('within a feed only its own items are found, and not by its name', async () => {
    const within = (text) => app.titles({ scope: { kind: 'feed', id: coast }, text })
    expect([await within('ferry'), await within('coast')]).toEqual([['Story ferry'], []])
  })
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

test('a search among downloads finds the oldest, muted or not, and is not run in a list that has none', async () => {
  const app = await launchWith([article('rain'), article('sun'), article('hail')])
  await app.library.setStarred(await app.ids('rain', 'hail'), true).then(settle)
  await app.muting.mute({ phrase: 'story', feedId: null, days: 0 })
  const among = (kind) => app.titles({ scope: { kind }, text: 'story', state: { downloaded: true } })
  expect(await among('all')).toEqual(['Story rain', 'Story hail'])

  const statements = jest.spyOn(app.device.sql, 'all')
  expect(await among('history')).toEqual([])
  expect(statements.mock.calls.flatMap(([, params]) => params).join()).not.toContain('story')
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
