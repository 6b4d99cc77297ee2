export const sql = `
  CREATE TABLE photos (
    key text PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    ratio real NOT NULL DEFAULT 1,
    in_use boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON photos (member_id);
  CREATE INDEX ON photos (created_at) WHERE NOT in_use;

  CREATE TABLE posts (
    id uuid PRIMARY KEY,
    position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    text text NOT NULL,
    photo text UNIQUE,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON posts (author_id);

  CREATE TABLE comments (
    id uuid PRIMARY KEY,
    position bigint GENERATED ALWAYS AS IDENTITY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    text text NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON comments (post_id, position);
  CREATE INDEX ON comments (author_id);

  CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    PRIMARY KEY (post_id, member_id)
  );
  CREATE INDEX ON likes (member_id);

  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX ON blocks (blocked_id);

  -- A report is about a member, and with a post_id about that post of hers.
  CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    post_id uuid REFERENCES posts ON DELETE CASCADE,
    reason text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (post_id, reporter_id)
  );
  CREATE UNIQUE INDEX ON reports (member_id, reporter_id) WHERE post_id IS NULL;
  CREATE INDEX ON reports (reporter_id);
  CREATE INDEX ON reports (member_id);
`;
