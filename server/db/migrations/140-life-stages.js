export const sql = `
  ALTER TABLE members
    ADD COLUMN usual_minutes integer,
    ADD COLUMN due_date date,
    ADD COLUMN birth_date date,
    ADD COLUMN had_cesarean boolean NOT NULL DEFAULT false,
    ADD COLUMN had_postnatal_check boolean NOT NULL DEFAULT false,
    ADD COLUMN resumed_impact boolean NOT NULL DEFAULT false,
    ADD COLUMN in_menopause boolean NOT NULL DEFAULT false,
    ADD COLUMN answered_life_stage boolean NOT NULL DEFAULT false,
    ADD COLUMN diet text NOT NULL DEFAULT 'anything',
    ADD COLUMN cooks_for integer NOT NULL DEFAULT 1;
`;
