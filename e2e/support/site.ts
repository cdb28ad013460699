import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

/** A site on loopback whose answers a test decides. */
export interface Site {
  /** Answers a path with this body or error status from now on, and gives its address. */
  serve(path: string, answer: string | number): string
  /** The paths that were asked for. */
  requests: string[]
  close(): void
}

export async function startSite(): Promise<Site> {
  const answers = new Map<string, string | number>()
  const requests: string[] = []
  const server = createServer(({ url = '' }, response) => {
    requests.push(url)
    const answer = answers.get(url) ?? 404
    response.writeHead(typeof answer === 'number' ? answer : 200).end(String(answer))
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
