export const sql = `
  CREATE TABLE live_sessions (
    id text PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL,
    starts_at timestamptz NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min > 0),
    stream_url text,
    replay_class_id text REFERENCES classes ON DELETE SET NULL
  );
  CREATE INDEX ON live_sessions (starts_at);
  CREATE INDEX ON live_sessions (replay_class_id);
`;
