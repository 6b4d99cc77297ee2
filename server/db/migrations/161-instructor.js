export const sql = `
  CREATE TABLE instructors (
    id text PRIMARY KEY,
    name text NOT NULL,
    about text,
    photo text
  );
`;
