import { DataTypes } from 'sequelize';
import { textKey } from '../columns.js';

const { BOOLEAN, DATE, DOUBLE, JSONB, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define('MediaFile', { stamp: textKey(), key: TEXT, seconds: DOUBLE, keepUntil: DATE });
  sequelize.define('Video', {
    key: textKey(),
    lengthSec: DOUBLE,
    hasSound: BOOLEAN,
    chapters: JSONB,
  });
}
