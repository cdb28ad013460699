import { fireEvent, screen } from '@testing-library/react-native'
import { Linking, RefreshControl, StyleSheet } from 'react-native'

import { addToUpNext } from '@/src/core/db/upNext'
import { KeepAwake } from '@/src/components/KeepAwake'
import { DAY, SECOND } from '@/src/utils/time'

import { createFakeNotifier } from '../fakes/notifier'
import { article, at } from '../support/offline'
import { openApp, press, step, visit } from './app'

test('draws every screen', async () => {
  const app = await openApp()
  const tides = await app.item('tides')
  await step(() =>
    Promise.all([
      app.library.setStarred([tides.id], true),
      app.downloads.request([tides.id]),
      app.playback.seek(tides, 90),
      addToUpNext(app.db, tides.id, 'last')
    ])
  )
  const screens = {
    '/list': 'Story river',
    '/continue': 'Story tides',
    '/up-next': 'Story tides',
    '/starred': 'Story tides',
    '/downloads': 'Story tides',
    '/search': 'Search all your items',
    '/history': 'History',
    '/muted': 'Nothing is muted',
    '/settings': 'Text size',
    '/about': 'Privacy',
    '/add': 'All podcasts',
    '/import': 'Choose a file',
    [`/feed/${tides.feedId}`]: 'Episodes to keep',
    [`/player/${tides.id}`]: 'waves',
    '/nowhere': 'Sea Radio'
  }
  for (const [route, text] of Object.entries(screens)) {
    await visit(route)
    expect([route, screen.queryAllByText(text).length > 0]).toEqual([route, true])
  }
})

test('a saved link in an open list gives its place to the feed’s item that it becomes', async () => {
  const app = await openApp()
  await step(() => app.savedLinks.save(at('walk')).then((id) => app.downloads.remove([id])))
  await visit('/starred')
  app.device.clock.jump(DAY)
  await step(() => app.publish([{ ...article('walk'), link: at('walk') }]))
  expect(screen.getByText('Story walk')).toBeOnTheScreen()
})

test('renames a feed through its sheet and a dialog', async () => {
  await openApp()
  await step(() => fireEvent(screen.getByRole('button', { name: /^Sea Radio/ }), 'longPress'))
  await press('Rename')
  await step(() => fireEvent.changeText(screen.getByDisplayValue('Sea Radio'), 'Waves'))
  await press('Save')
  expect(screen.getByText('Waves')).toBeOnTheScreen()
})

test('a screen reader opens a show’s sheet, which clears its count and leaves it unplayed', async () => {
  const app = await openApp()
  const row = screen.getByRole('button', { name: /^Sea Radio/ })
  const [{ name, label }] = row.props.accessibilityActions
  expect(label).toBe('Options for Sea Radio')
  await step(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } }))
  for (const action of ['Hide', 'Delete', 'Rename', 'Feed Settings']) expect(screen.getByText(action)).toBeOnTheScreen()
  await press('Mark all as read')
  expect(await app.item('tides')).toMatchObject({ read: true, played: false })
})

test('Mark all as read works from a menu that was opened before the rows had loaded', async () => {
  const app = await openApp()
  jest.spyOn(app.library, 'page').mockReturnValueOnce(new Promise(() => {}))
  await visit('/list')
  await press('Options for All items')
  expect(screen.queryByText('Story river')).toBeNull()
  await press('Mark all as read')
  expect(await app.item('river')).toMatchObject({ read: true })
})

test('pulling the home screen down refreshes every feed', async () => {
  const { requests } = (await openApp()).device.web
  requests.length = 0
  await step(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
  expect(requests.map(({ url }) => url).sort()).toEqual(['https://show.example/rss', 'https://site.example/feed.xml'])
})

test('keeps the screen on in the Reader only when asked to', async () => {
  const app = await openApp()
  await visit(`/reader/${(await app.item('river')).id}`)
  expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull()
  await step(() => app.settings.update({ stayAwake: true }))
  expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull()
})

test('a list whose rows are pruned while it is open says that it is empty', async () => {
  const app = await openApp()
  await step(async () =>
    app.library.setRead(
      (await app.items()).map(({ id }) => id),
      true
    )
  )
  await step(() => app.settings.update({ hideRead: false }))
  await visit(`/list?feed=${(await app.item('river')).feedId}`)
  app.device.clock.jump(40 * DAY)
  await step(app.cleanUp.pruneIfDue)
  await step(() => app.device.clock.advance(SECOND))
  expect(screen.getByText('No items')).toBeOnTheScreen()
})

test('plays an episode from its row', async () => {
  const { device } = await openApp()
  await press(/^Sea Radio/)
  await press(/^Play/)
  await press(/^Open player/)
  expect(device.audio.status.playing).toBe(true)
  expect(screen.getByLabelText('Position')).toBeOnTheScreen()
})

test('shows an article in the web view', async () => {
  await openApp()
  await press(/^All items/)
  await press(/^Story river/)
  // The carousel draws no page until it has a size.
  const nativeEvent = { layout: { x: 0, y: 0, width: 400, height: 800 } }
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)
  await step(() => views.forEach((view) => view.props.onLayout({ nativeEvent, persist() {} })))
  expect(screen.getByLabelText('Story river').props.newSource.html).toContain('we walked along the river')
})

describe('from outside', () => {
  const LINK = 'feed://site.example/rss?token=a%2Bb%26c%3D&tag=x+y'

  test('a link that starts the app fills in its exact address, above the home screen', async () => {
    await openApp({ link: LINK })
    expect(screen.getByPlaceholderText('Address or keywords')).toHaveDisplayValue(LINK)
    await press('Back')
    expect(screen.getByText('Sea Radio')).toBeOnTheScreen()
  })

  test('a link that reaches the running app fills in its exact address', async () => {
    await openApp()
    const [, deliver] = Linking.addEventListener.mock.lastCall
    await step(() => deliver({ url: LINK }))
    expect(screen.getByPlaceholderText('Address or keywords')).toHaveDisplayValue(LINK)
  })

  test('a notification that starts the app opens All items, above the home screen', async () => {
    await openApp({ notifier: { ...createFakeNotifier(), onOpen: (listener) => (listener(), () => {}) } })
    expect(screen.getByText('Story river')).toBeOnTheScreen()
    await press('Back')
    expect(screen.getByText('Haversack')).toBeOnTheScreen()
  })
})

test('Starred has chips once it has items, and does not dim those that are read', async () => {
  const app = await openApp()
  const { id } = await app.item('river')
  const colourOfTitle = () => StyleSheet.flatten(screen.getByText('Story river').props.style).color
  await visit('/starred')
  expect(screen.queryByRole('checkbox')).toBeNull()
  await visit('/')
  await step(() => app.library.setStarred([id], true))
  await visit('/starred')
  expect(screen.getByRole('checkbox', { name: 'Downloaded' })).toBeOnTheScreen()
  const unread = colourOfTitle()
  await step(() => app.library.setRead([id], true))
  expect(screen.queryByRole('button', { name: /^Story river.*Unread/ })).toBeNull()
  expect(colourOfTitle()).toBe(unread)

  await visit('/ready')
  expect(screen.queryByRole('checkbox')).toBeNull()
})
