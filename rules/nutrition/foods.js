import { phraseOf, phrasesOf } from '../search/words.js';

// What the rules know about ingredients, from their names. The lists are model-written.

export const FISH = `fish, salmon, tuna, cod, haddock, halibut, hake, pollock, tilapia, trout, mackerel,
  sardine, anchovy, herring, sea bass, snapper, sole, swordfish, catfish, monkfish, mahi mahi, lox`;

export const SHELLFISH = `shellfish, shrimp, prawn, crab, lobster, crayfish, scallop, mussel, clam,
  oyster, squid, calamari, octopus`;

export const MEAT = `meat, chicken, turkey, duck, goose, beef, steak, sirloin, brisket, veal, venison,
  bison, lamb, mutton, rabbit, pork, bacon, pancetta, guanciale, lardon, lard, ham, gammon, prosciutto,
  salami, pepperoni, chorizo, nduja, pastrami, bresaola, mortadella, sausage, andouille, kielbasa,
  hot dog, hamburger, meatball, mince, rib, oxtail, liver, gelatin, bone broth`;

export const NUTS = `nut, peanut, almond, walnut, cashew, pecan, hazelnut, pistachio, macadamia`;

export const CHEESE = `cheese, cheddar, feta, parmesan, mozzarella, ricotta, halloumi, paneer, gouda,
  gruyere, brie, camembert, gorgonzola, mascarpone, pecorino`;

export const FRUIT = `fruit, apple, apricot, banana, berry, blackberry, blueberry, cranberry, raspberry,
  strawberry, clementine, fig, grape, grapefruit, kiwi, mango, melon, watermelon, orange, peach, pear,
  pineapple, plum, pomegranate`;

const VEGETABLES = `vegetable, salad, arugula, rocket, asparagus, avocado, beet, bok choy, broccoli,
  brussels sprout, cabbage, carrot, cauliflower, celery, chard, corn, cucumber, eggplant, aubergine,
  fennel, garlic, ginger, green bean, jalapeno, chili, kale, leek, lettuce, romaine, mushroom, onion,
  scallion, shallot, parsnip, pea, bell pepper, red pepper, green pepper, yellow pepper, potato, pumpkin,
  radish, spinach, squash, tomato, zucchini, courgette, basil, chive, cilantro, dill, mint, parsley`;

/** In the order of a walk through a store. */
export const AISLES = {
  produce: 'Fruit and vegetables',
  bakery: 'Bakery',
  meat: 'Meat and fish',
  chilled: 'Dairy, eggs and chilled',
  pantry: 'Pantry',
  spices: 'Spices',
  frozen: 'Frozen',
  other: 'Everything else',
};

const FOODS_BY_AISLE = {
  produce: `${FRUIT}, ${VEGETABLES}, cherry, lemon, lime`,
  bakery: `bread, loaf, bagel, baguette, bun, roll, pita, naan, tortilla, wrap, muffin, sourdough`,
  meat: `${MEAT}, ${FISH}, ${SHELLFISH}`,
  chilled: `${CHEESE}, milk, buttermilk, cream, butter, yogurt, yoghurt, kefir, skyr, egg, tofu, tempeh,
    hummus, juice`,
  pantry: `oat, granola, cereal, flour, rice, quinoa, couscous, barley, bulgur, pasta, spaghetti, penne,
    noodle, lentil, bean, chickpea, oil, vinegar, sauce, salsa, pesto, paste, mustard, ketchup,
    mayonnaise, broth, stock, soup, honey, syrup, sugar, jam, tahini, peanut butter, almond butter,
    nut butter, ${NUTS}, seed, raisin, date, olive, coconut, coconut milk, cocoa, cocoa powder, chocolate,
    protein powder, baking powder, baking soda, cornstarch, yeast, cracker, chip, coffee, tea, gelatin`,
  spices: `salt, pepper, powder, spice, seasoning, flake, cinnamon, cumin, coriander, nutmeg, oregano,
    paprika, rosemary, thyme, turmeric, vanilla`,
  frozen: `edamame, ice, ice cream`,
};

// These say where a food is kept, whatever the food.
const AISLES_BY_PACKING = { frozen: 'frozen', canned: 'pantry', tinned: 'pantry', dried: 'pantry' };

const aislesByFood = new Map(
  Object.entries(FOODS_BY_AISLE).flatMap(([aisle, foods]) =>
    phrasesOf(foods).map((food) => [food, aisle]),
  ),
);

export const FOOD_NAMES = [...aislesByFood.keys()];

/** The last food in a name says what it is: "chicken broth" is broth, and "peanut butter" isn't butter. */
export function aisleOf(name) {
  const words = phraseOf(name.split(/[,(]| in | with | for /)[0]).split(' ');
  const packing = words.find((word) => Object.hasOwn(AISLES_BY_PACKING, word));
  if (packing) return AISLES_BY_PACKING[packing];
  const food = words
    .flatMap((word, index) => [word, `${words[index - 1]} ${word}`])
    .findLast((phrase) => aislesByFood.has(phrase));
  return aislesByFood.get(food) ?? 'other';
}

/** Returns `isNamedIn(text)`, for a comma list of foods. */
export function finderOf(foods) {
  const pattern = new RegExp(`\\b(${phrasesOf(foods).join('|')})\\b`);
  return (text) => pattern.test(phraseOf(text));
}
