import { slug } from '@fourte/rules/schemas/fields';
import { packJson, sendPacked } from '../../http/packedJson.js';
import { validateId } from '../../services/refusal.js';
import { createCatalog } from './catalog.js';

export function classRoutes(context) {
  const catalog = createCatalog(context);
  const packedMoves = context.contentCache.keep(async () => ({
    value: await packJson(await catalog.listMoves()),
  }));
  const packedClasses = context.contentCache.keep(async () => {
    const { classes, nextReleaseAt } = await catalog.listClasses();
    return { value: await packJson(classes), staleAt: nextReleaseAt };
  });

  return {
    'GET /classes': async (request, response) =>
      sendPacked(request, response, await packedClasses()),

    'GET /moves': async (request, response) => sendPacked(request, response, await packedMoves()),

    'GET /classes/:id': async ({ memberId, params }, response) => {
      response.json(await catalog.readClass(memberId, validateId(slug, params.id, 'class')));
    },

    'GET /classes/:id/download': async ({ memberId, params }, response) => {
      response.json(await catalog.readDownload(memberId, validateId(slug, params.id, 'class')));
    },
  };
}
