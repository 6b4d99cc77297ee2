import { DataTypes } from 'sequelize';
import { textKey } from '../columns.js';

const { DATE, INTEGER, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define('LiveSession', {
    id: textKey(),
    title: TEXT,
    description: TEXT,
    startsAt: DATE,
    durationMin: INTEGER,
    streamUrl: TEXT,
    replayClassId: TEXT,
  });
}
