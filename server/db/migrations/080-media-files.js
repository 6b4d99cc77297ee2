export const sql = `
  CREATE TABLE media_files (
    stamp text PRIMARY KEY,
    key text NOT NULL,
    seconds double precision
  );
`;
