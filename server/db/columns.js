import { DataTypes } from 'sequelize';

// Sequelize writes into a column's definition, so each model needs its own copy.
export const uuidKey = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});
export const textKey = () => ({ type: DataTypes.TEXT, primaryKey: true });

export const TEXT_LIST = DataTypes.ARRAY(DataTypes.TEXT);
