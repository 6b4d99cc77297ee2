import { packJson, sendPacked } from '../../http/packedJson.js';
import { listPrograms } from './programs.js';

export function programRoutes(context) {
  const packedPrograms = context.contentCache.keep(async () => {
    const { programs, nextReleaseAt } = await listPrograms(context);
    return { value: await packJson(programs), staleAt: nextReleaseAt };
  });

  return {
    'GET /programs': async (request, response) =>
      sendPacked(request, response, await packedPrograms()),
  };
}
