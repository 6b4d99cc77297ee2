// Each table maps a stored value to the words that a member reads, in display order.

export const DIETS = {
  anything: 'Anything',
  pescatarian: 'Pescatarian',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
};

export const MOST_PEOPLE_COOKED_FOR = 12;

/** The minutes that she can limit a class to. With no limit, null, she does the whole class. */
export const SHORTER_LENGTHS = [15, 20, 30];

export const LIFE_STAGES = {
  pregnant: 'Pregnant',
  after_birth: 'After a birth',
  menopause: 'Perimenopause or menopause',
};

/** Enough for every setting of the finest adjustable pair. */
export const MOST_DUMBBELLS = 100;

/** The `minutes` of a link to a class, for all of it. */
export const WHOLE_CLASS = 'all';
