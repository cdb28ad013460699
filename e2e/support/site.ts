import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

/** A body, an error status or a permanent redirect. */
type Answer = string | number | { movedTo: string }

/** A site on loopback whose answers a test decides. */
export interface Site {
  /** Answers a path in this way from now on, and gives its address. A function is given the request's `user:password`. */
  serve(path: string, answer: Answer | ((login: string) => Answer)): string
  /** The paths that were asked for. */
  requests: string[]
  close(): void
}

export async function startSite(): Promise<Site> {
  const answers = new Map<string, Parameters<Site['serve']>[1]>()
  const requests: string[] = []
  const server = createServer(({ url = '', headers }, response) => {
    requests.push(url)
    const served = answers.get(url) ?? 404
    const answer = typeof served === 'function' ? served(atob(headers.authorization?.split(' ')[1] ?? '')) : served
    if (typeof answer === 'object') response.writeHead(301, { location: answer.movedTo }).end()
    else response.writeHead(typeof answer === 'number' ? answer : 200).end(String(answer))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo

  return {
    requests,
    serve: (path, answer) => (answers.set(path, answer), `http://127.0.0.1:${port}${path}`),
    close: () => server.close().closeAllConnections()
  }
}

/** A feed whose items are an hour apart, newest first. */
export function feedOf(title: string, itemTitles: string[]): string {
  const items = itemTitles.map((item, hours) => {
    const date = new Date(Date.now() - hours * 3_600_000).toUTCString()
    return `<item><guid isPermaLink="false">${item}</guid><title>${item}</title><pubDate>${date}</pubDate></item>`
  })
  return `<rss version="2.0"><channel><title>${title}</title>${items.join('')}</channel></rss>`
}
