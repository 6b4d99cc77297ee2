export const sql = `
  CREATE TABLE members (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    avatar text,
    goal text,
    level text,
    level_reviewed_at timestamptz,
    equipment text[] NOT NULL DEFAULT '{}',
    dumbbells_kg double precision[] NOT NULL DEFAULT '{}',
    days_per_week integer CHECK (days_per_week BETWEEN 2 AND 5),
    weekdays integer[] NOT NULL DEFAULT '{}',
    go_easy_on text[] NOT NULL DEFAULT '{}',
    units text NOT NULL DEFAULT 'metric',
    birth_year integer,
    sync_revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (member_id);

  CREATE TABLE refresh_tokens (
    hash text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    generation integer NOT NULL
  );
  CREATE INDEX ON refresh_tokens (session_id);

  CREATE TABLE sign_in_codes (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE purchases (
    id text PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    product_id text NOT NULL,
    source text NOT NULL CHECK (source IN ('subscription', 'one_time')),
    expires_at timestamptz,
    trial_ends_at timestamptz,
    revoked boolean NOT NULL DEFAULT false
  );
  CREATE INDEX ON purchases (member_id);

  -- The columns that rate-limiter-flexible expects, in its order.
  -- Unlogged, so that counting waits for no disk. A crash only resets the counts.
  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
