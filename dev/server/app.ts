import path from 'node:path'
import express, { type Express } from 'express'

import { createSampleSite } from '../samples/site'
import { devPageOnly, loopbackOnly } from './guards'
import { RELAY_PATH } from '../protocol'
import { relay } from './relay'

/** Everything that the page needs from a server, apart from the app's own bundle. */
export function createDevServer(): Express {
  return express()
    .use(loopbackOnly)
    .post([RELAY_PATH, '/samples/*path'], devPageOnly)
    .post(RELAY_PATH, express.json(), relay)
    .use('/samples/:site', createSampleSite())
    .use('/sqlite', express.static(path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'))))
}
