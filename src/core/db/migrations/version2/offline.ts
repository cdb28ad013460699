const ROLE = "CASE type WHEN 'article' THEN 'text' WHEN 'episode' THEN 'media' ELSE 'picture' END"

export const OFFLINE = `
  CREATE TABLE old_downloads AS SELECT *, ${ROLE} AS role FROM downloads;
  CREATE TABLE old_files AS SELECT path, ${ROLE} AS role, bytes FROM files;
  DROP TABLE downloads;
  DROP TABLE files;
  DROP TABLE storage;

  -- Every file in the media folder. One that nothing uses is deleted by the next sweep.
  CREATE TABLE files (path TEXT PRIMARY KEY, role TEXT NOT NULL, bytes INTEGER NOT NULL, users INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
  CREATE INDEX files_unused ON files (path) WHERE users = 0;

  CREATE TABLE storage (role TEXT PRIMARY KEY, bytes INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
  INSERT INTO storage (role) VALUES ('text'), ('media'), ('picture');
  CREATE TRIGGER storage_added AFTER INSERT ON files
  BEGIN UPDATE storage SET bytes = bytes + new.bytes WHERE role = new.role; END;
  CREATE TRIGGER storage_resized AFTER UPDATE OF bytes ON files
  BEGIN UPDATE storage SET bytes = bytes + new.bytes - old.bytes WHERE role = new.role; END;
  CREATE TRIGGER storage_removed AFTER DELETE ON files
  BEGIN UPDATE storage SET bytes = bytes - old.bytes WHERE role = old.role; END;

  -- An item that is wanted offline, and on what terms. Its state is worked out from its files and transfers.
  CREATE TABLE downloads (
    itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    state TEXT NOT NULL DEFAULT 'none',
    priority INTEGER NOT NULL,
    place INTEGER NOT NULL,
    requestedAt INTEGER NOT NULL DEFAULT 0,
    -- Set for as long as a cancellation can be undone.
    cancelledAt INTEGER,
    anyNetwork INTEGER NOT NULL DEFAULT 0,
    anySize INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX downloads_by_place ON downloads (priority, place);
  CREATE INDEX downloads_by_state ON downloads (state, requestedAt);
  CREATE INDEX downloads_cancelled ON downloads (cancelledAt) WHERE cancelledAt IS NOT NULL;

  -- The parts that have arrived. Only a picture has a url, and items that show the same one share its file.
  CREATE TABLE item_files (
    itemId INTEGER NOT NULL REFERENCES downloads ON DELETE CASCADE,
    role TEXT NOT NULL,
    url TEXT NOT NULL,
    path TEXT NOT NULL REFERENCES files,
    PRIMARY KEY (itemId, role, url)
  ) WITHOUT ROWID;
  CREATE INDEX item_files_by_path ON item_files (path);
  CREATE INDEX item_files_by_url ON item_files (url, path);
  CREATE TRIGGER file_attached AFTER INSERT ON item_files
  BEGIN UPDATE files SET users = users + 1 WHERE path = new.path; END;
  CREATE TRIGGER file_detached AFTER DELETE ON item_files
  BEGIN UPDATE files SET users = users - 1 WHERE path = old.path; END;

  -- The parts that have yet to. They repeat their download's place, so that each site's next one is found in an index.
  CREATE TABLE transfers (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    itemId INTEGER NOT NULL REFERENCES downloads ON DELETE CASCADE,
    part TEXT NOT NULL,
    url TEXT NOT NULL,
    origin TEXT AS (substr(url, 1, instr(substr(url, 9) || '/', '/') + 7)) STORED,
    place INTEGER NOT NULL,
    failed INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    error TEXT,
    retryAt INTEGER NOT NULL DEFAULT 0,
    partialPath TEXT,
    bytesTotal INTEGER,
    validator TEXT,
    UNIQUE (itemId, part, url)
  );
  CREATE INDEX transfers_queued ON transfers (origin, place) WHERE failed = 0;
  CREATE INDEX transfers_retrying ON transfers (retryAt) WHERE failed = 0 AND retryAt > 0;
  CREATE INDEX transfers_sized ON transfers (bytesTotal) WHERE failed = 0 AND bytesTotal > 0;
  CREATE INDEX transfers_by_url ON transfers (url);
  CREATE TRIGGER partial_attached AFTER UPDATE OF partialPath ON transfers WHEN old.partialPath IS NULL
  BEGIN UPDATE files SET users = users + 1 WHERE path = new.partialPath; END;
  CREATE TRIGGER partial_detached AFTER DELETE ON transfers WHEN old.partialPath IS NOT NULL
  BEGIN UPDATE files SET users = users - 1 WHERE path = old.partialPath; END;
  CREATE TRIGGER download_moved AFTER UPDATE OF place ON downloads
  BEGIN UPDATE transfers SET place = new.place WHERE itemId = new.itemId; END;

  CREATE TABLE pack (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE, withMedia INTEGER NOT NULL);

  UPDATE states SET wasQueued = 1 WHERE id IN (SELECT itemId FROM old_downloads);
  DELETE FROM old_downloads WHERE state = 'cancelled';
  INSERT INTO files (path, role, bytes) SELECT * FROM old_files;
  INSERT INTO downloads (itemId, priority, place, anyNetwork, anySize)
  SELECT itemId, CASE max(priority) WHEN 0 THEN 1 WHEN 1 THEN 3 ELSE 4 END, min(id), max(anyNetwork), max(anySize AND role <> 'picture')
  FROM old_downloads GROUP BY itemId;
  UPDATE downloads SET place = place - priority * 1000000000000;
  INSERT OR IGNORE INTO item_files SELECT itemId, role, iif(role = 'picture', url, ''), localPath FROM old_downloads WHERE localPath IS NOT NULL;
  INSERT OR IGNORE INTO transfers (itemId, part, url, place, failed, attempts, error)
  SELECT itemId, role, CASE role WHEN 'picture' THEN url WHEN 'media' THEN enclosureUrl ELSE '' END, place, old.state = 'failed', attempts, error
  FROM old_downloads AS old JOIN downloads USING (itemId) JOIN items ON items.id = itemId WHERE localPath IS NULL ORDER BY old.id;
  INSERT OR IGNORE INTO transfers (itemId, part, url, place) SELECT itemId, 'text', '', place FROM transfers WHERE part = 'media' AND failed = 0;
  UPDATE downloads SET state = CASE
    WHEN itemId IN (SELECT itemId FROM transfers WHERE failed = 0) THEN 'queued'
    WHEN itemId IN (SELECT itemId FROM transfers WHERE part <> 'picture') THEN 'failed'
    WHEN itemId IN (SELECT id FROM states WHERE kind = 'episode') AND itemId NOT IN (SELECT itemId FROM item_files WHERE role = 'media') THEN 'textOnly'
    WHEN itemId IN (SELECT itemId FROM transfers) THEN 'incomplete'
    ELSE 'cached' END;
  DROP TABLE old_downloads;
  DROP TABLE old_files;
`
