// Until now a log named its program day by position, so each stored day takes its position as its id.
export const sql = `
  ALTER TABLE programs
    ADD COLUMN life_stage text,
    ADD COLUMN whats_new text,
    ADD COLUMN last_day_id integer NOT NULL DEFAULT 0;
  UPDATE programs SET
    last_day_id = jsonb_array_length(days),
    days = (
      SELECT jsonb_agg(day || jsonb_build_object('id', place) ORDER BY place)
      FROM jsonb_array_elements(days) WITH ORDINALITY AS listed (day, place)
    );
`;
