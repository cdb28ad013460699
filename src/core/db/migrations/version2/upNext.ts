export const UP_NEXT = `
  -- Why the entry did not play when its turn came.
  ALTER TABLE up_next ADD COLUMN error TEXT;
`
