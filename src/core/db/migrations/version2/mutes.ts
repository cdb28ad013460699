export const MUTES = `
  -- Without a feed it holds everywhere, and without an end for good.
  CREATE TABLE mutes (id INTEGER PRIMARY KEY AUTOINCREMENT, phrase TEXT NOT NULL, feedId INTEGER REFERENCES feeds ON DELETE CASCADE, endsAt INTEGER);
`
