import { DataTypes } from 'sequelize';
import { uuidKey } from '../columns.js';

const { ARRAY, BIGINT, BOOLEAN, DATE, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define('Record', {
    memberId: uuidKey(),
    id: uuidKey(),
    kind: TEXT,
    revision: BIGINT,
    updatedAt: DATE,
    deleted: BOOLEAN,
    data: DataTypes.JSON,
  });
  sequelize.define('SyncState', {
    memberId: uuidKey(),
    storedBytes: BIGINT,
    recentRevisions: ARRAY(BIGINT),
  });
}

export function associate({ Member, Record }) {
  Member.hasMany(Record, { as: 'records', foreignKey: 'memberId' });
}
