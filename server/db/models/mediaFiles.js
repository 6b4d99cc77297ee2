import { DataTypes } from 'sequelize';
import { textKey } from '../columns.js';

export function define(sequelize) {
  sequelize.define('MediaFile', {
    stamp: textKey(),
    key: DataTypes.TEXT,
    seconds: DataTypes.DOUBLE,
  });
}
