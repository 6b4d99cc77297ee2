// Each table maps a stored value to the words that a member reads, in display order.

/** How one move felt. */
export const FEELINGS = {
  too_easy: 'Too easy',
  just_right: 'Just right',
  too_hard: 'Too hard',
  hurt: 'It hurt',
};

export const ENERGY_LEVELS = { good: 'Good', low: 'Low on energy', sore: 'Sore or crampy' };

/** What she did away from the app's classes. */
export const ACTIVITIES = {
  walk: 'Walk',
  run: 'Run',
  ride: 'Bike ride',
  swim: 'Swim',
  class: 'Class elsewhere',
  other: 'Other activity',
};

/** Takes a log or her training profile. Either may lack `energy`, which means a good day. */
export const isLowDay = ({ energy }) => energy === 'low' || energy === 'sore';
