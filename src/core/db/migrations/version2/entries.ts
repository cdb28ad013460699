export const ENTRIES = `
  -- An entry with no item was pruned, unless a backup or an import has left a state for when it arrives.
  ALTER TABLE entries RENAME COLUMN restoredAs TO awaitedState;
  UPDATE entries SET awaitedState = iif(awaitedState = 'played', '{"read":true,"played":true}', '{"read":true}') WHERE awaitedState IS NOT NULL;
  -- When a pruned item's star was taken off, so that an older backup does not bring it back.
  ALTER TABLE entries ADD COLUMN unstarredAt INTEGER;
  -- Fingerprints are made in another way now.
  UPDATE entries SET fingerprint = '';
  CREATE INDEX entries_departed ON entries (feedId, publishedAt / 1000) WHERE leftFeedAt IS NOT NULL;
`
