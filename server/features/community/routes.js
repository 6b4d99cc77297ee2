import { commentSchema, postSchema, reportSchema } from '@fourte/rules/schemas/community';
import { uuid } from '@fourte/rules/schemas/fields';
import { jsonBody } from '../../http/jsonBody.js';
import { validate, validateId } from '../../services/refusal.js';
import { addComment, deleteComment, listComments } from './comments.js';
import { readMember, requireUnsuspended } from './members.js';
import { createPost, deletePost, listPosts, readPost, setLiked } from './posts.js';
import { fileReport } from './reports.js';
import { requireVisibleComment, visibleTo } from './visibility.js';

const postId = (params) => validateId(uuid, params.id, 'post');
const commentId = (params) => validateId(uuid, params.id, 'comment');
const otherId = (params) => validateId(uuid, params.id, 'member');

export function communityRoutes(context) {
  const { entitlements, rateLimits } = context;
  const hourly = (name, count) => rateLimits.shared(name, { count, seconds: 60 * 60 });
  const posts = hourly('post', 300);
  const comments = hourly('comment', 600);
  const reports = hourly('report', 300);

  const withPlan = (allowance, handler) => [
    jsonBody,
    async (request, response) => {
      await entitlements.require(request.memberId);
      await requireUnsuspended(context, request.memberId);
      await allowance.spend(request.memberId);
      response.status(201).json(await handler(request));
    },
  ];

  const reporting = (subjectOf) => [
    jsonBody,
    async (request, response) => {
      const report = { reporterId: request.memberId, ...validate(reportSchema, request.body) };
      await reports.spend(request.memberId);
      await fileReport(context, { ...report, ...(await subjectOf(request)) });
      response.status(204).end();
    },
  ];

  const liking =
    (isLiked) =>
    async ({ memberId, params }, response) => {
      response.json(await setLiked(context, memberId, postId(params), isLiked));
    };

  return {
    'GET /posts': async ({ memberId, query }, response) => {
      response.json(await listPosts(context, memberId, query.cursor));
    },

    'POST /posts': withPlan(posts, ({ memberId, body }) =>
      createPost(context, memberId, validate(postSchema, body)),
    ),

    'GET /posts/:id': async ({ memberId, params }, response) => {
      response.json(await readPost(context, memberId, postId(params)));
    },

    'DELETE /posts/:id': async ({ memberId, params }, response) => {
      await deletePost(context, memberId, postId(params));
      response.status(204).end();
    },

    'PUT /posts/:id/like': liking(true),

    'DELETE /posts/:id/like': liking(false),

    'GET /posts/:id/comments': async ({ memberId, params, query }, response) => {
      response.json(await listComments(context, memberId, postId(params), query.cursor));
    },

    'POST /posts/:id/comments': withPlan(comments, ({ memberId, params, body }) =>
      addComment(context, memberId, postId(params), validate(commentSchema, body)),
    ),

    'DELETE /comments/:id': async ({ memberId, params }, response) => {
      await deleteComment(context, memberId, commentId(params));
      response.status(204).end();
    },

    'POST /posts/:id/report': reporting(async ({ memberId, params }) => {
      const post = await readPost(context, memberId, postId(params));
      return { memberId: post.authorId, postId: post.id, text: post.text };
    }),

    'POST /comments/:id/report': reporting(async ({ memberId, params }) => {
      const visible = await visibleTo(context, memberId);
      const comment = await requireVisibleComment(context, visible, commentId(params));
      return { memberId: comment.authorId, commentId: comment.id, text: comment.text };
    }),

    'GET /members/:id': async ({ memberId, params }, response) => {
      response.json(await readMember(context, memberId, otherId(params)));
    },

    'POST /members/:id/report': reporting(async ({ memberId, params }) => {
      const member = await readMember(context, memberId, otherId(params));
      return { memberId: member.id, text: member.displayName };
    }),
  };
}
