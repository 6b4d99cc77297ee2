import { otherMemberSchema, readMarkSchema } from '@fourte/rules/schemas/community';
import { uuid } from '@fourte/rules/schemas/fields';
import { jsonBody } from '../../http/jsonBody.js';
import { validate, validateId } from '../../services/refusal.js';
import { block, listBlocked, unblock } from './blocks.js';
import {
  listConversations,
  markRead,
  readConversation,
  startConversation,
} from './conversations.js';
import { listMessages } from './messages.js';

const conversationId = (params) => validateId(uuid, params.id, 'conversation');
const otherId = (body) => validate(otherMemberSchema, body).memberId;

export function messageRoutes(context) {
  const starts = context.rateLimits.shared('conversation', { count: 300, seconds: 60 * 60 });

  return {
    'GET /conversations': async ({ memberId, query }, response) => {
      response.json(await listConversations(context, memberId, query.cursor));
    },

    'POST /conversations': [
      jsonBody,
      async ({ memberId, body }, response) => {
        await starts.spend(memberId);
        response.json(await startConversation(context, memberId, otherId(body)));
      },
    ],

    'GET /conversations/:id': async ({ memberId, params }, response) => {
      response.json(await readConversation(context, memberId, conversationId(params)));
    },

    'GET /conversations/:id/messages': async ({ memberId, params, query }, response) => {
      response.json(await listMessages(context, memberId, conversationId(params), query.cursor));
    },

    'POST /conversations/:id/read': [
      jsonBody,
      async ({ memberId, params, body }, response) => {
        const { messageId } = validate(readMarkSchema, body);
        response.json(await markRead(context, memberId, conversationId(params), messageId));
      },
    ],

    'GET /blocks': async ({ memberId }, response) => {
      response.json(await listBlocked(context, memberId));
    },

    'POST /blocks': [
      jsonBody,
      async ({ memberId, body }, response) => {
        response.json(await block(context, memberId, otherId(body)));
      },
    ],

    'DELETE /blocks/:id': async ({ memberId, params }, response) => {
      await unblock(context, memberId, validateId(uuid, params.id, 'member'));
      response.status(204).end();
    },
  };
}
