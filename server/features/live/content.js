import { liveSessionSchema } from '@fourte/rules/schemas/liveSession';

const toRow = ({ startsAt, durationMin, ...session }) => ({
  ...session,
  importedStartsAt: startsAt,
  importedMin: durationMin,
});

const fromRow = (row) => ({ ...row, startsAt: row.importedStartsAt, durationMin: row.importedMin });

export const liveContent = {
  liveSessions: { model: 'LiveSession', schema: liveSessionSchema, toRow, fromRow },
};
