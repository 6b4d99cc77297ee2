import { DataTypes } from 'sequelize';
import { textKey, uuidKey, withdrawable } from '../columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT } = DataTypes;

export function define(sequelize) {
  sequelize.define(
    'LiveSession',
    {
      id: textKey(),
      title: TEXT,
      description: TEXT,
      importedStartsAt: DATE,
      importedMin: INTEGER,
      movedFrom: DATE,
      movedTo: DATE,
      extraMin: INTEGER,
      // The database works these two out from the five above.
      startsAt: DATE,
      durationMin: INTEGER,
      isCanceled: BOOLEAN,
      streamUrl: TEXT,
      replayClassId: TEXT,
    },
    withdrawable(),
  );
  sequelize.define('LiveAttendee', { liveSessionId: textKey(), memberId: uuidKey(), seenAt: DATE });
  sequelize.define('LiveReminder', {
    liveSessionId: textKey(),
    memberId: uuidKey(),
    timeZone: TEXT,
    // The start that she last heard of, or "canceled".
    lastTold: TEXT,
    // Of the mail that she is owed.
    tries: INTEGER,
    retryAt: DATE,
  });
}
