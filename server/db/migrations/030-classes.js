export const sql = `
  CREATE TABLE moves (
    id text PRIMARY KEY,
    name text NOT NULL,
    cue text NOT NULL,
    body_parts text[] NOT NULL,
    equipment text[] NOT NULL,
    demands text[] NOT NULL,
    easier jsonb NOT NULL,
    harder jsonb NOT NULL
  );

  CREATE TABLE classes (
    id text PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL,
    category text NOT NULL,
    level text NOT NULL,
    all_levels boolean NOT NULL DEFAULT false,
    duration_min integer NOT NULL CHECK (duration_min BETWEEN 5 AND 45),
    body_parts text[] NOT NULL,
    equipment text[] NOT NULL,
    premium boolean NOT NULL,
    published_at timestamptz NOT NULL,
    video text NOT NULL,
    thumbnail text NOT NULL,
    move_ids text[] NOT NULL,
    moves json NOT NULL
  );
  CREATE INDEX ON classes (published_at);
`;
