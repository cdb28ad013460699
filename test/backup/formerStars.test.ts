import { highlightsOf, mergeHighlight, setComment } from '@/src/core/db/highlights'
import { HOUR } from '@/src/utils/time'

import { importAll } from '../import/helpers'
import { at, launch } from '../support/offline'
import { backupOf, everythingIn, post, POSTS, restore, starredItems } from './helpers'

let app, older

/** Also waits until that can no longer be undone, and cleans up. */
async function unstarAll() {
  app.device.clock.jump(HOUR)
  await app.library.setStarred(
    (await starredItems(app)).map(({ id }) => id),
    false
  )
  app.device.clock.jump(HOUR)
  await app.cleanUp.prune()
}

async function starsOnNewPhone(...files) {
  const phone = await launch()
  for (const file of files) await restore(phone, file)
  return starredItems(phone)
}

beforeEach(async () => void (app = await launch()))

describe('a saved link that was unstarred and deleted', () => {
  beforeEach(async () => {
    await app.savedLinks.save(at('walk'))
    older = await backupOf(app)
    await unstarAll()
  })

  test('does not return from an older backup', async () => {
    await restore(app, older)
    expect(await app.search('walk')).toEqual([])
  })

  test('leaves its address neither in a backup nor in the library', async () => {
    expect(String(older)).toContain('/walk')
    expect(String(await backupOf(app))).not.toContain('/walk')
    expect(JSON.stringify(everythingIn(app))).not.toContain('/walk')
  })

  test('has no star on a new phone, whichever backup comes first', async () => {
    const newer = await backupOf(app)
    expect([await starsOnNewPhone(older, newer), await starsOnNewPhone(newer, older)]).toEqual([[], []])
  })

  test('returns when another phone has saved it since', async () => {
    const other = await launch()
    other.device.clock.jump(3 * HOUR)
    await other.savedLinks.save(at('walk'))
    await restore(app, await backupOf(other))
    expect(await starredItems(app)).toHaveLength(1)
  })

  test('lasts once it is imported again, though the file dates it earlier', async () => {
    const without = await backupOf(app)
    await importAll(app, `title,url,time_added\nWalk,${at('walk')},1700000000`)
    await restore(app, without)
    expect(await starredItems(app)).toMatchObject([{ title: 'Walk' }])
  })

  test('lasts once it is saved again, though the clock has been set back', async () => {
    app.device.clock.jump(-3 * HOUR)
    await app.savedLinks.save(at('walk'))
    const newer = await backupOf(app)
    await restore(app, newer)
    expect([await starredItems(app), await starsOnNewPhone(newer)]).toMatchObject([[{ link: at('walk') }], [{ link: at('walk') }]])
  })
})

test("a saved link that has become its feed's item does not return, and keeps its star on a phone that still has it", async () => {
  await app.downloads.remove([await app.savedLinks.save(at('walk'))])
  app.device.clock.jump(HOUR)
  older = await backupOf(app)
  await app.subscribe([post('walk')])
  await app.publish([post('walk')])
  await restore(app, older)
  expect(await starredItems(app)).toMatchObject([{ guid: 'walk' }])
  const newer = await backupOf(app)
  app = await launch()
  for (const file of [older, newer]) await restore(app, file)
  await app.downloads.remove((await starredItems(app)).map(({ id }) => id))
  await app.publish([post('walk')])
  expect(await starredItems(app)).toMatchObject([{ guid: 'walk' }])
})

test("such a link's highlights are not doubled by an older backup, and keep their later notes", async () => {
  const linkId = await app.savedLinks.save(at('walk'))
  await app.downloads.remove([linkId])
  const words = { quote: 'mud', prefix: '', suffix: '', atSec: null }
  const { id } = await mergeHighlight(app.db, linkId, { ...words, comment: 'First', createdAt: 1, editedAt: 1 })
  older = await backupOf(app)
  await setComment(app.db, id, 'Second', 2)
  await app.subscribe([post('walk')])
  const refreshLater = () => (app.device.clock.jump(HOUR), app.publish([post('walk')]))
  await refreshLater()
  await restore(app, older)
  await refreshLater()
  expect(await app.search('walk')).toMatchObject([{ guid: 'walk', starred: true }])
  expect(await highlightsOf(app.db, await app.ids('walk'))).toMatchObject([{ comment: 'Second' }])
})

test('an item that was unstarred comes back without its star, when an older backup brings back its deleted feed', async () => {
  const feedId = await app.subscribe(POSTS)
  await app.library.setStarred(await app.ids('starred'), true)
  older = await backupOf(app)
  await app.cleanUp.deleteFeed(feedId)
  await unstarAll()
  await restore(app, older)
  await app.publish(POSTS)
  expect(await app.item('starred')).toMatchObject({ starred: false })
})
