import { DataTypes } from 'sequelize';
import { TEXT_LIST, textKey, withdrawable } from '../columns.js';

const { DATE, INTEGER, JSONB, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define(
    'Program',
    {
      id: textKey(),
      title: TEXT,
      description: TEXT,
      blockNumber: INTEGER,
      whatsNew: TEXT,
      lifeStage: TEXT,
      level: TEXT,
      goals: TEXT_LIST,
      publishedAt: DATE,
      days: JSONB,
      lastDayId: INTEGER,
    },
    withdrawable(),
  );
}
