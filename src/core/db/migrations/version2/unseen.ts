export const UNSEEN = `
  -- New items of feeds with notifications on, until the user has seen them listed.
  CREATE TABLE unseen (itemId INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE, wasAnnounced INTEGER NOT NULL DEFAULT 0);
  DELETE FROM notes WHERE name = 'unannounced';
`
