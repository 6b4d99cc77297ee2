import { syncRequestSchema } from '@fourte/rules/schemas/sync';
import express from 'express';
import { validate } from '../../services/refusal.js';
import { pullChanges, pushChanges } from './records.js';

export const syncRoutes = (context) => ({
  'POST /sync': [
    express.json({ limit: '4mb' }),
    async ({ memberId, body }, response) => {
      const { cursor, changes } = validate(syncRequestSchema, body);
      const rejected = await pushChanges(context, memberId, changes);
      const page = await pullChanges(context, memberId, cursor);
      response.json({ ...page, rejected, serverTime: new Date(context.now()) });
    },
  ],
});
