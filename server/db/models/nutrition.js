import { DataTypes } from 'sequelize';
import { TEXT_LIST, textKey, withdrawable } from '../columns.js';

const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT } = DataTypes;

export function define(sequelize) {
  const audience = { goals: TEXT_LIST, premium: BOOLEAN };
  sequelize.define(
    'Recipe',
    {
      id: textKey(),
      title: TEXT,
      description: TEXT,
      kcal: INTEGER,
      protein: DOUBLE,
      minutes: INTEGER,
      servings: INTEGER,
      tags: TEXT_LIST,
      ingredients: JSONB,
      steps: TEXT_LIST,
      photo: TEXT,
      publishedAt: DATE,
      ...audience,
    },
    withdrawable(),
  );
  sequelize.define(
    'Guide',
    {
      id: textKey(),
      title: TEXT,
      description: TEXT,
      kind: TEXT,
      sections: JSONB,
      ...audience,
    },
    withdrawable(),
  );
  sequelize.define(
    'MealPlan',
    { id: textKey(), month: TEXT, days: JSONB, ...audience },
    withdrawable(),
  );
}
