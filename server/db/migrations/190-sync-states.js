export const sql = `
  -- What her records weigh, for her quota, and the revisions at which her latest writes ended.
  CREATE TABLE sync_states (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    stored_bytes bigint NOT NULL,
    recent_revisions bigint[] NOT NULL
  );

  -- A row and its index entries take about 200 bytes, also once it is a deletion.
  CREATE FUNCTION record_bytes(data json) RETURNS integer IMMUTABLE LANGUAGE sql
    AS 'SELECT 200 + coalesce(octet_length(data::text), 0)';

  INSERT INTO sync_states
  SELECT member_id, sum(record_bytes(data)), ARRAY[max(revision)] FROM records GROUP BY member_id;

  -- A trigger sees the versions that were really replaced, so the count stays exact when two devices write at once.
  CREATE FUNCTION note_record_writes() RETURNS trigger LANGUAGE plpgsql AS $body$
  BEGIN
    INSERT INTO sync_states AS state
    SELECT member_id, sum(record_bytes(data)), ARRAY[max(revision)] FROM written GROUP BY member_id
    ON CONFLICT (member_id) DO UPDATE SET
      stored_bytes = state.stored_bytes + excluded.stored_bytes,
      recent_revisions = excluded.recent_revisions || state.recent_revisions[1:199];
    IF TG_OP = 'UPDATE' THEN
      UPDATE sync_states AS state SET stored_bytes = stored_bytes - freed.bytes
      FROM (SELECT member_id, sum(record_bytes(data)) AS bytes FROM replaced GROUP BY member_id) freed
      WHERE state.member_id = freed.member_id;
    END IF;
    RETURN NULL;
  END $body$;

  CREATE TRIGGER note_inserts AFTER INSERT ON records
    REFERENCING NEW TABLE AS written EXECUTE FUNCTION note_record_writes();
  CREATE TRIGGER note_updates AFTER UPDATE ON records
    REFERENCING OLD TABLE AS replaced NEW TABLE AS written EXECUTE FUNCTION note_record_writes();
`;
