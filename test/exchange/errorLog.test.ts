import { createRuntime } from '@/src/core/services'
import { problemOf } from '@/src/utils/failure'

import { createFakeDevice } from '../fakes/device'

let device, runtime
beforeEach(() => {
  device = createFakeDevice()
  runtime = createRuntime(device)
})

async function exported({ errorLog } = runtime) {
  await errorLog.exportAll('Haversack 9')
  return device.sharing.exported.at(-1).text
}

test('an empty log says so', async () => expect(await exported()).toBe('Haversack 9\n\nNo errors.\n'))

test('an error is kept once, with its time and where it was thrown, across a restart', async () => {
  const error = (function refreshTides() {
    return new TypeError('undefined is not a function')
  })()
  ;(await runtime.services()).errors.emit(error)
  problemOf(error)
  await exported()
  expect(await exported(createRuntime(device))).toMatch(
    /^Haversack 9\n\n2027-01-15T12:00:00.000Z x1\nTypeError: undefined is not a function\n {2}at refreshTides:\d+:\d+\n( {2}at [^/\n]+\n)*$/
  )
})

test('what was shown as "Something went wrong" is in it, and so is a start that failed', async () => {
  problemOf(new Error('no such column: tide'))
  device.openSql = () => Promise.reject(new Error('unable to open database file'))
  await expect(runtime.services()).rejects.toThrow()
  expect(await exported()).toMatch(/no such column: tide[^]*unable to open database file/)
})

test.each([
  ['Request to https://feeds.example/private/sesame/rss?auth=sesame#sesame failed', 'Request to feeds.example… failed'],
  ['Invalid URL: http://member:sesame@feeds.example:8080/', 'Invalid URL: feeds.example…'],
  ['Cannot load feeds.example/u/sesame or /rss?sesame', 'Cannot load … or …'],
  ['Unexpected char in header Authorization: Basic sesame', 'Unexpected char in header Authorization …'],
  ['Refused Bearer sesame42 twice', 'Refused Bearer …'],
  ['Wrong password: open sesame', 'Wrong password …'],
  [`Unexpected token 'x', "{"password":"open sesame"x" is not valid JSON`, 'Unexpected token …, … is not valid JSON'],
  ['No key sesame4f9a01c2e7 for member@sesame.example', 'No key … for …']
])('"%s" loses what may be private', async (message, kept) => {
  runtime.errorLog.record(new Error(message))
  expect(await exported()).toContain(`Error: ${kept}\n`)
  expect(device.documents.contents.get('local/errors.txt').toString()).not.toContain('sesame')
})

test('it holds the latest hundred, and an error that repeats takes one place', async () => {
  for (let number = 0; number < 150; number++) runtime.errorLog.record(`Fault ${number}.${' long'.repeat(10_000)}`)
  for (let time = 0; time < 150; time++) runtime.errorLog.record('Again')
  const text = await exported()
  expect([text.match(/Fault/g).length, text.match(/Fault \d+/)[0], text.endsWith(' x150\nAgain\n')]).toEqual([99, 'Fault 51', true])
  expect(text.length).toBeLessThan(60_000)
})

test('on a full disk it fails quietly and keeps what it had', async () => {
  runtime.errorLog.record('First')
  await exported()
  device.documents.isFull = true
  runtime.errorLog.record('Second')
  expect(await exported()).toMatch(/First\n$/)
})
