export const sql = `
  CREATE TABLE waiting_grants (
    email text PRIMARY KEY,
    days integer
  );

  CREATE TABLE media_folders (
    id text PRIMARY KEY,
    path text NOT NULL
  );
`;
