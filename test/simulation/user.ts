import { lastArrival } from '@/src/core/db/lists'
import { addToUpNext } from '@/src/core/db/upNext'
import { DAY, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, listOf } from '../support/app'
import { addressOf } from './world'

export const HABITS = {
  ...{ read: 10, markUnread: 2, markAllRead: 3, star: 5, unstar: 2, play: 7, finish: 4, enqueue: 3, download: 5, deleteDownload: 3 },
  ...{ halfRead: 3, markPlayed: 2, saveLink: 1, lookAtList: 4 },
  ...{ pack: 2, refresh: 8, wait: 2, deleteFeed: 1, addFeed: 6, switchWifiOnly: 2, backUpAndRestore: 1 }
}

const REWIND_SEC = 5
const EPISODE_SEC = 600

const secondsFrom = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index)

/** Each habit tells the model what it means to change, and gives false when there is nothing to do it to. */
export function createUser({ phone, world, model, chance }) {
  const bookmarks = new Map()
  const onAny = (test, act) => (app, seen) => {
    const item = chance.pick(seen.items.filter((item) => (item.starred || model.subscribed.has(item.site)) && test(item)))
    return !!item && act(app, item, seen)
  }
  const isEpisode = ({ enclosureUrl }) => enclosureUrl
  const setStarred = (starred) => (app, item) => model.attempt([item], { starred }, () => app.library.setStarred([item.id], !!starred))
  const noteTime = (times, { word }) => {
    const { now, trueTime } = phone.device.clock
    // With no server to ask, the app cannot know how much time passed before its clock jumped.
    const time = trueTime() - (now() !== trueTime() ? 2 * DAY : 0)
    return () => void times.set(word, time)
  }
  const open = (app, item) => model.attempt([item], { read: 1 }, () => app.reader.open(item.id)).then(noteTime(model.openedAt, item))
  const allowRewind = (item) =>
    model.allow([item], { position: [Math.max(0, item.position - REWIND_SEC), Math.min(item.position, EPISODE_SEC - 1)] })
  // On a full disk the player can be ahead of what is stored, so the user gives up on it.
  const pause = ({ playback }) => playback.pause().finally(() => phone.device.files.isFull && playback.close())

  function start(app, item) {
    allowRewind(item)
    // A full disk can fail the start after the sound has begun.
    const giveUp = (error) => (phone.device.files.isFull ? pause(app).then(() => Promise.reject(error)) : Promise.reject(error))
    return app.playback.play(item.id).then(noteTime(model.openedAt, item), giveUp).then(settle)
  }

  return {
    read: onAny(
      ({ read }) => !read,
      async (app, item) => {
        await open(app, item)
        if (chance.percent(30)) await app.reader.keep((await app.reader.contentOf(item.id)).item)
        await app.reader.close()
      }
    ),
    halfRead: onAny(
      (item) => !isEpisode(item) && item.paths.length > 0,
      async (app, item) => {
        await open(app, item)
        await model.attempt([item], { progress: 0.5 }, () => app.reader.saveProgress(item.id, 0.5)).then(noteTime(model.leftOffAt, item))
        await app.reader.close()
      }
    ),
    markPlayed: onAny(
      (item) => isEpisode(item) && !item.played,
      (app, item) =>
        model.attempt([item], { played: 1, read: 1, position: 0, progress: [0, item.progress], queued: 0 }, () =>
          app.playback.closeFor([item.id], () => app.library.setPlayed([item.id], true))
        )
    ),
    async saveLink({ savedLinks }) {
      model.savedLinks.add(await savedLinks.save(`https://pages.example/essay${model.savedLinks.size}`))
    },
    async lookAtList(app, { items }) {
      await app.notifications.markListed(listOf(), await lastArrival(app.db))
      for (const { word } of items) model.news.unseen.delete(word)
    },
    markUnread: onAny(
      ({ read }) => read,
      (app, item) => model.attempt([item], { read: 0 }, () => app.library.setRead([item.id], false))
    ),
    async markAllRead(app, { items }) {
      const shown = items.filter(({ read, site }) => !read && model.subscribed.has(site))
      const arrivedBy = await lastArrival(app.db)
      // What arrives while the list is open has not been seen, and stays unread.
      await app.scheduler.refresh(ALL)
      const { undo } = await model.attempt(shown, { read: 1 }, () => app.library.markListRead(listOf(), arrivedBy))
      if (chance.percent(25)) await model.attempt(shown, { read: 0 }, undo)
    },
    star: onAny(({ starred }) => !starred, setStarred(1)),
    unstar: onAny(({ starred }) => starred, setStarred(0)),

    play: onAny(
      (item) => isEpisode(item) && item.position < EPISODE_SEC / 2,
      async (app, item) => {
        await start(app, item)
        const from = app.playback.get().positionSec
        const end = from + 1 + chance.below(12)
        for (let position = from + 1; position <= end && phone.app === app; position++) {
          model.allow([item], { position })
          await app.device.audio.playFor(1)
          // A stream cannot start without a network.
          if (app.playback.get().positionSec < position) return pause(app)
          const isSaving = phone.app === app && !phone.device.files.isFull && position > from + 5
          if (isSaving) model.require([item], { position: secondsFrom(position - 5, position) })
        }
        if (phone.app !== app) return
        if (chance.percent(20)) return phone.kill()
        await pause(app)
        if (phone.app !== app || phone.device.files.isFull) return
        model.require([item], { position: end })
        model.leftOffAt.set(item.word, model.openedAt.get(item.word))
      }
    ),
    finish: onAny(
      (item) => isEpisode(item) && (item.position || item.queued || item.paths.length),
      async (app, item, { items }) => {
        const finished = { read: 1, played: 1, position: 0, queued: 0 }
        model.allow([item], { ...finished, position: [0, EPISODE_SEC], progress: 0 })
        items.filter(({ queued }) => queued).forEach(allowRewind)
        await start(app, item)
        if (app.playback.get()?.state !== 'playing') return pause(app)
        await app.device.audio.finish()
        await pause(app)
        if (phone.app === app && !phone.device.files.isFull) model.require([item], finished)
      }
    ),
    enqueue: onAny(isEpisode, (app, item) => model.attempt([item], { queued: 1 }, () => addToUpNext(app.db, item.id, 'last'))),

    download: onAny(
      ({ cachedState }) => cachedState !== 'cached',
      (app, { id }) => app.downloads.request([id])
    ),
    deleteDownload: onAny(
      ({ cachedState }) => cachedState !== 'none',
      (app, { id, word }) => {
        model.deletedDownloads.add(word)
        return app.downloads.remove([id]).catch((error) => (model.deletedWhileFull.add(id), Promise.reject(error)))
      }
    ),
    async pack({ packer }) {
      await packer.refresh(ALL).then(() => packer.start(ALL))
      if (chance.percent(25)) await packer.stop()
    },

    refresh: (app) => app.scheduler.refresh(ALL),
    async wait() {
      for (let left = 60; left > 0; left--) await phone.device.clock.advance(SECOND)
    },

    async deleteFeed(app, { feeds, items }) {
      const feed = chance.pick(feeds.filter(({ deleted }) => !deleted))
      if (!feed) return false
      bookmarks.set(feed.site, feed.url)
      const leaving = items.filter(({ site, starred }) => site === feed.site && !starred)
      model.subscribed.set(feed.site, [true, false])
      await model.attempt(leaving, { position: 0, queued: 0 }, () => app.cleanUp.deleteFeed(feed.id))
      model.subscribed.set(feed.site, [false])
    },
    async addFeed({ subscriptions }) {
      const site = world.sites.find(({ name }) => !model.subscribed.has(name))
      if (!site) return false
      const preview = await subscriptions.preview(bookmarks.get(site.name) ?? addressOf(site))
      model.subscribed.set(site.name, [false, true])
      await subscriptions.subscribe(preview, {
        notify: chance.percent(75),
        autoDownload: chance.pick(['off', 'articles', 'episodes', 'both'])
      })
      model.subscribed.set(site.name, [true])
    },

    switchWifiOnly({ settings }) {
      phone.wifiOnly = !phone.wifiOnly || chance.percent(50)
      return settings.update({ wifiOnly: phone.wifiOnly })
    },
    async backUpAndRestore({ backups, device: { sharing } }) {
      await backups.exportAll()
      sharing.picked = sharing.exported.pop().text
      await backups.restore(await backups.pick())
    }
  }
}
