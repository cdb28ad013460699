/** Adds a row of `states` to its feed's counts, or takes it off. */
const count = (sign: '+' | '-', row: 'new' | 'old'): string => `
  UPDATE feeds SET unread = unread ${sign} (NOT ${row}.read),
    unreadEpisodes = unreadEpisodes ${sign} (${row}.kind = 'episode' AND NOT ${row}.read),
    unplayed = unplayed ${sign} (${row}.kind = 'episode' AND NOT ${row}.played)
  WHERE id = ${row}.feedId AND NOT ${row}.muted;`

export const ITEMS = `
  -- What the user did with each item. A mark's time is when it was last set or taken off, and 0 when that is unknown.
  CREATE TABLE states (
    id INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    read INTEGER NOT NULL DEFAULT 0,
    readAt INTEGER NOT NULL DEFAULT 0,
    played INTEGER NOT NULL DEFAULT 0,
    playedAt INTEGER NOT NULL DEFAULT 0,
    starred INTEGER NOT NULL DEFAULT 0,
    starredAt INTEGER NOT NULL DEFAULT 0,
    openedAt INTEGER NOT NULL DEFAULT 0,
    playPositionSec INTEGER NOT NULL DEFAULT 0,
    fileDurationSec INTEGER,
    readProgress REAL NOT NULL DEFAULT 0,
    readPlace INTEGER NOT NULL DEFAULT 0,
    leftOffAt INTEGER NOT NULL DEFAULT 0,
    -- The last change that could still be undone.
    changedAt INTEGER NOT NULL DEFAULT 0,
    -- Auto-download takes an item only once.
    wasQueued INTEGER NOT NULL DEFAULT 0,
    -- Lists also filter and sort by these, and an index cannot span two tables.
    feedId INTEGER,
    kind TEXT NOT NULL,
    muted INTEGER NOT NULL DEFAULT 0,
    titleRank INTEGER
  );
  INSERT INTO states (id, read, played, starred, openedAt, playPositionSec, fileDurationSec, readProgress, leftOffAt, feedId, kind, titleRank)
  SELECT id, read, played, starred, leftOffAt, playPositionSec, fileDurationSec, readProgress, leftOffAt, feedId,
    iif(enclosureUrl IS NULL, 'article', 'episode'), titleRank
  FROM items;

  -- What the feed said. Ids follow publishedAt (see itemIds.ts). A saved link has no feed, and its site names it.
  CREATE TABLE new_items (
    id INTEGER PRIMARY KEY,
    feedId INTEGER REFERENCES feeds,
    site TEXT,
    publishedAt INTEGER NOT NULL,
    fetchedAt INTEGER NOT NULL,
    textLength INTEGER NOT NULL,
    guid TEXT NOT NULL,
    title TEXT NOT NULL,
    link TEXT,
    author TEXT,
    imageUrl TEXT,
    enclosureUrl TEXT,
    enclosureType TEXT,
    enclosureBytes INTEGER,
    durationSec INTEGER,
    season INTEGER,
    episode INTEGER,
    UNIQUE (feedId, guid)
  );
  INSERT INTO new_items
  SELECT id, feedId, NULL, publishedAt, fetchedAt, coalesce((SELECT octet_length(contentHtml) / 2 FROM bodies WHERE itemId = id), 0),
    guid, substr(title, 1, 500), link, substr(author, 1, 200), imageUrl, enclosureUrl, enclosureType, enclosureBytes, durationSec, season, episode
  FROM items;
  DROP VIEW items_in_use;
  DROP TABLE items;
  ALTER TABLE new_items RENAME TO items;
  CREATE INDEX items_by_arrival ON items (fetchedAt);

  ALTER TABLE bodies ADD COLUMN subtitle TEXT;
  ALTER TABLE bodies ADD COLUMN commentsUrl TEXT;
  ALTER TABLE extras ADD COLUMN chaptersFrom TEXT;
  ALTER TABLE extras ADD COLUMN cuesFrom TEXT;

  CREATE INDEX states_by_date ON states (muted, read, kind, id, feedId);
  CREATE INDEX states_by_title ON states (muted, read, kind, titleRank, id DESC, feedId);
  CREATE INDEX states_by_feed ON states (feedId, muted, read, kind);
  CREATE INDEX states_by_feed_title ON states (feedId, muted, read, kind, titleRank, id DESC);
  CREATE INDEX states_unplayed ON states (feedId) WHERE kind = 'episode' AND played = 0;
  CREATE INDEX states_starred ON states (read) WHERE starred = 1;
  CREATE INDEX states_opened ON states (openedAt) WHERE openedAt > 0;
  CREATE INDEX states_begun ON states (leftOffAt) WHERE playPositionSec + readProgress > 0;

  CREATE TRIGGER item_moved AFTER UPDATE OF feedId ON items
  BEGIN UPDATE states SET feedId = new.feedId WHERE id = new.id; END;
  ALTER TABLE feeds ADD COLUMN unreadEpisodes INTEGER NOT NULL DEFAULT 0;
  UPDATE feeds SET unreadEpisodes = (SELECT count(*) FROM states WHERE feedId = feeds.id AND muted = 0 AND read = 0 AND kind = 'episode');
  CREATE TRIGGER count_added AFTER INSERT ON states BEGIN ${count('+', 'new')} END;
  CREATE TRIGGER count_removed AFTER DELETE ON states BEGIN ${count('-', 'old')} END;
  CREATE TRIGGER count_changed AFTER UPDATE OF read, played, muted, kind, feedId ON states BEGIN ${count('-', 'old')} ${count('+', 'new')} END;
`
