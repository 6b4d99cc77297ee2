export const castingCopy = {
  failed: {
    title: 'We couldn’t play on your TV',
    message:
      'Check that the TV is on and on the same Wi-Fi, then try again. You can keep going here.',
  },
};
