import express, { Router, type Request, type RequestHandler } from 'express'

import { OPEN_FEEDS, SAMPLE_FEEDS, TEST_LOGIN, type SampleFeed } from './addresses'
import { createEdition, publish } from './editions'
import { MEDIA_FOLDER, writeFeed, writeOpml } from './feeds'
import { writeArticlePage, writeHomePage } from './pages'
import { chaptersOf, linesOf } from './timing'
import { TRANSCRIPTS } from './transcripts'
import type { DatedEntry, Edition } from './types'

const rootOf = (request: Request): string => `http://${request.get('Host')}/samples/${encodeURIComponent(String(request.params.site))}`

/** Mounted at `/samples/:site`. Every name there is a copy of its own, so that one test never sees what another published. */
export function createSampleSite(): Router {
  const editions = new Map<string, Edition>()
  function editionOf(request: Request, name: SampleFeed): Edition {
    const key = `${rootOf(request)}/${name}`
    const edition = editions.get(key) ?? createEdition(rootOf(request), name, Date.now())
    editions.set(key, edition)
    return edition
  }

  const site = Router({ mergeParams: true })
    .use(cacheRules)
    .use('/media', express.static(MEDIA_FOLDER))
    .use('/members', requireLogin)
    .get('/', (request, response) => response.send(writeHomePage(OPEN_FEEDS.map((name) => editionOf(request, name)))))
    .get('{/members}/feeds.opml', (request, response) => response.type('text/x-opml').send(writeOpml(rootOf(request))))
  for (const name of Object.keys(SAMPLE_FEEDS) as SampleFeed[]) {
    const routes = publicationRoutes((request) => editionOf(request, name))
    site.use(`/${name}`, routes)
  }
  return site.use((_request, response) => response.sendStatus(404))
}

function publicationRoutes(editionOf: (request: Request) => Edition): Router {
  const entryOf = (request: Request): DatedEntry | undefined => editionOf(request).entries.find(({ slug }) => slug === request.params.slug)
  return Router({ mergeParams: true })
    .get('/feed.xml', (request, response) => {
      const edition = editionOf(request)
      response.type(`application/${edition.format}+xml`).send(writeFeed(edition))
    })
    .post('/feed.xml', (request, response) => {
      const { title } = publish(editionOf(request), new Date(Number(request.query.at) || Date.now()))
      response.type('text').send(title)
    })
    .get('/:slug', (request, response, next) => {
      const entry = entryOf(request)
      if (!entry) return next()
      response.send(writeArticlePage(editionOf(request), entry))
    })
    .get('/:slug/chapters.json', (request, response, next) => {
      const episode = entryOf(request)?.episode
      if (!episode) return next()
      response.json({
        version: '1.2.0',
        chapters: chaptersOf(episode.script).map(({ startSec, title }) => ({ startTime: startSec, title }))
      })
    })
    .get('/:slug/transcript.:format', (request, response, next) => {
      const episode = entryOf(request)?.episode
      if (!episode?.transcript || episode.transcript !== request.params.format) return next()
      const { type, write } = TRANSCRIPTS[episode.transcript]
      response.type(type).send(write(linesOf(episode.script)))
    })
}

const cacheRules: RequestHandler = (request, response, next) => {
  // Express never answers 304 to `no-cache`, which is meant for the caches on the way.
  delete request.headers['cache-control']
  // What shows offline must come from the app's own files, not from the browser's cache.
  response.set('Cache-Control', 'no-store')
  next()
}

const requireLogin: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') === `Basic ${btoa(`${TEST_LOGIN.username}:${TEST_LOGIN.password}`)}`) next()
  else response.set('WWW-Authenticate', 'Basic realm="Members"').sendStatus(401)
}
