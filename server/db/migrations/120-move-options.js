export const sql = `
  ALTER TABLE moves
    ALTER easier DROP NOT NULL,
    ALTER harder DROP NOT NULL,
    ADD from_first_release boolean NOT NULL DEFAULT false,
    ADD demands_checked boolean NOT NULL DEFAULT false,
    ADD swaps text[] NOT NULL DEFAULT '{}',
    ADD clip text,
    ADD how_to text[] NOT NULL DEFAULT '{}';
  UPDATE moves SET from_first_release = true;

  ALTER TABLE classes
    ALTER thumbnail DROP NOT NULL,
    ADD tags text[] NOT NULL DEFAULT '{}',
    ADD is_replay boolean NOT NULL DEFAULT false,
    ADD captions text,
    ADD shorter_min jsonb,
    ADD demands text[],
    ADD exercises text[] NOT NULL DEFAULT '{}',
    DROP CONSTRAINT classes_duration_min_check,
    ADD CHECK (duration_min BETWEEN 5 AND CASE WHEN is_replay THEN 120 ELSE 45 END);
`;
