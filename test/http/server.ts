import { once } from 'node:events'
import { createServer } from 'node:http'

/** A real server on loopback, with a handler for each path. */
export async function startServer() {
  const handlers = new Map()
  const requests = []
  const server = createServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers, closed: once(response, 'close') })
    handlers.get(request.url)(response, request)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    requests,
    origin: `http://127.0.0.1:${server.address().port}`,
    serve: (path, handler) => void handlers.set(path, handler),
    stop: () => server.close().closeAllConnections()
  }
}

export const send = (status, headers, body) => (response) => response.writeHead(status, headers).end(body)
