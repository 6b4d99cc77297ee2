import { crashSchema } from '@fourte/rules/schemas/crash';
import express from 'express';
import { validate } from '../../services/refusal.js';

export function crashRoutes({ log, rateLimits }) {
  const reports = rateLimits.local({ count: 60, seconds: 60 * 60 });
  return {
    'POST /crashes': [
      express.json({ limit: '4kb' }),
      async ({ ip, body }, response) => {
        const crash = validate(crashSchema, body);
        await reports.spend(ip);
        log.warn({ crash }, 'A screen crashed');
        response.status(204).end();
      },
    ],
  };
}
