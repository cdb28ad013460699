/** Released, so never edited. */
export const VERSION_1 = `
  CREATE TABLE folders (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    position INTEGER NOT NULL,
    collapsed INTEGER NOT NULL DEFAULT 0
  );

  -- A deleted feed's row stays while it has starred items: it names their source, and takes them back if the feed is added again.
  CREATE TABLE feeds (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    url TEXT NOT NULL,
    urlKey TEXT UNIQUE,
    title TEXT NOT NULL,
    customTitle TEXT,
    siteUrl TEXT,
    description TEXT NOT NULL DEFAULT '',
    imageUrl TEXT,
    language TEXT,
    kind TEXT NOT NULL DEFAULT 'article',
    folderId INTEGER REFERENCES folders ON DELETE SET NULL,
    hidden INTEGER NOT NULL DEFAULT 0,
    deleted INTEGER NOT NULL DEFAULT 0,
    notify INTEGER NOT NULL DEFAULT 0,
    autoDownload TEXT NOT NULL DEFAULT 'off',
    keepEpisodes INTEGER NOT NULL DEFAULT 0,
    deleteWhenPlayed INTEGER NOT NULL DEFAULT 0,
    speed REAL NOT NULL DEFAULT 1,
    hasLogin INTEGER NOT NULL DEFAULT 0,
    unread INTEGER NOT NULL DEFAULT 0,
    etag TEXT,
    lastModified TEXT,
    lastReceivedAt INTEGER,
    lastFetchedAt INTEGER,
    lastAttemptAt INTEGER,
    lastError TEXT,
    failures INTEGER NOT NULL DEFAULT 0,
    restUntil INTEGER,
    openedAt INTEGER,
    createdAt INTEGER NOT NULL
  );

  -- Ids follow publishedAt (see itemIds.ts), so the table, each index and the search index are all in date order.
  CREATE TABLE items (
    id INTEGER PRIMARY KEY,
    feedId INTEGER NOT NULL REFERENCES feeds,
    read INTEGER NOT NULL DEFAULT 0,
    starred INTEGER NOT NULL DEFAULT 0,
    played INTEGER NOT NULL DEFAULT 0,
    cachedState TEXT NOT NULL DEFAULT 'none',
    playPositionSec INTEGER NOT NULL DEFAULT 0,
    readProgress REAL NOT NULL DEFAULT 0,
    leftOffAt INTEGER NOT NULL DEFAULT 0,
    titleRank INTEGER,
    publishedAt INTEGER NOT NULL,
    fetchedAt INTEGER NOT NULL,
    guid TEXT NOT NULL,
    title TEXT NOT NULL,
    link TEXT,
    author TEXT,
    imageUrl TEXT,
    enclosureUrl TEXT,
    enclosureType TEXT,
    enclosureBytes INTEGER,
    durationSec INTEGER,
    fileDurationSec INTEGER,
    season INTEGER,
    episode INTEGER,
    UNIQUE (feedId, guid)
  );
  CREATE INDEX items_by_read ON items (read, id, feedId);
  CREATE INDEX items_by_feed ON items (feedId, read);
  CREATE INDEX items_by_feed_title ON items (feedId, read, titleRank, id DESC);
  CREATE INDEX items_by_title ON items (read, titleRank, id DESC, feedId);
  CREATE INDEX items_by_arrival ON items (fetchedAt);
  CREATE INDEX items_starred ON items (read, id, titleRank) WHERE starred = 1;
  CREATE INDEX items_downloaded ON items (read, id, feedId, titleRank) WHERE cachedState = 'cached';
  CREATE INDEX items_half_played ON items (leftOffAt) WHERE playPositionSec > 0;
  CREATE INDEX items_half_read ON items (leftOffAt) WHERE readProgress > 0;

  CREATE TRIGGER count_added AFTER INSERT ON items WHEN new.read = 0
    BEGIN UPDATE feeds SET unread = unread + 1 WHERE id = new.feedId; END;
  CREATE TRIGGER count_removed AFTER DELETE ON items WHEN old.read = 0
    BEGIN UPDATE feeds SET unread = unread - 1 WHERE id = old.feedId; END;
  CREATE TRIGGER count_read AFTER UPDATE OF read ON items WHEN new.read <> old.read
    BEGIN UPDATE feeds SET unread = unread + old.read - new.read WHERE id = new.feedId; END;

  CREATE TABLE bodies (
    itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    baseUrl TEXT NOT NULL,
    chaptersUrl TEXT,
    transcriptUrl TEXT,
    chapters TEXT NOT NULL,
    summary TEXT NOT NULL,
    contentHtml TEXT
  );

  -- What was fetched from outside the feed. An item's update leaves it alone.
  CREATE TABLE extras (
    itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    chapters TEXT,
    cues TEXT,
    fullText TEXT
  );

  CREATE VIRTUAL TABLE search USING fts5 (words, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '+#'");
  -- By default pruning would rewrite the index in one commit, holding up every screen. Deleted words go as new items are merged in.
  INSERT INTO search (search, rank) VALUES ('deletemerge', 0);

  -- Every key that a feed has listed. An entry with no item was pruned, or was read in a backup and has yet to arrive (restoredAs).
  CREATE TABLE entries (
    feedId INTEGER NOT NULL REFERENCES feeds ON DELETE CASCADE,
    guid TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    story TEXT NOT NULL,
    publishedAt INTEGER,
    leftFeedAt INTEGER,
    restoredAs TEXT,
    PRIMARY KEY (feedId, guid)
  ) WITHOUT ROWID;
  CREATE INDEX entries_listed ON entries (feedId, fingerprint) WHERE leftFeedAt IS NULL;
  CREATE INDEX entries_by_story ON entries (feedId, story);

  -- A row is written before its file gets its name, and deleted after the file is, so a killed app leaves no file unaccounted for.
  CREATE TABLE files (
    path TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    users INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX files_unused ON files (path) WHERE users = 0;

  CREATE TABLE storage (type TEXT PRIMARY KEY, bytes INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
  INSERT INTO storage (type) VALUES ('article'), ('episode'), ('image');
  CREATE TRIGGER storage_added AFTER INSERT ON files
    BEGIN UPDATE storage SET bytes = bytes + new.bytes WHERE type = new.type; END;
  CREATE TRIGGER storage_resized AFTER UPDATE OF bytes ON files
    BEGIN UPDATE storage SET bytes = bytes + new.bytes - old.bytes WHERE type = new.type; END;
  CREATE TRIGGER storage_removed AFTER DELETE ON files
    BEGIN UPDATE storage SET bytes = bytes - old.bytes WHERE type = old.type; END;

  -- A cancelled row stays, so that its item is never queued again automatically.
  CREATE TABLE downloads (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    itemId INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
    type TEXT NOT NULL,
    url TEXT NOT NULL DEFAULT '',
    state TEXT NOT NULL DEFAULT 'queued',
    bytesDone INTEGER NOT NULL DEFAULT 0,
    bytesTotal INTEGER,
    localPath TEXT REFERENCES files,
    attempts INTEGER NOT NULL DEFAULT 0,
    error TEXT,
    retryAt INTEGER NOT NULL DEFAULT 0,
    priority INTEGER NOT NULL,
    anyNetwork INTEGER NOT NULL DEFAULT 0,
    anySize INTEGER NOT NULL DEFAULT 0,
    -- Images finish the article that was begun, and articles go before episodes.
    turn INTEGER AS (CASE type WHEN 'image' THEN 0 WHEN 'article' THEN 1 ELSE 2 END - 3 * priority),
    UNIQUE (itemId, url)
  );
  CREATE INDEX downloads_by_turn ON downloads (state, turn);
  CREATE INDEX downloads_of_items ON downloads (state) WHERE url = '';
  CREATE INDEX downloads_retrying ON downloads (retryAt) WHERE state = 'queued' AND retryAt > 0;
  CREATE INDEX downloads_by_file ON downloads (localPath);
  CREATE INDEX downloads_by_url ON downloads (url, localPath) WHERE localPath IS NOT NULL;

  CREATE TRIGGER file_changed AFTER UPDATE OF localPath ON downloads BEGIN
    UPDATE files SET users = users - 1 WHERE path = old.localPath;
    UPDATE files SET users = users + 1 WHERE path = new.localPath;
  END;
  CREATE TRIGGER file_released AFTER DELETE ON downloads
    BEGIN UPDATE files SET users = users - 1 WHERE path = old.localPath; END;

  CREATE TABLE up_next (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE, position INTEGER NOT NULL);

  CREATE TABLE open_items (place TEXT PRIMARY KEY, itemId INTEGER NOT NULL REFERENCES items ON DELETE CASCADE) WITHOUT ROWID;

  -- What pruning and eviction both spare.
  CREATE VIEW items_in_use AS
    SELECT itemId FROM open_items UNION ALL SELECT itemId FROM up_next UNION ALL SELECT id FROM items WHERE playPositionSec > 0;

  CREATE TABLE catalog_sources (
    title TEXT NOT NULL,
    url TEXT NOT NULL,
    category TEXT NOT NULL,
    language TEXT NOT NULL,
    kind TEXT,
    words TEXT NOT NULL
  );

  CREATE TABLE notes (name TEXT PRIMARY KEY, note TEXT NOT NULL) WITHOUT ROWID;
  `
