export const progressCopy = {
  offline: 'Offline. What you add is saved on this device.',
  noMeasurements: {
    title: 'No measurements yet',
    message: 'If you’d like to follow your weight, waist or hips, add a measurement.',
  },
  noBests: {
    title: 'No personal bests yet',
    message: 'Log your weights and reps after a class, and your best lifts will show up here.',
  },
};
