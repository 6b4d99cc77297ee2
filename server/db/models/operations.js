import { DataTypes } from 'sequelize';
import { textKey } from '../columns.js';

export function define(sequelize) {
  sequelize.define('WaitingGrant', { email: textKey(), days: DataTypes.INTEGER });
  sequelize.define('MediaFolder', { id: textKey(), path: DataTypes.TEXT });
}
