import { listFeeds } from '@/src/core/db/feeds'

import { settle } from '../fakes/clock'

export const OTHER_URL = 'https://other.example/feed.xml'

/** The problem that work fails with. */
export const problemWith = (work) =>
  work.then(
    () => 'no failure',
    (error) => error.problem ?? error
  )

export const feedUrls = async (app) => (await listFeeds(app.db)).map(({ url }) => url)

/** The addresses asked for since the last call. */
export const takeRequests = (app) => app.device.web.requests.splice(0).map(({ url }) => url)

export const column = (app, sql) => app.device.sql.raw.all(sql).map((row) => Object.values(row)[0])

export const queuedGuids = (app) => column(app, 'SELECT guid FROM downloads JOIN items ON items.id = itemId ORDER BY place')

export const stories = (...guids) => guids.map((guid) => ({ guid }))

export const episode = (guid, more) => ({ guid, audio: `https://site.example/${guid}.mp3`, ...more })

export const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index))

export async function markRead(app, ...guids) {
  for (const guid of guids) await app.library.setRead([(await app.item(guid)).id], true)
}

/** Leaves requests for an address unanswered until the function returned is called with the answer. */
export function holdAnswer(app, url) {
  let release
  const answer = new Promise((resolve) => (release = resolve))
  app.device.web.serve(url, () => answer)
  return (given) => (release(given), settle())
}

export async function download(app, ...guids) {
  for (const guid of guids) await app.downloads.request([(await app.item(guid)).id])
  await app.scheduler.runInBackground()
}
