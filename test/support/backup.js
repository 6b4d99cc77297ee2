const TABLES = {
  members: 'id',
  sessions: 'member_id',
  records: 'member_id',
  sync_states: 'member_id',
};

/** Copies a member's account, sessions and records, and resolves to what puts them back as a restore would. */
export async function backUpRows({ db }, memberId) {
  const read = async (table, condition) => {
    const sql = `SELECT coalesce(json_agg(t), '[]')::text AS rows FROM ${table} t WHERE ${condition}`;
    return [table, (await db.query(sql, [memberId]))[0].rows];
  };
  const copies = await Promise.all([
    ...Object.entries(TABLES).map(([table, column]) => read(table, `${column} = $1`)),
    read('refresh_tokens', 'session_id IN (SELECT id FROM sessions WHERE member_id = $1)'),
  ]);

  return () =>
    db.transaction(async (transaction) => {
      await db.Member.destroy({ where: { id: memberId }, transaction });
      for (const [table, rows] of copies) {
        // pg_restore loads rows before it makes the trigger that has just written this one.
        if (table === 'sync_states') {
          await db.SyncState.destroy({ where: { memberId }, transaction });
        }
        const sql = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`;
        await db.query(sql, [rows], transaction);
      }
    });
}
