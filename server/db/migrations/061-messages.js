export const sql = `
  -- A conversation takes a new position with each message, which brings it to the top of the list.
  CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    position bigint GENERATED ALWAYS AS IDENTITY,
    first_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    second_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    message_count integer NOT NULL DEFAULT 0,
    unread_by uuid CHECK (unread_by IN (first_id, second_id)),
    CHECK (first_id < second_id),
    UNIQUE (first_id, second_id)
  );
  CREATE INDEX ON conversations (second_id);

  -- Positions run 1, 2, 3 within a conversation, so a device can tell when it has missed one.
  CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    position integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    text text NOT NULL,
    sent_at timestamptz NOT NULL,
    UNIQUE (conversation_id, position)
  );
  CREATE INDEX ON messages (sender_id);

  -- Where @socket.io/postgres-adapter briefly keeps an event that is too large for NOTIFY.
  CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
`;
