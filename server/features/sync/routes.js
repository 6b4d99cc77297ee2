import { syncRequestSchema } from '@fourte/rules/schemas/sync';
import express from 'express';
import { compressReply } from '../../http/compressedJson.js';
import { validate } from '../../services/refusal.js';
import { pullChanges, pushChanges } from './records.js';

export const syncRoutes = (context) => ({
  'POST /sync': [
    express.json({ limit: '4mb' }),
    compressReply,
    async ({ memberId, body }, response) => {
      const { cursor, changes } = validate(syncRequestSchema, body);
      const rejected = await pushChanges(context, memberId, changes);
      const { changesJson, ...page } = await pullChanges(context, memberId, cursor);
      const rest = JSON.stringify({ ...page, rejected, serverTime: new Date(context.now()) });
      response.type('json').send(`{"changes":${changesJson},${rest.slice(1)}`);
    },
  ],
});
