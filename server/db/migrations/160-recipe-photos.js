export const sql = `
  ALTER TABLE recipes
    ADD COLUMN photo text,
    ADD COLUMN published_at timestamptz,
    ALTER COLUMN protein TYPE double precision;
`;
