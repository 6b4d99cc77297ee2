// What the instructor changes by command is kept apart from what she imported, so that importing
// the same folder again doesn't undo it. A move holds until the imported start itself changes.
export const sql = `
  DROP INDEX live_sessions_starts_at_idx;
  ALTER TABLE live_sessions RENAME starts_at TO imported_starts_at;
  ALTER TABLE live_sessions RENAME duration_min TO imported_min;
  ALTER TABLE live_sessions
    ADD moved_from timestamptz,
    ADD moved_to timestamptz,
    ADD extra_min integer NOT NULL DEFAULT 0,
    ADD is_canceled boolean NOT NULL DEFAULT false;
  ALTER TABLE live_sessions
    ADD starts_at timestamptz NOT NULL GENERATED ALWAYS AS
      (CASE WHEN moved_from = imported_starts_at THEN moved_to ELSE imported_starts_at END) STORED,
    ADD duration_min integer NOT NULL GENERATED ALWAYS AS (imported_min + extra_min) STORED;
  CREATE INDEX ON live_sessions (starts_at);

  CREATE TABLE live_attendees (
    live_session_id text REFERENCES live_sessions ON DELETE CASCADE,
    member_id uuid REFERENCES members ON DELETE CASCADE,
    seen_at timestamptz NOT NULL,
    PRIMARY KEY (live_session_id, member_id)
  );
  CREATE INDEX ON live_attendees (member_id);

  CREATE TABLE live_reminders (
    live_session_id text REFERENCES live_sessions ON DELETE CASCADE,
    member_id uuid REFERENCES members ON DELETE CASCADE,
    time_zone text NOT NULL,
    last_told text NOT NULL,
    PRIMARY KEY (live_session_id, member_id)
  );
  CREATE INDEX ON live_reminders (member_id);
`;
