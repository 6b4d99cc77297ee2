export const sql = `
  CREATE TABLE programs (
    id text PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL,
    block_number integer,
    level text,
    goals text[] NOT NULL,
    published_at timestamptz NOT NULL,
    days jsonb NOT NULL
  );
`;
