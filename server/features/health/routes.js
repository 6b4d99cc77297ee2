import { unavailable } from '../../services/refusal.js';
import { within } from '../../services/within.js';

// Shorter than the five seconds that most health checks wait.
const PATIENCE_MS = 3000;

export const healthRoutes = ({ db, log }) => ({
  'GET /health': async (request, response) => {
    await within(PATIENCE_MS, db.sequelize.authenticate()).catch((err) => {
      log.error({ err }, 'The database isn’t answering');
      throw unavailable();
    });
    response.json({ ok: true });
  },
});
