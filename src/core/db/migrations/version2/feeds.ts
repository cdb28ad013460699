export const FEEDS = `
  ALTER TABLE feeds ADD COLUMN isShow INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN isSerial INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN olderUrl TEXT;
  ALTER TABLE feeds ADD COLUMN skipStartSec INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN skipEndSec INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN opensFullArticle INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE feeds ADD COLUMN readBefore INTEGER;
  ALTER TABLE feeds ADD COLUMN unplayed INTEGER NOT NULL DEFAULT 0;
  UPDATE feeds SET (isShow, unplayed) = (
    SELECT total(enclosureUrl IS NOT NULL) * 2 > count(*), total(enclosureUrl IS NOT NULL AND played = 0) FROM items WHERE feedId = feeds.id);
  -- More is now read from a feed, so each is fetched whole once.
  UPDATE feeds SET etag = NULL, lastModified = NULL;

  INSERT INTO notes SELECT 'clock', json_object('shown', note + 0, 'trusted', note + 0) FROM notes WHERE name = 'prunedAt';
`
