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

/** A story is known by the first word of its title, whatever else changes. */
function documentOf(site) {
  const entries = site.stories.map(({ word, draft, audio, date }) => ({
    guid: site.hasGuids ? `${site.guidSeries}-${word}` : undefined,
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
    { name: 'blog', audioShare: 10, hasGuids: true, hasWholeTexts: true },
    { name: 'news', audioShare: 0, hasGuids: false },
    { name: 'radio', audioShare: 100, hasGuids: true },
    { name: 'talks', audioShare: 70, hasGuids: true }
  ].map((site) => ({ ...site, stories: [], edition: 0, guidSeries: 0, moves: 0, unseenChange: null }))
  const etagOf = (site) => `"${site.edition}"`
  let storyCount = 0

  // A story whose guid changes together with its title or audio is a new one to any reader.
  const mayChange = (site, what) => (site.unseenChange ??= what) === what

  const changes = {
    publish(site) {
      site.stories.unshift({ word: `story${++storyCount}`, draft: 0, audio: Number(chance.percent(site.audioShare)), date: clock.now() })
      if (site.stories.splice(LISTED).length > 0) note('dropOldest')
      return true
    },
    edit: (site) => mayChange(site, 'stories') && ++chance.pick(site.stories).draft,
    changeGuids: (site) => site.hasGuids && mayChange(site, 'guids') && ++site.guidSeries,
    changeAudio(site) {
      if (!mayChange(site, 'stories')) return false
      const story = chance.pick(site.stories)
      story.audio = story.audio && chance.percent(50) ? 0 : story.audio + 1
      return true
    },
    move: (site) => ++site.moves
  }
  for (const site of [...sites, ...sites, ...sites]) changes.publish(site)

  const world = {
    sites,
    /** The sites that have given their feed whole, or said that it is unchanged. */
    delivered: new Set(),

    change() {
      const [site, name] = [chance.pick(sites), chance.weighted(CHANGES)]
      if (!changes[name](site)) return
      note(name)
      if (name !== 'move') site.edition++
    },

    answer({ url, headers }) {
      if (url.startsWith('https://media.')) return fileAnswer({ headers }, world.mediaAt(url))
      const site = sites.find(({ name }) => url.startsWith(`https://${name}`))
      if (!site) return webPage(longText('estuary'))
      if (url !== addressOf(site)) return { status: 301, headers: { location: addressOf(site) } }
      if (chance.percent(5)) return (note('outage'), chance.pick(OUTAGES)(site))
      if (headers['If-None-Match'] === etagOf(site)) site.unseenChange = null
      world.delivered.add(site)
      return { body: documentOf(site), headers: { etag: etagOf(site) } }
    },

    mediaAt: (url) => (url.endsWith('.mp3') ? EPISODE : png())
  }
  return world
}
