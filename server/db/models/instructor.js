import { DataTypes } from 'sequelize';
import { textKey } from '../columns.js';

const { TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define('Instructor', { id: textKey(), name: TEXT, about: TEXT, photo: TEXT });
}
