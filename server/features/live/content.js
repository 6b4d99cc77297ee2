import { liveSessionSchema } from '@fourte/rules/schemas/liveSession';

const toRow = ({ startsAt, durationMin, ...session }) => ({
  ...session,
  importedStartsAt: startsAt,
  importedMin: durationMin,
});

export const liveContent = {
  liveSessions: { model: 'LiveSession', schema: liveSessionSchema, toRow },
};
