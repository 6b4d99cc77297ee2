import { CHEESE, FISH, FOOD_NAMES, FRUIT, MEAT, NUTS, SHELLFISH } from '../nutrition/foods.js';
import { CASUAL_RECIPE_WORDS } from './casualWords.js';
import { createSearch } from './search.js';
import { phraseOf, phrasesOf } from './words.js';

const QUICK_MINUTES = 20;
const LIGHT_KCAL = 400;

/** Each way to say a thing finds the others. */
const alike = (names) => ({ said: names, finds: names });

const SYNONYMS = [
  { said: 'fish', finds: FISH },
  { said: 'shellfish', finds: SHELLFISH },
  { said: 'seafood', finds: `${FISH}, ${SHELLFISH}` },
  { said: 'meat', finds: MEAT },
  { said: 'beef, red meat', finds: 'beef, steak, sirloin, brisket' },
  { said: 'pork', finds: 'bacon, ham, pancetta, prosciutto, chorizo, salami, sausage' },
  { said: 'poultry', finds: 'chicken, turkey, duck' },
  { said: 'nut', finds: NUTS },
  { said: 'cheese', finds: CHEESE },
  { said: 'dairy', finds: `${CHEESE}, yogurt, cream` },
  { said: 'fruit', finds: FRUIT },
  { said: 'berry', finds: 'strawberry, blueberry, raspberry, blackberry' },
  { said: 'strawberry, blueberry, raspberry, blackberry', finds: 'berry' },
  { said: 'pasta', finds: 'spaghetti, penne, linguine, fusilli, macaroni, lasagna, orzo' },
  { said: 'legume, pulse', finds: 'bean, lentil, chickpea' },
  { said: 'sugar', finds: 'honey, syrup' },
  { said: 'spicy', finds: 'chili, jalapeno, curry, harissa, sriracha' },
  { said: 'one pan, one pot', finds: 'sheet pan, skillet, traybake' },
  { said: 'mexican', finds: 'taco, fajita, quesadilla, burrito, enchilada' },
  ...[
    'shrimp, prawn',
    'oat, oatmeal, porridge',
    'yogurt, yoghurt',
    'chickpea, chick pea, garbanzo, garbanzo bean',
    'chocolate, cocoa',
    'chili, chilli',
    'smoothie, smoothy, shake',
    'ground, mince',
    'broth, stock',
    'arugula, rocket',
    'zucchini, courgette',
    'eggplant, aubergine',
    'cilantro, coriander',
    'bell pepper, capsicum',
    'scallion, spring onion, green onion',
    'omelet, omelette',
    'scramble, scrambled',
  ].map(alike),
];

/** Ways to ask for a tag, by the tag. */
const TAG_SYNONYMS = {
  breakfast: 'brunch, morning',
  dinner: 'supper, evening',
  snack: 'pre workout, before workout',
  vegan: 'plant based',
  'high protein': 'protein, protein rich, post workout, after workout',
  'make ahead': 'meal prep, prep, batch, batch cooking, freezer, leftover',
  'no cook': 'no cook, no cooking',
  'gluten free': 'gf, glutenfree, celiac, coeliac',
  'dairy free': 'df, dairyfree',
  'nut free': 'nutfree',
};

// An ingredient's name can hide an allergen, as pesto hides nuts, so only a tag says that one is absent.
const ALLERGENS = [
  { said: `${NUTS}, tree nut`, tags: 'nut free' },
  { said: 'peanut', tags: 'nut free, peanut free' },
  { said: 'dairy, milk, lactose', tags: 'dairy free, vegan' },
  { said: 'egg', tags: 'egg free, vegan' },
  { said: 'gluten, wheat', tags: 'gluten free' },
  { said: 'soy, soya', tags: 'soy free' },
  { said: 'sesame', tags: 'sesame free' },
  { said: 'mustard', tags: 'mustard free' },
  { said: 'celery', tags: 'celery free' },
  { said: 'lupin', tags: 'lupin free' },
  { said: 'sulfite, sulphite', tags: 'sulfite free' },
  { said: 'fish', tags: 'fish free, vegetarian, vegan' },
  { said: 'seafood', tags: 'seafood free, vegetarian, vegan' },
  { said: SHELLFISH, tags: 'shellfish free, vegetarian, vegan' },
];

// These three are more often a matter of health than something that she wants.
const WANTED_FOODS = FOOD_NAMES.filter((name) => !['liver', 'sugar', 'salt'].includes(name));

const DISHES =
  phrasesOf(`smoothie, shake, pancake, waffle, omelet, omelette, frittata, toast, sandwich, burger,
  taco, burrito, pizza, curry, stew, casserole, stir fry, risotto, bowl, bake, pie, cake, cookie, brownie,
  pudding, bar, bite, dip, dressing, skewer, breast, thigh, fillet`);

const MEALS = phrasesOf('breakfast, brunch, lunch, dinner, supper, snack, dessert');

const QUALITIES = phrasesOf(`quick, fast, easy, simple, spicy, mexican, one pan, one pot, leftover,
  meal prep, pre workout, post workout`);

const inDiet = (diet) => (recipe) => recipe.diets.includes(diet);

const atLeast = (value, wanted) => value >= wanted;
const atMost = (value, wanted) => value <= wanted;

function meaningsOf(recipes) {
  const tags = [...new Set(recipes.flatMap((recipe) => recipe.tags))];

  // The instructor may write "nut-free" or "nut free".
  function taggedAny(list) {
    const written = tags.filter((tag) => phrasesOf(list).includes(phraseOf(tag)));
    return (recipe) => recipe.tags.some((tag) => written.includes(tag));
  }
  const isTaggedQuick = taggedAny('quick, easy');

  return [
    // A tag that names a food, such as "chicken", is searched like an ingredient.
    ...tags.filter((tag) => !isFood(tag)).map((tag) => ({ said: tag, applies: taggedAny(tag) })),
    ...Object.entries(TAG_SYNONYMS).map(([tag, said]) => ({ said, applies: taggedAny(tag) })),
    ...ALLERGENS.map((allergen) => ({ said: allergen.said, isAbsent: taggedAny(allergen.tags) })),
    { said: 'meat', isAbsent: inDiet('pescatarian') },
    { said: 'vegetarian, veggie, meatless, meat free', applies: inDiet('vegetarian') },
    { said: 'pescatarian, pescetarian', applies: inDiet('pescatarian') },
    { said: 'pregnancy, pregnant', applies: (recipe) => recipe.pregnancyCautions.length === 0 },
    { said: 'low calorie, low cal, light, lighter', applies: ({ kcal }) => kcal <= LIGHT_KCAL },
    {
      said: 'quick, fast, easy, simple, speedy',
      applies: (recipe) => isTaggedQuick(recipe) || (recipe.minutes ?? Infinity) <= QUICK_MINUTES,
    },
  ].filter(({ said }) => !isAllergenTag(said));
}

const isFood = (tag) => FOOD_NAMES.includes(phraseOf(tag));

// "Gluten and dairy free" must be read word by word, so such a tag isn't a phrase of its own.
const isAllergenTag = (tag) =>
  ALLERGENS.some(({ said }) => phrasesOf(said).some((name) => `${name} free` === phraseOf(tag)));

/** Searches recipes by title, tags, ingredients, diet, time and calories; see `createSearch`. */
export function createRecipeSearch(recipes) {
  const foodTags = new Set([...new Set(recipes.flatMap(({ tags }) => tags))].filter(isFood));
  return createSearch(recipes, {
    meanings: meaningsOf(recipes),
    synonyms: SYNONYMS,
    measures: [
      { units: ['minute'], valueOf: ({ minutes }) => minutes, nearness: atMost },
      { units: ['calorie', 'kcal'], valueOf: ({ kcal }) => kcal, nearness: atMost },
      { units: ['gram'], valueOf: ({ protein }) => protein, nearness: atLeast },
    ],
    detailsOf: ({ ingredients, tags }) => [
      ...ingredients.map(({ name }) => name),
      ...tags.filter((tag) => foodTags.has(tag)),
    ],
    // A locked recipe comes without its ingredients.
    hasAllDetails: ({ ingredients }) => ingredients.length > 0,
    filler: 'recipe, meal, dish, food, healthy, make, to cook, eat, for one, for two, for 2, for 4',
    realWords: FOOD_NAMES,
    optional: [[...WANTED_FOODS, ...DISHES], MEALS, QUALITIES],
    casual: CASUAL_RECIPE_WORDS,
  });
}
