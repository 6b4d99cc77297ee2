import { packedRoute } from '../../http/packedJson.js';
import { listPrograms } from './programs.js';

export const programRoutes = (context) => ({
  'GET /programs': packedRoute(context, () => listPrograms(context)),
});
