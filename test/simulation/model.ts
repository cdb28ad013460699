const UNTOUCHED = { read: 0, played: 0, starred: 0, position: 0, progress: 0, queued: 0 }

/** What the phone holds, read behind the app's back. */
export function observe({ sql }) {
  const items = sql.raw.all(`
    SELECT CAST(items.id AS TEXT) AS id, items.title, feeds.title AS site, publishedAt, read, played, starred,
      playPositionSec AS position, readProgress AS progress, enclosureUrl,
      items.id IN (SELECT itemId FROM up_next) AS queued, items.id IN (SELECT itemId FROM pack WHERE withMedia) AS packed,
      coalesce((SELECT state FROM downloads WHERE itemId = items.id), 'none') AS cachedState,
      (SELECT group_concat(path, ' ') FROM item_files WHERE itemId = items.id AND role <> 'picture') AS paths
    FROM items JOIN states USING (id, feedId) JOIN feeds ON feeds.id = feedId`)
  return {
    items: items.map((item) => ({ ...item, word: item.title.split(' ')[0], paths: item.paths?.split(' ') ?? [] })),
    feeds: sql.raw.all('SELECT CAST(id AS TEXT) AS id, title AS site, url, deleted, notify, unread, failures, lastError FROM feeds')
  }
}

/**
 * What the user may expect of each story, worked out from what they did. A change that was cut short may have happened or not;
 * whichever is found then has to last.
 */
export function createModel() {
  const model = {
    /** By each story's word, the values that each of its marks may have. */
    marks: new Map(),
    /** The site of each story that was read and has been pruned. */
    pruned: new Map(),
    subscribed: new Map(),
    /** By each story's word, when it was last opened or played, and when its place was last moved. */
    openedAt: new Map(),
    leftOffAt: new Map(),
    savedLinks: new Set(),
    deletedDownloads: new Set(),
    deletedWhileFull: new Set(),
    /** Arrivals that no notification has counted, and the words of those that no list has shown. */
    news: { untold: 0, unseen: new Set() },

    marksOf: (word) => model.marks.get(word) ?? Object.fromEntries(Object.keys(UNTOUCHED).map((mark) => [mark, [UNTOUCHED[mark]]])),
    mayBeSubscribed: (site, value) => (model.subscribed.get(site) ?? [false]).includes(value),

    allow(items, change) {
      for (const { word } of items) for (const mark in change) model.marks.get(word)[mark].push(...[change[mark]].flat())
    },
    require(items, change) {
      for (const { word } of items) for (const mark in change) model.marks.get(word)[mark] = [change[mark]].flat()
    },
    async attempt(items, change, work) {
      model.allow(items, change)
      const result = await work()
      model.require(items, change)
      return result
    },

    /** Takes a state that has passed the checks as the start of the next step. */
    accept(before, { items, feeds }) {
      const marksIn = (item) => Object.fromEntries(Object.keys(UNTOUCHED).map((mark) => [mark, [item[mark]]]))
      model.marks = new Map(items.map((item) => [item.word, marksIn(item)]))
      model.subscribed = new Map(feeds.filter(({ deleted }) => !deleted).map(({ site }) => [site, [true]]))
      for (const { word, site } of before.items) if (!model.marks.has(word)) model.pruned.set(word, site)
      for (const [word, site] of model.pruned) if (!model.subscribed.has(site)) model.pruned.delete(word)
      for (const times of [model.openedAt, model.leftOffAt]) for (const word of times.keys()) if (!model.marks.has(word)) times.delete(word)
      model.deletedDownloads.clear()
    }
  }
  return model
}
