export const sql = `
  CREATE TABLE recipes (
    id text PRIMARY KEY,
    title text NOT NULL,
    description text,
    kcal integer NOT NULL,
    protein integer NOT NULL,
    minutes integer,
    servings integer NOT NULL,
    tags text[] NOT NULL,
    ingredients jsonb NOT NULL,
    steps text[] NOT NULL,
    goals text[] NOT NULL,
    premium boolean NOT NULL
  );

  CREATE TABLE guides (
    id text PRIMARY KEY,
    title text NOT NULL,
    description text NOT NULL,
    kind text NOT NULL,
    sections jsonb NOT NULL,
    goals text[] NOT NULL,
    premium boolean NOT NULL
  );

  CREATE TABLE meal_plans (
    id text PRIMARY KEY,
    month text NOT NULL,
    days jsonb NOT NULL,
    goals text[] NOT NULL,
    premium boolean NOT NULL
  );
`;
