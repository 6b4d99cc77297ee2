import { promisify } from 'node:util';
import { syncRequestSchema } from '@fourte/rules/schemas/sync';
import express from 'express';
import pLimit from 'p-limit';
import { parseJson } from '../../http/jsonBody.js';
import { validate } from '../../services/refusal.js';
import { createTurnsByMember } from '../../services/turns.js';
import { pullChanges, pushChanges } from './records.js';
import { isForgotten, QUOTA_BYTES, readSyncState } from './syncState.js';

// 500 logs of 60 loads have about 220,000.
const MOST_VALUES = 250_000;

// A workout or a week's shopping is smaller than this, and never waits for a turn.
const SMALL_BYTES = 16_000;

const readBody = promisify(express.raw({ type: 'application/json', limit: '4mb' }));

const isSmall = ({ headers }) =>
  headers['content-length'] <= SMALL_BYTES && !headers['content-encoding'];

async function exchange(context, { memberId, body }) {
  const { cursor, changes } = validate(syncRequestSchema, parseJson(body, MOST_VALUES));
  const state = await readSyncState(context, memberId);
  const resendAll = await isForgotten(context, memberId, cursor, state);
  const isFull = state.storedBytes >= QUOTA_BYTES;
  const rejected = await pushChanges(context, memberId, changes, { isFull });

  const after = Math.min(Number(cursor), state.latestRevision);
  const page =
    changes.length === 0 && after === state.latestRevision
      ? { changes, cursor: String(after), hasMore: false }
      : await pullChanges(context, memberId, String(after), state);
  return { ...page, rejected, resendAll, serverTime: new Date(context.now()) };
}

export function syncRoutes(context) {
  // A body takes several times its size once it is parsed, so large ones wait as bytes, or unread.
  const inHerTurn = createTurnsByMember({ atOnce: 2, mostInLine: 8 });
  const inTurn = pLimit(2);

  return {
    'POST /sync': async (request, response) => {
      const read = () => readBody(request, response);
      const answer = async () => response.json(await exchange(context, request));
      if (isSmall(request)) await read().then(answer);
      else await inHerTurn(request.memberId, () => read().then(() => inTurn(answer)));
    },
  };
}
