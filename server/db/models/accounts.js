import { DataTypes } from 'sequelize';
import { TEXT_LIST, textKey, uuidKey } from '../columns.js';

const { ARRAY, BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

export function define(sequelize) {
  sequelize.define('Member', {
    id: uuidKey(),
    email: TEXT,
    emailConfirmed: BOOLEAN,
    passwordHash: TEXT,
    displayName: TEXT,
    avatar: TEXT,
    goal: TEXT,
    level: TEXT,
    levelReviewedAt: DATE,
    equipment: TEXT_LIST,
    dumbbellsKg: ARRAY(DOUBLE),
    daysPerWeek: INTEGER,
    weekdays: ARRAY(INTEGER),
    goEasyOn: TEXT_LIST,
    usualMinutes: INTEGER,
    dueDate: DATEONLY,
    birthDate: DATEONLY,
    hadCesarean: BOOLEAN,
    hadPostnatalCheck: BOOLEAN,
    resumedImpact: BOOLEAN,
    inMenopause: BOOLEAN,
    answeredLifeStage: BOOLEAN,
    diet: TEXT,
    cooksFor: INTEGER,
    units: TEXT,
    birthYear: INTEGER,
    suspendedUntil: DATE,
    createdAt: DATE,
  });
  sequelize.define('Session', { id: uuidKey(), memberId: UUID, expiresAt: DATE });
  sequelize.define('RefreshToken', { hash: textKey(), sessionId: UUID, generation: INTEGER });
  sequelize.define('SignInCode', {
    id: uuidKey(),
    memberId: UUID,
    hash: TEXT,
    tries: INTEGER,
    expiresAt: DATE,
  });
  sequelize.define('Purchase', {
    id: textKey(),
    memberId: UUID,
    productId: TEXT,
    source: TEXT,
    expiresAt: DATE,
    trialEndsAt: DATE,
    willRenew: BOOLEAN,
    revoked: BOOLEAN,
    receipt: TEXT,
    checkAt: DATE,
  });
  sequelize.define('Tombstone', { hash: textKey() });
}

export function associate({ Member, Purchase }) {
  Member.hasMany(Purchase, { as: 'purchases', foreignKey: 'memberId' });
}
