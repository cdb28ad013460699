const rowsOf = ({ phone }, statement) => phone.device.sql.raw.all(statement)

/** The checks that need no model, since they hold one part of what is stored against another. */
export const STORAGE_CHECKS = {
  'files and rows agree'(step) {
    const { contents } = step.phone.device.files
    const used = rowsOf(step, 'SELECT path, bytes, CAST(itemId AS TEXT) AS itemId FROM item_files JOIN files USING (path)')
    // On a full disk, the files that the user deletes have to go before their rows can.
    const missing = used.filter(
      ({ path, bytes, itemId }) => contents.get(path)?.length !== bytes && !step.model.deletedWhileFull.has(itemId)
    )
    const paths = new Set([...used, ...rowsOf(step, 'SELECT partialPath AS path FROM transfers')].map(({ path }) => path))
    const stray = [...contents.keys(), ...rowsOf(step, 'SELECT path FROM files').map(({ path }) => path)].filter((path) => !paths.has(path))
    // Tidying up takes a running app, and room to write.
    return step.phone.device.files.isFull || !step.phone.app ? missing : [...missing, ...stray]
  },

  'what shows as downloaded is there': ({ after }) =>
    after.items.filter(
      ({ cachedState, enclosureUrl, paths }) =>
        cachedState === 'cached' && !paths.some((path) => path.endsWith(enclosureUrl ? '.mp3' : '.html'))
    ),

  'counts and rows agree': (step) => [
    ...step.after.feeds.filter((feed) => feed.unread !== step.after.items.filter(({ site, read }) => site === feed.site && !read).length),
    ...rowsOf(step, 'SELECT * FROM storage WHERE bytes <> (SELECT total(bytes) FROM files WHERE role = storage.role)'),
    ...rowsOf(
      step,
      'SELECT * FROM files WHERE users <> (SELECT count(*) FROM item_files WHERE path = files.path) + (SELECT count(*) FROM transfers WHERE partialPath = path)'
    )
  ],

  'the search index and rows agree'(step) {
    step.phone.device.sql.raw.exec('CREATE VIRTUAL TABLE IF NOT EXISTS temp.terms USING fts5vocab (main, search, instance)')
    const idsOf = (statement) => rowsOf(step, statement).map(({ id }) => id)
    const termsFrom = (start) => rowsOf(step, `SELECT doc, term FROM terms WHERE term > '${start}' AND term < '${start}z'`)
    // Only a page's text has this word.
    const indexed = new Set(idsOf("SELECT rowid AS id FROM search('estuary')"))
    const stored = new Set(idsOf('SELECT itemId AS id FROM extras WHERE fullText IS NOT NULL'))
    for (const { doc, term } of ['story', 'draft'].flatMap(termsFrom)) indexed.add(`${doc} ${term}`)
    for (const { id, title } of step.after.items) for (const term of title.split(' ')) stored.add(`${id} ${term}`)
    return [...indexed, ...stored].filter((entry) => indexed.has(entry) !== stored.has(entry))
  }
}
