export const sql = `
  -- The files of deleted photos, until each has really left the disk.
  CREATE TABLE discarded_files (key text PRIMARY KEY);
`;
