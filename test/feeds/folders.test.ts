import { deleteFolder, listFolders, updateFolder } from '@/src/core/db/folders'
import { moveFolder, nameFolder } from '@/src/core/feeds/folders'

import { FEED_URL, startApp } from '../support/app'
import { OTHER_URL, problemWith, stories, takeRequests } from './helpers'

let app
beforeEach(async () => void (app = await startApp()))

const create = (name) => nameFolder(app.db, null, name)
const names = async () => (await listFolders(app.db)).map(({ name }) => name)

test('a name is one line of 1 to 40 characters', async () => {
  for (const name of ['', '  ', '\0', 'x'.repeat(41)]) expect(await problemWith(create(name))).toEqual({ code: 'badFolderName', value: 40 })
  for (const name of [' Long\nreads ', '🌍'.repeat(40)]) await create(name)
  expect(await names()).toEqual(['Long reads', '🌍'.repeat(40)])
})

test('two folders cannot share a name, but one can change its case', async () => {
  const [summer, news] = [await create('été'), await create('News')]
  expect(await problemWith(create('ÉTÉ'))).toEqual({ code: 'folderExists' })
  expect(await problemWith(nameFolder(app.db, news, 'Été'))).toEqual({ code: 'folderExists' })
  await nameFolder(app.db, summer, 'Été')
  expect(await names()).toEqual(['Été', 'News'])
})

test.each([
  [-1, 'BAC'],
  [1, 'ACB'],
  [-5, 'BAC'],
  [5, 'ACB']
])('moving the middle folder by %i gives %s', async (places, order) => {
  const [, middle] = [await create('A'), await create('B'), await create('C')]
  await moveFolder(app.db, middle, places)
  expect(await names()).toEqual([...order])
})

test('a folder remembers being collapsed', async () => {
  const id = await create('News')
  await updateFolder(app.db, id, { collapsed: true })
  expect(await listFolders(app.db)).toEqual([{ id, name: 'News', position: 0, collapsed: true, sort: null }])
})

test('a folder opens and refreshes as one list, without its hidden feeds', async () => {
  const scope = { kind: 'folder', id: await create('News') }
  await app.subscribe(stories('inside'), { folderId: scope.id })
  await app.subscribe(stories('hidden'), { url: `${FEED_URL}?2`, folderId: scope.id, hidden: true })
  await app.subscribe(stories('outside'), { url: OTHER_URL })
  takeRequests(app)
  await app.scheduler.refresh(scope)
  expect(takeRequests(app)).toEqual([FEED_URL])
  expect(await app.titles({ scope })).toEqual(['Story inside'])
})

test('deleting a folder keeps its feeds', async () => {
  const folderId = await create('News')
  const id = await app.subscribe(stories('a'), { folderId })
  await deleteFolder(app.db, folderId)
  expect(await names()).toEqual([])
  expect(await app.feed(id)).toMatchObject({ folderId: null, unread: 1 })
})
