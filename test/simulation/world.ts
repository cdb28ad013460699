import { fileAnswer } from '../fakes/downloader'
import { webPage } from '../support/offline'
import { longText, mp3, png, rss } from '../support/samples'

const LISTED = 8
const EPISODE = mp3(120_000)
const CHANGES = { publish: 30, edit: 8, changeGuids: 3, changeAudio: 5, move: 2 }
const OUTAGES = [
  () => ({ status: 500 }),
  () => ({ status: 429, headers: { 'retry-after': '7200' } }),
  () => webPage('<p>Welcome to the station Wi-Fi</p>'),
  (site) => rss([], { title: site.name }),
  (site) => documentOf(site).slice(0, -200)
]

export const WORLD_EVENTS = [...Object.keys(CHANGES), 'dropOldest', 'outage']
export const addressOf = ({ name, moves }) => `https://${name}${moves}.example/feed.xml`

const permalink = (site, word) => new URL(word, addressOf(site)).href
const serial = (site, word) => `${site.guidSeries}-${word}`

/** A story is known by the first word of its title, whatever else changes. */
function documentOf(site) {
  const entries = site.stories.map(({ word, draft, audio, date }) => ({
    guid: site.guidOf?.(site, word),
    title: `${word} draft${draft}`,
    link: `https://pages.example/${word}`,
    html: site.hasWholeTexts
      ? `${longText('quay')}<img src="https://media.example/plate${date % 5}.png">`
      : '<p>On day 0 we walked along the…</p>',
    audio: audio ? `https://media.example/${word}-${audio}.mp3` : undefined,
    bytes: EPISODE.length,
    date
  }))
  return rss(entries, { title: site.name })
}

/** The publishers, who know nothing of the app. */
export function createWorld({ chance, clock, note }) {
  const sites = [
    { name: 'blog', audioShare: 10, guidOf: permalink, hasWholeTexts: true },
    { name: 'news', audioShare: 0 },
    { name: 'radio', audioShare: 100, guidOf: serial },
    { name: 'talks', audioShare: 70, guidOf: serial }
  ].map((site) => ({ ...site, stories: [], edition: 0, guidSeries: 0, moves: 0 }))
  const etagOf = (site) => `"${site.edition}"`
  const stories = new Map()

  const changes = {
    publish(site) {
      site.stories.unshift({
        word: `story${stories.size + 1}`,
        draft: 0,
        audio: Number(chance.percent(site.audioShare)),
        date: clock.trueTime()
      })
      stories.set(site.stories[0].word, site.stories[0])
      if (site.stories.splice(LISTED).length > 0) note('dropOldest')
      return true
    },
    edit: (site) => ++chance.pick(site.stories).draft,
    changeGuids: (site) => site.guidOf === serial && ++site.guidSeries,
    changeAudio(site) {
      const story = chance.pick(site.stories)
      story.audio = story.audio && chance.percent(50) ? 0 : story.audio + 1
      return true
    },
    move: (site) => ++site.moves
  }
  for (const site of [...sites, ...sites, ...sites]) changes.publish(site)

  const world = {
    sites,
    stories,
    /** The sites that have given their feed whole, or said that it is unchanged. */
    delivered: new Set(),
    failed: new Set(),

    change() {
      const [site, name] = [chance.pick(sites), chance.weighted(CHANGES)]
      if (!changes[name](site)) return
      note(name)
      site.edition++
    },

    answer({ url, headers }) {
      if (url.startsWith('https://media.')) return fileAnswer({ headers }, world.mediaAt(url))
      const site = sites.find(({ name }) => url.startsWith(`https://${name}`))
      if (!site) return webPage(longText('estuary'))
      if (url !== addressOf(site)) return { status: 301, headers: { location: addressOf(site) } }
      site.askedAt = clock.trueTime()
      site.isDown = chance.percent(5)
      if (site.isDown) return (note('outage'), world.failed.add(site.name), chance.pick(OUTAGES)(site))
      world.delivered.add(site)
      return { body: documentOf(site), headers: { etag: etagOf(site) } }
    },

    mediaAt: (url) => (url.endsWith('.mp3') ? EPISODE : png())
  }
  return world
}
