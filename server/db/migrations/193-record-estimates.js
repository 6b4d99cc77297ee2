// The planner took a member whom ANALYZE hadn't met to have one record, and so read all of hers to find a few by id.
// With these settings it expects every member to have about 2,000, and uses the primary key.
export const sql = `
  ALTER TABLE records
    ALTER member_id SET STATISTICS 1,
    ALTER member_id SET (n_distinct = -0.0005);
  ANALYZE records;
`;
