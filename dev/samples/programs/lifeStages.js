import { byEquipment, day, REST } from './days.js';

const threeADayApart = (first, second, third) => [first, REST, second, REST, third, REST, REST];

const weeks = (...eachWeek) => eachWeek.flat();

const strengthFor = (stage, title) =>
  byEquipment(title, `${stage}-strength`, `${stage}-band-strength`, `${stage}-dumbbell-strength`);

function pregnancyDays() {
  const strength = strengthFor('pregnancy', 'Stay strong');
  const carry = byEquipment('Ready to carry', 'strong-for-two', 'bump-and-band', 'ready-to-carry');
  const cardio = day('Move and breathe', 'pregnancy-cardio', 'pelvic-floor-in-pregnancy');
  const stretch = day('Make some room', 'pregnancy-stretch-and-breathe');
  return weeks(
    ...[cardio, stretch, cardio, stretch].map((easy) => threeADayApart(strength, easy, carry)),
  );
}

function recoveryDays() {
  const short = day('Five quiet minutes', 'five-minute-pelvic-floor');
  const basics = day('Lift and let go', 'pelvic-floor-basics');
  const stretch = day('Neck and shoulders', 'stretch-for-new-mothers');
  const core = day('Find your deep core', 'core-reconnect');
  return weeks(
    [short, REST, stretch, REST, basics, REST, REST],
    [basics, REST, core, REST, stretch, short, REST],
    [core, REST, basics, stretch, REST, day('A little longer', 'deep-core-after-a-birth')],
  );
}

function returnDays() {
  const core = day('Deep core', 'deep-core-after-a-birth');
  const strength = strengthFor('postnatal', 'Start light');
  const cardio = day('Get your breath back', 'postnatal-cardio');
  const longer = byEquipment(
    'A little more',
    'back-on-your-feet',
    'nap-time-band',
    'lift-and-carry',
  );
  return weeks(
    threeADayApart(core, day('Your own weight', 'postnatal-strength'), core),
    threeADayApart(strength, core, strength),
    threeADayApart(strength, cardio, longer),
    threeADayApart(longer, cardio, longer),
  );
}

function menopauseDays() {
  const squat = strengthFor('menopause', 'The big lifts');
  const hinge = byEquipment(
    'Lift again',
    'strong-at-midlife',
    'midlife-band-power',
    'lift-for-life',
  );
  const balance = day('Balance and mobility', 'steady-on-your-feet', 'hip-mobility');
  return weeks(
    threeADayApart(squat, balance, hinge),
    threeADayApart(squat, balance, hinge),
    [squat, REST, hinge, balance, REST, squat, REST],
    [hinge, REST, squat, balance, REST, hinge],
  );
}

export const LIFE_STAGE_PROGRAMS = [
  {
    id: 'strong-through-pregnancy',
    title: 'Strong Through Pregnancy',
    description:
      'Three workouts a week at a pace that lets you talk, with no jumping and nothing on your back or front. Repeat the four weeks for as long as they feel good.',
    lifeStage: 'pregnancy',
    days: pregnancyDays(),
  },
  {
    id: 'first-weeks-after-a-birth',
    title: 'First Weeks After a Birth',
    description:
      'A few quiet minutes of breath, pelvic floor work and stretching, with no weights. Start when you feel ready, and take as long over it as you like.',
    lifeStage: 'postnatal',
    days: recoveryDays(),
  },
  {
    id: 'return-to-strength',
    title: 'Return to Strength',
    description:
      'For after your postnatal check: four low-impact weeks that lead from your deep core back to light lifting.',
    lifeStage: 'postnatal',
    days: returnDays(),
  },
  {
    id: 'strong-through-menopause',
    title: 'Strong Through Menopause',
    description:
      'Four weeks built on the big lifts, with a day for balance. You lift twice a week at first, and then three times.',
    lifeStage: 'menopause',
    days: menopauseDays(),
  },
].map((program) => ({ ...program, level: null, goals: [] }));
