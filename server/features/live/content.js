import { liveSessionSchema } from '@fourte/rules/schemas/liveSession';

export const liveContent = { liveSessions: { model: 'LiveSession', schema: liveSessionSchema } };
