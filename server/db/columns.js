import { DataTypes } from 'sequelize';

// Sequelize writes into a column's definition, so each model needs its own copy.
export const uuidKey = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});
export const textKey = () => ({ type: DataTypes.TEXT, primaryKey: true });

export const TEXT_LIST = DataTypes.ARRAY(DataTypes.TEXT);

/**
 * The options of a model whose rows the instructor can withdraw. Queries leave withdrawn rows out unless
 * they say `paranoid: false`, and the columns about it unless they are `unscoped()`.
 */
export const withdrawable = () => ({
  timestamps: true,
  paranoid: true,
  createdAt: false,
  updatedAt: false,
  deletedAt: 'withdrawnAt',
  defaultScope: { attributes: { exclude: ['withdrawnAt', 'replacementId'] } },
});
