export const sql = `
  ALTER TABLE classes ADD is_lighter boolean NOT NULL DEFAULT false;
`;
