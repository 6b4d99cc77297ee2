export const TEST_PASSWORD = 'fourte-dev';

export const TEST_LOGINS = {
  newcomer: { email: 'new@fourte.test', displayName: 'Noor', about: 'has just signed up' },
  subscriber: {
    email: 'subscribed@fourte.test',
    displayName: 'Maya',
    about: 'has a plan and two months of history',
  },
  lapsed: { email: 'lapsed@fourte.test', displayName: 'Lena', about: 'had a plan that has ended' },
};
