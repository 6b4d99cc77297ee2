export const contactRoutes = ({ settings: { supportEmail, joinUrl } }) => ({
  'GET /contact': (request, response) => response.json({ supportEmail, joinUrl }),
});
