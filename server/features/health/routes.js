export const healthRoutes = ({ db }) => ({
  'GET /health': async (request, response) => {
    await db.sequelize.authenticate();
    response.json({ ok: true });
  },
});
