import { deleteAccount } from './deleteAccount.js';

export const accountRoutes = (context) => ({
  'DELETE /account': async ({ memberId }, response) => {
    await deleteAccount(context, memberId);
    response.status(204).end();
  },
});
