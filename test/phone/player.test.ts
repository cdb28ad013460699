import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { KeepAwake } from '@/src/components/KeepAwake'
import { isHeld } from '@/src/core/db/conditions'

import { openApp, press, step, visit } from './app'

test('an episode is spared from eviction for as long as the Player shows it', async () => {
  const app = await openApp()
  const { id } = await app.item('tides')
  const held = () => app.db.query(`SELECT id FROM states WHERE ${isHeld(app.clock.now())}`)
  await visit(`/player/${id}`)
  expect(await held()).toEqual([{ id }])
  await step(router.back)
  expect(await held()).toEqual([])
})

test('the screen stays on while an article is read aloud, wherever the user is', async () => {
  const app = await openApp()
  await step(async () => app.playback.readAloud((await app.item('river')).id))
  expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull()
  await press('Pause')
  expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull()
})
