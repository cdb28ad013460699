import { once } from 'node:events'
import { createServer } from 'node:http'

import { DEV_PAGE_HEADER } from '@/dev/protocol'

const servers = []

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()))

/** Serves on a free loopback port until the test ends, and gives the origin. */
export async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1')
  servers.push(server)
  await once(server, 'listening')
  return `http://127.0.0.1:${server.address().port}`
}

/** What a browser sends with a request from the development page. */
export const pageHeaders = (origin) => ({ Origin: origin, 'Sec-Fetch-Site': 'same-origin', [DEV_PAGE_HEADER]: '1' })
