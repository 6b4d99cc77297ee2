export const sql = `
  ALTER TABLE members
    ADD email_confirmed boolean NOT NULL DEFAULT false,
    ALTER password_hash DROP NOT NULL;

  -- She can have several codes open, so that asking again never cancels one that has arrived.
  ALTER TABLE sign_in_codes
    DROP CONSTRAINT sign_in_codes_pkey,
    ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid();
  CREATE INDEX ON sign_in_codes (member_id);

  ALTER TABLE purchases
    ADD receipt text,
    ADD will_renew boolean NOT NULL DEFAULT false,
    ADD check_at timestamptz;
  CREATE INDEX ON purchases (check_at);

  -- All that outlives a deleted account: hashes of its id, and of the ids of its revoked purchases.
  CREATE TABLE tombstones (hash text PRIMARY KEY);
`;
