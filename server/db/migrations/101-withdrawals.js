const WITHDRAWABLE = ['classes', 'programs', 'recipes', 'guides', 'meal_plans', 'live_sessions'];

export const sql = `
  ${WITHDRAWABLE.map((table) => `ALTER TABLE ${table} ADD withdrawn_at timestamptz;`).join('\n')}
  ALTER TABLE classes ADD replacement_id text REFERENCES classes ON DELETE SET NULL;
`;
