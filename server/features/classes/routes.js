import { slug } from '@fourte/rules/schemas/fields';
import { packedRoute } from '../../http/packedJson.js';
import { validateId } from '../../services/refusal.js';
import { createCatalog } from './catalog.js';
import { listWithdrawnClasses } from './withdrawnClasses.js';

export function classRoutes(context) {
  const catalog = createCatalog(context);
  return {
    'GET /classes': packedRoute(context, catalog.listClasses),

    'GET /withdrawn-classes': packedRoute(context, async () => ({
      value: (await listWithdrawnClasses(context)).flatMap(({ wasOut, ...lesson }) =>
        wasOut ? lesson : [],
      ),
    })),

    'GET /moves': packedRoute(context, async () => ({ value: await catalog.listMoves() })),

    'GET /classes/:id': async ({ memberId, params }, response) => {
      response.json(await catalog.readClass(memberId, validateId(slug, params.id, 'class')));
    },

    'GET /classes/:id/download': async ({ memberId, params }, response) => {
      response.json(await catalog.readDownload(memberId, validateId(slug, params.id, 'class')));
    },
  };
}
