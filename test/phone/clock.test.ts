import { createClock } from '@/src/device/clock'
import { createStore } from '@/src/utils/observable'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('on screen, breathing waits for a timer so that the screen gets a turn', async () => {
  const done = jest.fn()
  createClock(createStore(true)).yieldToScreen().then(done)
  await Promise.resolve()
  expect(done).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(0)
  expect(done).toHaveBeenCalled()
})

test('the screen gets no second turn straight after one', async () => {
  const clock = createClock(createStore(true))
  await Promise.all([clock.yieldToScreen(), jest.advanceTimersByTimeAsync(0)])
  await clock.yieldToScreen()
  jest.advanceTimersByTime(8)
  void clock.yieldToScreen()
  expect(jest.getTimerCount()).toBe(1)
})

test('off screen, breathing needs no timer', async () => {
  await createClock(createStore(false)).yieldToScreen()
  expect(jest.getTimerCount()).toBe(0)
})

test('leaving the screen releases the calls that are already waiting', async () => {
  const onScreen = createStore(true)
  const clock = createClock(onScreen)
  const waiting = [clock.yieldToScreen(), clock.yieldToScreen()]
  onScreen.set(false)
  await Promise.all(waiting)
  expect(jest.getTimerCount()).toBe(0)
})

test('a cancelled callback never comes', () => {
  const clock = createClock(createStore(true))
  const calls = []
  clock.after(100, () => calls.push('kept'))
  clock.after(100, () => calls.push('cancelled'))()
  jest.advanceTimersByTime(100)
  expect(calls).toEqual(['kept'])
})
