// Each table maps a stored value to the words that a member reads, in display order.

export const GOALS = { lose_fat: 'Lose fat', tone: 'Tone', strength: 'Get stronger' };

export const LEVELS = { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' };

export const EQUIPMENT = { bands: 'Bands', dumbbells: 'Dumbbells' };

/** `none` is a choice in filters and workout versions. A stored equipment list is empty instead. */
export const EQUIPMENT_CHOICES = { none: 'No equipment', ...EQUIPMENT };

export const CATEGORIES = {
  strength: 'Strength',
  sculpt: 'Sculpt',
  cardio: 'Cardio',
  toning: 'Toning',
  yoga: 'Yoga',
  hiit: 'HIIT',
  pilates: 'Pilates',
  barre: 'Barre',
  band: 'Band',
};

export const BODY_PARTS = {
  full_body: 'Full body',
  glutes: 'Glutes',
  legs: 'Legs',
  core: 'Core',
  arms: 'Arms',
  shoulders: 'Shoulders',
  back: 'Back',
  chest: 'Chest',
};

export const SIDES = { left: 'Left side', right: 'Right side' };

export const DEMANDS = {
  jumping: 'jumping',
  deep_knee_bend: 'deep knee bends',
  weight_on_wrists: 'weight on your wrists',
  lying_on_back: 'lying on your back',
  lying_on_front: 'lying on your stomach',
  abdominal_pressure: 'strong abdominal pressure',
  kneeling: 'kneeling',
  floor: 'getting down to the floor',
  loaded_bending: 'bending or twisting under load',
  swings: 'swings',
  overhead: 'overhead work',
  dips: 'dips',
};

export const GO_EASY_CHOICES = {
  no_jumping: 'No jumping',
  knees: 'Knees',
  wrists: 'Wrists',
  back: 'Back',
  shoulders: 'Shoulders',
  floor: 'Getting down to the floor',
  pregnancy: 'Pregnancy',
  postpartum: 'Pelvic floor',
};

/** The collections that the instructor can put a class in. */
export const TAGS = {
  pregnancy: 'Pregnancy',
  postnatal: 'After a birth',
  menopause: 'Menopause',
  recovery: 'Recovery',
  travel: 'Travel',
};

/** The four-day method's workouts, in order. */
export const METHOD_WORKOUTS = [
  { title: 'Lower Body', focus: 'Legs and glutes' },
  { title: 'Upper Body + Core', focus: 'Back, arms and posture' },
  { title: 'Conditioning', focus: 'Stamina, at your own pace' },
  { title: 'Full-Body Sculpt', focus: 'Everything, working together' },
];

export function describeEquipment(equipment) {
  return equipment.map((item) => EQUIPMENT[item]).join(' + ') || EQUIPMENT_CHOICES.none;
}

export const describeLevel = ({ level, allLevels }) =>
  allLevels || !level ? 'All levels' : LEVELS[level];
