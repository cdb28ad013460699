CREATE TABLE bodies (
    itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    baseUrl TEXT NOT NULL,
    chaptersUrl TEXT,
    transcriptUrl TEXT,
    chapters TEXT NOT NULL,
    summary TEXT NOT NULL,
    contentHtml TEXT
  );
CREATE TABLE catalog_sources (
    title TEXT NOT NULL,
    url TEXT NOT NULL,
    category TEXT NOT NULL,
    language TEXT NOT NULL,
    kind TEXT,
    words TEXT NOT NULL
  );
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
CREATE TABLE extras (
    itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    chapters TEXT,
    cues TEXT,
    fullText TEXT
  );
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
CREATE TABLE files (
    path TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    users INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
CREATE TABLE folders (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    position INTEGER NOT NULL,
    collapsed INTEGER NOT NULL DEFAULT 0
  );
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
CREATE VIEW items_in_use AS
    SELECT itemId FROM open_items UNION ALL SELECT itemId FROM up_next UNION ALL SELECT id FROM items WHERE playPositionSec > 0;
CREATE TABLE notes (name TEXT PRIMARY KEY, note TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE open_items (place TEXT PRIMARY KEY, itemId INTEGER NOT NULL REFERENCES items ON DELETE CASCADE) WITHOUT ROWID;
CREATE VIRTUAL TABLE search USING fts5 (words, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '+#'");
CREATE TABLE storage (type TEXT PRIMARY KEY, bytes INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
CREATE TABLE up_next (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE, position INTEGER NOT NULL);
PRAGMA foreign_keys = OFF;
REPLACE INTO sqlite_sequence VALUES ('folders', 1);
REPLACE INTO sqlite_sequence VALUES ('feeds', 1);
REPLACE INTO sqlite_sequence VALUES ('downloads', 1);
REPLACE INTO bodies VALUES (-14255999999998, 'https://site.example/feed.xml', NULL, NULL, '[]', '東京の月', '<p>東京の月</p>');
REPLACE INTO bodies VALUES (1799798400000003, 'https://site.example/feed.xml', NULL, NULL, '[]', 'Boats in the harbour', '<p>Boats in the harbour</p>');
REPLACE INTO bodies VALUES (1799884800000004, 'https://site.example/feed.xml', NULL, NULL, '[]', '', NULL);
REPLACE INTO downloads VALUES (1, 1799884800000004, 'episode', '', 'done', 2000, 2000, 'episodes/1799884800000004.mp3', 0, NULL, 0, 2, 0, 0);
REPLACE INTO entries VALUES (1, 'episode', '4nwsza_x83v88_61.0eww5th04dbxym.0zli9dn1p4ae2q.0jq4vnc0ra5lep', '0123wgp0ita3vk', 1799884800000, NULL, NULL);
REPLACE INTO entries VALUES (1, 'pruned', '-idfxm4_tnoe7n_2v.01lnxjq0kulri9.0zzxd920n0m5mc.1w1555v1a3an99', '186sen40y9a8mm', 1767225600000, NULL, NULL);
REPLACE INTO entries VALUES (1, 'starred', '-anv5wm_-9ti6kk_4y.0wy4chh1dxh7bf.01hj4sb15jj5kx.19fbi8j05ajlx1', '0bz2m7w13i6ghj', 1799798400000, NULL, NULL);
REPLACE INTO entries VALUES (1, 'unread', '-aktnfz_k1nbfq_49.08utg2z0v91lqf.1oj7gu61vwtvmn.0eclegm0uq7m24', '095d5380j4t7lt', -14256000000, NULL, NULL);
REPLACE INTO feeds VALUES (1, 'https://site.example/feed.xml', 'site.example/feed.xml', 'Field Notes', 'My notes', 'https://site.example/', '', NULL, NULL, 'podcast', 1, 0, 0, 1, 'off', 0, 0, 1.0, 0, 2, NULL, NULL, 1800014400000, 1800014400000, 1800014400000, NULL, 0, NULL, NULL, 1800014400000);
REPLACE INTO files VALUES ('episodes/1799884800000004.mp3', 'episode', 2000, 1);
REPLACE INTO folders VALUES (1, 'Coast', 0, 0);
REPLACE INTO items VALUES (-14255999999998, 1, 0, 0, 0, 'none', 0, 0.0, 0, 1801439850948198, -14256000000, 1800014400000, 'unread', 'Moonrise', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
REPLACE INTO items VALUES (1799798400000003, 1, 1, 1, 0, 'none', 0, 0.5, 0, 900719925474099, 1799798400000, 1800014400000, 'starred', 'Café by the pier', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
REPLACE INTO items VALUES (1799884800000004, 1, 0, 0, 0, 'cached', 90, 0.0, 0, 3602879701896396, 1799884800000, 1800014400000, 'episode', 'Tides', NULL, NULL, NULL, 'https://site.example/tides.mp3', 'audio/mpeg', NULL, 600, NULL, NULL, NULL);
REPLACE INTO notes VALUES ('prunedAt', '1800014400000');
REPLACE INTO notes VALUES ('titleOrderLanguage', '"en"');
REPLACE INTO search_config VALUES ('deletemerge', 0);
REPLACE INTO search_config VALUES ('version', 4);
REPLACE INTO search_data VALUES (1, X'0310');
REPLACE INTO search_data VALUES (10, X'00000001FF00000101010200010101010101010104');
REPLACE INTO search_data VALUES (137438953473, X'0000010E02302BFFFFFEB0C690DEA0020203839CBBF7A0F6800102060105626F61747383999D83C2B2C003020702017983999D83C2B2C003020301046361666583999D83C2B2C00302020107686172626F757283999D83C2B2C003020A0102696E83999D83C2B2C003020801086D6F6F6E72697365FFFFFEB0C690DEA002020201046E6577738391E984B1818001020301036F6C648391E984B1818001020201047069657283999D83C2B2C0030205010374686583999D83C2B2C00304040702046964657383999FC5B190800402020103E381AEFFFFFEB0C690DEA00202060103E4BAACFFFFFEB0C690DEA00202050103E69C88FFFFFEB0C690DEA002020702029DB1FFFFFEB0C690DEA00202040418110D10130E15100F101010101010');
REPLACE INTO search_data VALUES (9007336693694464, X'080000000000000100000000000000000006474846204001000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000');
REPLACE INTO search_docsize VALUES (-14255999999998, X'06', 1);
REPLACE INTO search_docsize VALUES (1799798400000003, X'09', 1);
REPLACE INTO search_docsize VALUES (1799884800000004, X'01', 1);
REPLACE INTO search_idx VALUES (1, X'', 2);
REPLACE INTO storage VALUES ('article', 0);
REPLACE INTO storage VALUES ('episode', 2000);
REPLACE INTO storage VALUES ('image', 0);
REPLACE INTO up_next VALUES (1799884800000004, 0);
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
CREATE INDEX entries_listed ON entries (feedId, fingerprint) WHERE leftFeedAt IS NULL;
CREATE INDEX entries_by_story ON entries (feedId, story);
CREATE INDEX files_unused ON files (path) WHERE users = 0;
CREATE TRIGGER storage_added AFTER INSERT ON files
    BEGIN UPDATE storage SET bytes = bytes + new.bytes WHERE type = new.type; END;
CREATE TRIGGER storage_resized AFTER UPDATE OF bytes ON files
    BEGIN UPDATE storage SET bytes = bytes + new.bytes - old.bytes WHERE type = new.type; END;
CREATE TRIGGER storage_removed AFTER DELETE ON files
    BEGIN UPDATE storage SET bytes = bytes - old.bytes WHERE type = old.type; END;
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
PRAGMA user_version = 1;
