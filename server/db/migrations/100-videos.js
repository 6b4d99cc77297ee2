export const sql = `
  CREATE TABLE videos (
    key text PRIMARY KEY,
    length_sec double precision NOT NULL,
    has_sound boolean NOT NULL,
    chapters jsonb NOT NULL
  );

  ALTER TABLE media_files ADD COLUMN keep_until timestamptz;
`;
