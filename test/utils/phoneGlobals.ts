import { createRequire } from 'node:module'

const requireFrom = (owner) => createRequire(require.resolve(`${owner}/package.json`))

// The very copies that Expo and React Native install as globals.
const { URL, URLSearchParams } = requireFrom('expo')('whatwg-url-minimum')
const { Headers, Request, Response } = requireFrom('react-native')('whatwg-fetch')
const { AbortController, AbortSignal } = requireFrom('react-native')('abort-controller/dist/abort-controller')

requireFrom('expo')('./src/winter/AbortSignal').installAbortSignalPatch(AbortSignal)

const PHONE = { URL, URLSearchParams, Headers, Request, Response, AbortController, AbortSignal }
const NODE = Object.fromEntries(Object.keys(PHONE).map((name) => [name, globalThis[name]]))

export function describeOnNodeAndPhone(defineTests) {
  describe.each([
    ["Node's", NODE],
    ["a phone's", PHONE]
  ])('with %s globals', (_, globals) => {
    beforeAll(() => void Object.assign(globalThis, globals))
    afterAll(() => void Object.assign(globalThis, NODE))
    defineTests()
  })
}
