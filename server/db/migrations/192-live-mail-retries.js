export const sql = `
  ALTER TABLE live_reminders
    ADD tries integer NOT NULL DEFAULT 0,
    ADD retry_at timestamptz;
`;
