import { once } from 'node:events'
import { request } from 'node:http'
import { text } from 'node:stream/consumers'
import { gzipSync } from 'node:zlib'

import { ANSWER_HEADER, DEV_PAGE_HEADER, RELAY_PATH } from '@/dev/protocol'
import { createDevServer } from '@/dev/server/app'

import { listen, pageHeaders } from './servers'

// Through node:http, since fetch does not let a caller choose the Host header.
async function relay(url, { headers = {}, caller = {}, method = 'POST' } = {}) {
  const origin = await listen(createDevServer())
  const options = { method, headers: { ...pageHeaders(origin), 'Content-Type': 'application/json', ...caller } }
  const body = method === 'POST' ? JSON.stringify({ url, headers }) : undefined
  const [response] = await once(request(origin + RELAY_PATH, options).end(body), 'response')
  const answer = response.headers[ANSWER_HEADER.toLowerCase()]
  return { response, answer: answer && JSON.parse(decodeURIComponent(answer)) }
}

test('sends the site the app’s headers and none of the browser’s', async () => {
  const site = await listen((asked, reply) => reply.end(JSON.stringify(asked.headers)))
  const headers = { authorization: 'Basic YTpi', 'if-none-match': '"1"', 'if-modified-since': 'Mon, 04 Jan 2027 00:00:00 GMT' }
  const { response } = await relay(site, { headers, caller: { Cookie: 'a=1' } })
  const received = JSON.parse(await text(response))
  expect(received).toMatchObject(headers)
  expect([received.cookie, received.origin]).toEqual([undefined, undefined])
})

test.each([
  [304, { etag: '"1"', 'last-modified': 'Mon, 04 Jan 2027 00:00:00 GMT' }],
  [206, { 'content-range': 'bytes 5-5/6', 'accept-ranges': 'bytes', date: 'Mon, 04 Jan 2027 00:00:00 GMT' }],
  [401, { 'www-authenticate': 'Basic realm="a"' }],
  [429, { 'retry-after': '120' }],
  [500, { 'content-type': 'text/html; charset=windows-1256' }]
])('reports a %i with its headers inside a 200', async (status, headers) => {
  const { response, answer } = await relay(await listen((_asked, reply) => reply.writeHead(status, headers).end()))
  expect(response.statusCode).toBe(200)
  expect(answer).toMatchObject({ status, headers })
  expect(await text(response)).toBe('')
})

test('reports a redirect without following it', async () => {
  const site = jest.fn((_asked, reply) => reply.writeHead(301, { Location: '/moved' }).end())
  const { answer } = await relay(await listen(site))
  expect(answer).toMatchObject({ status: 301, headers: { location: '/moved' } })
  expect(site).toHaveBeenCalledTimes(1)
})

test('never serves relayed content as a page, nor its cookies', async () => {
  const site = await listen((_asked, reply) => reply.writeHead(200, { 'Content-Type': 'text/html', 'Set-Cookie': 'a=1' }).end('<p>Hello'))
  const { response, answer } = await relay(site)
  expect(response.headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-security-policy': 'sandbox',
    'x-content-type-options': 'nosniff'
  })
  expect(response.headers).not.toHaveProperty('set-cookie')
  expect(answer.headers['set-cookie']).toBe('a=1')
})

test('reports every cookie of a reply, joined as on a phone', async () => {
  const { answer } = await relay(await listen((_asked, reply) => reply.writeHead(302, { 'Set-Cookie': ['a=1', 'b=2; Path=/'] }).end()))
  expect(answer.headers['set-cookie']).toBe('a=1, b=2; Path=/')
})

test('decompresses a body and drops its compressed length', async () => {
  const site = await listen((_asked, reply) => reply.setHeader('Content-Encoding', 'gzip').end(gzipSync('<rss/>')))
  const { response, answer } = await relay(site)
  expect(await text(response)).toBe('<rss/>')
  expect(answer.headers).not.toHaveProperty('content-length')
})

test('streams an endless body, and hangs up on the site when the page does', async () => {
  let hungUp
  const site = await listen((_asked, reply) => {
    hungUp = once(reply, 'close')
    reply.write('first')
  })
  const { response } = await relay(site)
  expect(String(await once(response, 'data'))).toBe('first')
  response.destroy()
  await hungUp
})

test('breaks off when the site’s body does', async () => {
  const { response } = await relay(await listen((_asked, reply) => reply.write('half', () => reply.socket.end())))
  await expect(text(response)).rejects.toMatchObject({ code: 'ECONNRESET' })
})

test('reports a site that does not answer inside a 200', async () => {
  const { response, answer } = await relay(await listen((asked) => asked.socket.destroy()))
  expect(response.statusCode).toBe(200)
  expect(answer).toEqual({ error: expect.any(String) })
})

test.each(['data:text/plain,hello', 'about:blank', 'not an address', 7])('refuses to fetch %p', async (url) => {
  expect((await relay(url)).response.statusCode).toBe(400)
})

test.each([
  ['another origin', { Origin: 'http://other.test' }],
  ['another site', { 'Sec-Fetch-Site': 'cross-site' }],
  ['a name that was pointed at this machine', { Host: 'other.test', Origin: 'http://other.test' }],
  ['a caller without the page’s header', { [DEV_PAGE_HEADER]: '' }]
])('refuses %s', async (_name, caller) => {
  const site = jest.fn((_asked, reply) => reply.end())
  const { response } = await relay(await listen(site), { caller })
  expect(response.statusCode).toBe(403)
  expect(site).not.toHaveBeenCalled()
})

test.each(['GET', 'OPTIONS'])('relays nothing for %s, and approves no other origin', async (method) => {
  const { response, answer } = await relay('', { method })
  expect(answer).toBeUndefined()
  expect(response.headers).not.toHaveProperty('access-control-allow-origin')
})
