import { hashText } from '@/src/utils/hash'

import { read, rss, titlesOf } from './documents'

const HOME = 'https://news.example/'
const linked = (title, rest = '') => `<link>${HOME}</link><title>${title}</title>${rest}`
const story = (number, rest = '') =>
  `<guid>same</guid><link>${HOME}${number}</link><title>Story ${number}</title><pubDate>${number} Jan 2025</pubDate>${rest}`
const EDIT = '<description>Edited</description>'

const after = (previous, items) => read(rss(items), { known: previous.known })

describe('in one document', () => {
  test('keys by guid, else link, else title and date, and keeps guids as strings', async () => {
    const dated = (day) => `<title>Tide</title><pubDate>${day} Jan 2025</pubDate>`
    const { guids } = await read(rss(['<guid>007</guid>', '<guid>7</guid>', linked('Tide'), dated(1), dated(2), dated(2) + EDIT]))
    expect(guids).toEqual(['007', '7', HOME, expect.any(String), expect.any(String)])
  })

  test.each(['title', 'description'])('keys an entry that has only a %s as database 1 did', async (tag) => {
    const { guids } = await read(rss([`<${tag}><![CDATA[Plot of 9 m<sup>2</sup>]]></${tag}><pubDate>1 Jan 2025</pubDate>`]))
    expect(guids).toEqual([hashText('\nPlot of 9 m2\n1 Jan 2025')])
  })

  test('keeps every story that shares a link', async () => {
    const { items } = await read(rss([linked('One'), linked('Two'), linked('Two', '<pubDate>2 Jan 2025</pubDate>')]))
    expect(new Set(items.map((item) => item.guid)).size).toBe(3)
    expect(items.every((item) => item.link === HOME)).toBe(true)
  })

  test('does not take a plain repeat for a shared link', async () => {
    expect((await read(rss([linked('One'), linked('One'), linked('One', EDIT)]))).items).toMatchObject([{ guid: HOME }])
  })

  const underOneGuid = (fields) => read(rss([1, 2].map((number) => `<guid>same</guid>${fields.replaceAll('#', number)}`)))

  test.each([
    '<title>Story #</title>',
    '<title>Story #</title><link>/#</link>',
    '<title>Story #</title><link>/all</link><pubDate># Jan 2025</pubDate>',
    '<title>Story #</title><link>/all</link><pubDate>1 Jan 2025</pubDate><description>Text #</description>',
    '<title>Story #</title><pubDate>1 Jan 2025</pubDate><enclosure url="#.mp3"/>',
    '<title>Bulletin</title><pubDate># Jan 2025</pubDate><enclosure url="#.mp3"/>'
  ])('keeps both of %s under one guid', async (fields) => {
    expect((await underOneGuid(fields)).guids).toHaveLength(2)
  })

  test.each([
    '<title>Story</title><link>/section-#/story</link>',
    '<title>Story</title><link>/story</link><pubDate># Jan 2025</pubDate><description>Draft #</description>',
    '<title>Headline #</title><link>/story?utm_source=#</link><pubDate>1 Jan 2025</pubDate>'
  ])('takes %s under one guid for one story', async (fields) => {
    expect((await underOneGuid(fields)).guids).toEqual(['same'])
  })

  test('keeps each note that has nothing but text, and no entry that is empty', async () => {
    const notes = ['Gate open', 'Gate shut', 'Gate open'].map((note) => `<description>${note}</description>`)
    const first = await read(rss([...notes, '']))
    expect(titlesOf(first)).toEqual(['Gate open', 'Gate shut', 'Gate open'])
    expect(await after(first, notes)).toMatchObject({ guids: first.guids, items: [] })
  })
})

describe('from one document to the next', () => {
  test('hands out only new and edited items, and lists them all', async () => {
    const first = await read(rss(['<guid>b</guid>', '<guid>a</guid>']))
    const second = await after(first, ['<guid>c</guid>', '<guid>b</guid>', `<guid>a</guid>${EDIT}`])
    expect(second).toMatchObject({ guids: ['c', 'b', 'a'], items: [{ guid: 'c' }, { guid: 'a' }] })
  })

  test('keeps the key of a linked entry whose title changes', async () => {
    expect((await after(await read(rss([linked('Tdie')])), [linked('Tide')])).items).toMatchObject([{ guid: HOME, title: 'Tide' }])
  })

  describe.each([
    ['link', (number, rest) => linked(`Story ${number}`, rest)],
    ['guid', story]
  ])('with a shared %s', (_name, entry) => {
    test('gives a newcomer a key of its own, and leaves the first story its key even after an edit', async () => {
      const first = await read(rss([entry(1)]))
      const second = await after(first, [entry(2), entry(1)])
      expect(titlesOf(second)).toEqual(['Story 2'])
      expect(second.guids).toEqual([second.items[0].guid, first.guids[0]])
      expect((await after(second, [entry(2, EDIT), entry(1, EDIT)])).guids).toEqual(second.guids)
    })

    test('never hands the key of a story that has left to another', async () => {
      const second = await after(await read(rss([entry(1)])), [entry(2), entry(1)])
      expect(second.guids).not.toContain((await after(second, [entry(3), entry(2)])).items[0].guid)
    })

    test('keeps telling stories apart when only one is listed', async () => {
      const first = await read(rss([entry(2), entry(1)]))
      const second = await after(first, [entry(2, EDIT)])
      const third = await after(second, [entry(3)])
      const fourth = await after(third, [entry(4)])
      expect(second.guids).toEqual([first.guids[0]])
      expect(new Set([...first.guids, ...third.guids, ...fourth.guids]).size).toBe(4)
    })

    test('never lets a dropped repeat replace the entry that was kept', async () => {
      const first = await read(rss([entry(1), entry(1, EDIT)]))
      expect(await after(first, [entry(1), entry(1, EDIT)])).toMatchObject({ guids: first.guids, items: [] })
      expect(await after(first, [entry(1, EDIT), entry(1)])).toMatchObject({ guids: first.guids, items: [] })
    })
  })
})

describe('an entry that changes under a link or a shared guid', () => {
  const FIRST = { title: 'Tides', link: '/tides', date: '1 Jan 2025 08:00', text: 'High water at noon', audio: 'tides.mp3' }
  const [title, link, text, audio] = ['Pier', '/pier', 'Closed for repairs', 'pier.mp3']
  const [SAME_DAY, NEXT_DAY] = ['1 Jan 2025 19:00', '2 Jan 2025 08:00']

  function entryOf(changes, guid = '') {
    const { title, link, date, text, audio } = { ...FIRST, ...changes }
    return `<guid>${guid}</guid><title>${title}</title><link>${link}</link><pubDate>${date}</pubDate>
      <description>${text}</description><enclosure url="${audio}"/>`
  }

  const OTHER = { title: 'Gulls', date: '1 Dec 2024', text: 'Mind your chips', audio: 'gulls.mp3' }
  const FEEDS = {
    'its own link': (changes) => [entryOf(changes), entryOf({ ...OTHER, link: '/gulls' })],
    'the only link': (changes) => [entryOf(changes)],
    'a shared link': (changes) => [entryOf(changes), entryOf(OTHER)],
    'a shared guid': (changes) => [entryOf(changes, 'same'), entryOf({ ...OTHER, link: '/gulls' }, 'same')],
    'a shared guid and link': (changes) => [entryOf(changes, 'same'), entryOf(OTHER, 'same')]
  }

  test.each([
    ['its own link', { title, text, date: SAME_DAY }, 'an edit'],
    ['its own link', { title, date: NEXT_DAY }, 'an edit'],
    ['its own link', { text, date: NEXT_DAY }, 'an edit'],
    ['its own link', { title, text, date: NEXT_DAY }, 'a new story'],
    ['the only link', { title }, 'an edit'],
    ['the only link', { date: SAME_DAY }, 'an edit'],
    ['the only link', { title, text }, 'a new story'],
    ['the only link', { text, date: SAME_DAY }, 'a new story'],
    ['a shared link', { text, audio }, 'an edit'],
    ['a shared link', { date: SAME_DAY }, 'an edit'],
    ['a shared link', { audio, date: SAME_DAY }, 'a new story'],
    ['a shared link', { title }, 'a new story'],
    ['a shared guid', { title, text }, 'an edit'],
    ['a shared guid', { link }, 'an edit'],
    ['a shared guid', { title, link }, 'a new story'],
    ['a shared guid and link', { title, text }, 'a new story']
  ])('under %s, with %j, is %s', async (name, changes, expected) => {
    const first = await read(rss(FEEDS[name]({})))
    const { guids } = await after(first, FEEDS[name](changes))
    expect(guids[0] === first.guids[0] ? 'an edit' : 'a new story').toBe(expected)
  })

  test('keeps its key from a newcomer that is much like it', async () => {
    const first = await read(rss(FEEDS['a shared link']({})))
    const { guids } = await after(first, [entryOf({ date: SAME_DAY }), ...FEEDS['a shared link']({ text })])
    expect(guids.slice(1)).toEqual(first.guids)
  })

  test('is a new story under a link that was shared, even when it is alone', async () => {
    const second = await after(await read(rss(FEEDS['a shared link']({}))), [entryOf({})])
    expect((await after(second, [entryOf({ title, text })])).guids).not.toEqual(second.guids)
  })
})
