import type { RequestHandler } from 'express'

import { DEV_PAGE_HEADER } from '../protocol'

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/
const LOOPBACK_PEER = /^(::1$|(::ffff:)?127\.)/

/** The host is checked too, because a site can point its own name at this machine. */
export const loopbackOnly: RequestHandler = (request, response, next) => {
  if (LOOPBACK_PEER.test(request.socket.remoteAddress ?? '') && LOOPBACK_HOST.test(request.get('Host') ?? '')) next()
  else response.status(403).type('text').send('This server answers on localhost only.')
}

export const devPageOnly: RequestHandler = (request, response, next) => {
  const sameOrigin = request.get('Origin') === `http://${request.get('Host')}` && request.get('Sec-Fetch-Site') === 'same-origin'
  if (sameOrigin && request.get(DEV_PAGE_HEADER)) next()
  else response.status(403).type('text').send('Only the development page may ask for this.')
}
