export const serveSampleStream = () => (request, response, next) => next();
