import { DataTypes } from 'sequelize';
import { TEXT_LIST, textKey } from '../columns.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define('Move', {
    id: textKey(),
    name: TEXT,
    cue: TEXT,
    bodyParts: TEXT_LIST,
    equipment: TEXT_LIST,
    demands: TEXT_LIST,
    easier: JSONB,
    harder: JSONB,
  });
  sequelize.define('Class', {
    id: textKey(),
    title: TEXT,
    description: TEXT,
    category: TEXT,
    level: TEXT,
    allLevels: BOOLEAN,
    durationMin: INTEGER,
    bodyParts: TEXT_LIST,
    equipment: TEXT_LIST,
    premium: BOOLEAN,
    publishedAt: DATE,
    video: TEXT,
    thumbnail: TEXT,
    moveIds: TEXT_LIST,
    moves: DataTypes.JSON,
  });
}
