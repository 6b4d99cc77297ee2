export const sql = `
  CREATE TABLE records (
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    id uuid NOT NULL,
    kind text NOT NULL,
    revision bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    data json,
    PRIMARY KEY (member_id, id)
  );
  CREATE INDEX ON records (member_id, revision);
`;
