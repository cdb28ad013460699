export const FEEDS = `
  ALTER TABLE feeds ADD COLUMN isShow INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN isSerial INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN olderUrl TEXT;
  ALTER TABLE feeds ADD COLUMN hasBadEncoding INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN skipStartSec INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN skipEndSec INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN opensFullArticle INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN readBefore INTEGER;
  ALTER TABLE feeds ADD COLUMN documentHash TEXT;
  ALTER TABLE feeds ADD COLUMN postGapMs INTEGER;
  ALTER TABLE feeds ADD COLUMN unplayed INTEGER NOT NULL DEFAULT 0;
  UPDATE feeds SET (isShow, unplayed) = (
    SELECT total(enclosureUrl IS NOT NULL) * 2 > count(*), total(enclosureUrl IS NOT NULL AND played = 0) FROM items WHERE feedId = feeds.id);
  -- More is now read from a feed, so each is fetched whole once.
  UPDATE feeds SET etag = NULL, lastModified = NULL;
  UPDATE feeds SET title = substr(title, 1, 200), customTitle = substr(customTitle, 1, 200), description = substr(description, 1, 4000);

  -- Once a feed's older pages are loaded, these and its first page.
  CREATE TABLE loaded_pages (
    feedId INTEGER NOT NULL REFERENCES feeds ON DELETE CASCADE,
    urlKey TEXT NOT NULL,
    PRIMARY KEY (feedId, urlKey)
  ) WITHOUT ROWID;

  INSERT INTO notes SELECT 'clock', json_object('shown', note + 0, 'trusted', note + 0) FROM notes WHERE name = 'prunedAt';
`
