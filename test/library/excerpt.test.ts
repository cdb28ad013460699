import { saveExtras } from '@/src/core/db/texts'

import { startApp } from '../support/app'

const shown = ({ before, match, after }) => `${before}[${match}]${after}`

async function excerptOf(html, typed) {
  const app = await startApp()
  await app.subscribe([{ guid: 'a', title: 'Morning notes', html }])
  const [{ excerpt }] = await app.search(typed)
  return excerpt
}

test.each([
  ['cafe', 'Déjà vu at the [Café] Noir'],
  ['cafe', 'De\u0301ja\u0300 vu at the [Cafe\u0301] Noir'],
  ['strasse', 'Große ﬁrmen… in der [Straße] dort'],
  ['서울', '오늘은 [서울]에서 만나요'],
  ['하', '한국의 [하]늘'],
  ['か', 'がくせいの[か]ばん'],
  ['東京', '今日は[東京]へ行く'],
  ['iphone', '新しい[iPhone]を買う'],
  ['น้ำ', 'ทำ[น้ำ]ชา'],
  ['كتب', 'فِي المَكْتَبِ [كَتَبَ] الوَلَدُ'],
  ['कम', 'रकम कमी [कम] है'],
  ['launch', '👩‍🚀 ❤️ 🚀[launch]🥳 day'],
  ['claim', 'A 𝐛𝐨𝐥𝐝 [claim] today'],
  ['bold', 'A [𝐛𝐨𝐥𝐝] claim'],
  ['art ', 'A smart article on [art] today'],
  ['harb', 'In the [harbour] today'],
  ['C++', 'From C to [C++]20'],
  ['c++20', 'From C to [C++20] today'],
  ['C#', 'From C to [C#] today'],
  ["don't", 'Don, [don’t] go']
])('%j is highlighted as %j', async (typed, expected) => {
  expect(shown(await excerptOf(expected.replace(/[[\]]/g, ''), typed))).toBe(expected)
})

test('a match deep in a long text comes with the words around it', async () => {
  const excerpt = await excerptOf(
    `${'Straße 𝐛é 한국 '.repeat(1000)}and so we came down to the old harbour${' wall'.repeat(100)}`,
    'harbour'
  )
  expect(shown(excerpt)).toBe(`…so we came down to the old [harbour]${' wall'.repeat(24)}`)
})

test('an excerpt never cuts an emoji in half', async () => {
  const excerpt = await excerptOf(`${'🚀'.repeat(40)}-launch-${'🚀'.repeat(90)}`, 'launch')
  expect(shown(excerpt)).toBe(`…${'🚀'.repeat(14)}-[launch]-${'🚀'.repeat(59)}`)
})

test('a word that only the title has is shown there', async () => {
  expect(shown(await excerptOf('Nothing more', 'notes'))).toBe('Morning [notes]')
})

test('a match in a transcript gives the passage with the most words, and when it is spoken', async () => {
  const app = await startApp()
  await app.subscribe([{ guid: 'a', html: 'Notes on the spring tide' }])
  const cues = ['The tide turns', 'A spring tide is high', 'Spring again'].map((text, index) => ({ text, startSec: index * 30 }))
  await saveExtras(app.db, (await app.item('a')).id, { cues })
  const [{ excerpt }] = await app.search('spring tide')
  expect(excerpt).toEqual({ before: 'A ', match: 'spring', after: ' tide is high', spokenAtSec: 30 })
})
