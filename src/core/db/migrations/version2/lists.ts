export const LISTS = `
  -- Without a feed it holds everywhere, and without an end for good.
  CREATE TABLE mutes (id INTEGER PRIMARY KEY AUTOINCREMENT, phrase TEXT NOT NULL, feedId INTEGER REFERENCES feeds ON DELETE CASCADE, endsAt INTEGER);

  ALTER TABLE items ADD COLUMN linkKey TEXT;
  CREATE INDEX items_by_link ON items (linkKey) WHERE linkKey IS NOT NULL;

  -- Items of different feeds that tell one story, and so are read and played together.
  CREATE TABLE duplicates (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE, storyKey TEXT NOT NULL);
  CREATE INDEX duplicates_by_story ON duplicates (storyKey);
  CREATE TRIGGER duplicate_marked AFTER UPDATE OF read, played ON states WHEN new.id IN (SELECT itemId FROM duplicates) BEGIN
    UPDATE states SET read = new.read, readAt = new.readAt, played = new.played, playedAt = new.playedAt,
      changedAt = max(changedAt, new.changedAt)
    WHERE id IN (SELECT itemId FROM duplicates WHERE storyKey = (SELECT storyKey FROM duplicates WHERE itemId = new.id))
      AND (read <> new.read OR played <> new.played);
  END;

  CREATE INDEX states_starred_by_title ON states (titleRank, id DESC) WHERE starred = 1;
  ALTER TABLE feeds ADD COLUMN sort TEXT;
  ALTER TABLE folders ADD COLUMN sort TEXT;

  -- The search index has a new form, and links have keys. Stored items are given both a few at a time, once the app is open.
  INSERT INTO notes SELECT 'upgradeFromId', max(id) FROM items HAVING count(*) > 0;
`
