export const sql = `
  ALTER TABLE comments ADD COLUMN hidden boolean NOT NULL DEFAULT false;

  ALTER TABLE members ADD COLUMN suspended_until timestamptz;
  CREATE INDEX ON members (suspended_until) WHERE suspended_until IS NOT NULL;

  -- The blocker's name at the time, which is the only one that the blocked member sees from then on.
  ALTER TABLE blocks ADD COLUMN known_name text;
  UPDATE blocks SET known_name = display_name FROM members WHERE members.id = blocker_id;

  -- A report outlasts the post or comment that it is about, and the account that sent it.
  ALTER TABLE reports
    DROP CONSTRAINT reports_post_id_fkey,
    DROP CONSTRAINT reports_post_id_reporter_id_key,
    DROP CONSTRAINT reports_reporter_id_fkey,
    ALTER COLUMN reporter_id DROP NOT NULL,
    ADD FOREIGN KEY (reporter_id) REFERENCES members ON DELETE SET NULL,
    ADD COLUMN comment_id uuid,
    ADD COLUMN text text,
    ADD COLUMN closed_at timestamptz;
  DROP INDEX reports_member_id_reporter_id_idx;
  UPDATE reports SET text = coalesce(
    (SELECT text FROM posts WHERE id = post_id),
    (SELECT display_name FROM members WHERE id = member_id)
  );
  CREATE UNIQUE INDEX ON reports (coalesce(post_id, comment_id), reporter_id, reason, md5(text))
    WHERE closed_at IS NULL;
`;
