export const HIGHLIGHTS = `
  -- A passage, found again by its words and those around it, or with atSec a moment of an episode.
  CREATE TABLE highlights (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    itemId INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
    quote TEXT NOT NULL,
    prefix TEXT NOT NULL DEFAULT '',
    suffix TEXT NOT NULL DEFAULT '',
    atSec REAL,
    comment TEXT NOT NULL DEFAULT '',
    createdAt INTEGER NOT NULL,
    editedAt INTEGER NOT NULL
  );
  CREATE INDEX highlights_of_items ON highlights (itemId);
`
