import * as fc from 'fast-check'

import { addressKey, originOf, splitLogin, typedAddress, webAddress } from '@/src/utils/address'

import { describeOnNodeAndPhone } from './phoneGlobals'

describeOnNodeAndPhone(() => {
  test.each([
    ['  https://a.example/feed  ', 'https://a.example/feed'],
    ['a.example/feed?x=1', 'https://a.example/feed?x=1'],
    ['a.example:8080', 'https://a.example:8080/'],
    ['feed://a.example/rss', 'https://a.example/rss'],
    ['feed:http://a.example/rss', 'http://a.example/rss'],
    ['PCAST://a.example/rss', 'https://a.example/rss'],
    ['itpc://a.example/rss', 'https://a.example/rss']
  ])('reads the typed address %j', (typed, address) => expect(typedAddress(typed)).toBe(address))

  test.each([
    'science',
    'world news',
    'st. louis',
    'file:///etc/hosts',
    'javascript:alert(1)',
    'mailto:a@b.example',
    'ftp://a.example',
    ''
  ])('does not take %j for an address', (typed) => expect(typedAddress(typed)).toBeNull())

  test('resolves only to http and https', () => {
    expect(webAddress('../b.png', 'https://a.example/x/y/')).toBe('https://a.example/x/b.png')
    expect(webAddress('file:///etc/hosts', 'https://a.example/')).toBeNull()
  })

  test('an address that looks normal already comes out as URL would write it', () => {
    const ascii = Array.from({ length: 95 }, (_, code) => String.fromCharCode(32 + code))
    const mostly = (usual, odd) => fc.oneof({ arbitrary: fc.constantFrom(...usual), weight: 5 }, fc.constantFrom(...odd))
    const scheme = mostly(['https://', 'http://'], ['HTTP://', 'https:/', 'https:///', 'https://me@'])
    const host = fc.array(mostly(['a', 'example', 'b-2'], ['', 'A', '1', '0x1f', '-', 'xn--', 'xn--a', 'a_b', 'a:443', '%61']), {
      minLength: 1,
      maxLength: 3
    })
    const rest = fc.array(mostly(['/', '/a', '.', '..', '%2e', '%2E', '%', '?', '#', 'b=1'], [...ascii, 'é', '\t']))
    const property = fc.property(scheme, host, rest, (start, labels, parts) => {
      const address = start + labels.join('.') + parts.join('')
      // A capital in the scheme changes no address, and always sends it through URL.
      expect(webAddress(address)).toBe(webAddress(`H${address.slice(1)}`))
    })
    fc.assert(property, { seed: 20250115, numRuns: 10_000 })
    for (const address of ascii.flatMap((mark) => ['/', '/?', '/#'].map((part) => `https://a.example${part}a${mark}b`)))
      expect(webAddress(address)).toBe(new URL(address).href)
  })

  test('one key serves every spelling of an address, but not another query', () => {
    const key = addressKey('https://a.example/feed?x=1')
    expect(addressKey('http://A.EXAMPLE:80/feed/?x=1#top')).toBe(key)
    expect(addressKey('https://a.example/feed?x=2')).not.toBe(key)
    expect(addressKey('https://bücher.example/')).toBe('xn--bcher-kva.example')
  })

  test('takes the login out of an address', () => {
    expect(splitLogin('https://me:p%40ss@a.example/feed')).toEqual({
      url: 'https://a.example/feed',
      login: { username: 'me', password: 'p@ss', origin: 'https://a.example' }
    })
  })

  test.each([
    ['https://token@a.example/', 'token', ''],
    ['https://:100%@a.example/', '', '100%'],
    ['https://me@mail.example:é:x@a.example/', 'me@mail.example', 'é:x']
  ])('reads the login in %s', (address, username, password) => {
    expect(splitLogin(address)).toMatchObject({ url: 'https://a.example/', login: { username, password } })
  })

  test.each([
    ['HTTPS://me:secret@A.Example:443/feed', 'https://a.example'],
    ['http://a.example:8080/', 'http://a.example:8080'],
    ['https://a.example@b.example/', 'https://b.example'],
    ['https://BÜCHER.example/', 'https://xn--bcher-kva.example']
  ])('the origin of %s is %s', (address, origin) => expect(originOf(address)).toBe(origin))

  test('an international host is stored and fetched in ASCII', () => {
    expect(typedAddress('bücher.example/neu für dich')).toBe('https://xn--bcher-kva.example/neu%20f%C3%BCr%20dich')
  })
})
