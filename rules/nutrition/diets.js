import { foldText } from '../basics/text.js';
import { isPregnant } from '../profile/lifeStage.js';
import { phraseOf, phrasesOf } from '../search/words.js';
import { finderOf, FISH, MEAT, SHELLFISH } from './foods.js';

// A tuna steak is no meat.
const FISH_STEAK = new RegExp(`\\b(${phrasesOf(FISH).join('|')}) steak\\b`, 'g');

const namesMeat = finderOf(MEAT);
const namesSeafood = finderOf(`${FISH}, ${SHELLFISH}`);

/** The foods that the NHS advises against in pregnancy, by how a recipe names them. */
const PREGNANCY_CAUTIONS = {
  'cold-smoked or raw fish':
    /\b((?<!hot )smoked (salmon|trout|fish)|lox|gravlax|sushi|sashimi|ceviche|poke bowl|(tuna|salmon) tartare|raw (fish|tuna|salmon|oysters?))\b/,
  'fish that is high in mercury': /\b(swordfish|marlin|shark)\b/,
  'runny eggs':
    /\b((runny|jammy|raw|poached|soft boiled) (eggs?|yolks?)|poach the eggs?|sunny side|over easy|(eggs?|yolks?) [a-z ]{0,20}runny)\b/,
  'cured meat':
    /\b(cured (meat|ham)|prosciutto|salami|chorizo|pepperoni|parma ham|serrano ham|jamon|bresaola|coppa|nduja)\b/,
  liver: /\b(livers?|liverwurst|pate|foie gras)\b/,
  'unpasteurized or mold-ripened cheese':
    /\b(unpasteuri[sz]ed|raw milk|brie|camembert|chevre|goats? cheese|blue cheese|danish blue|gorgonzola|roquefort|taleggio)\b/,
};

/** For whatever the patterns above can't see. */
const NOT_IN_PREGNANCY_TAG = 'not in pregnancy';

const namesOf = ({ title, ingredients }) => [title, ...ingredients.map(({ name }) => name)];

/** The diets that a recipe suits. Only its own tag makes it vegetarian or vegan, since a name can hide meat. */
export function dietsOf(recipe) {
  const isTagged = (tag) => recipe.tags.includes(tag);
  if (isTagged('vegan')) return ['anything', 'pescatarian', 'vegetarian', 'vegan'];
  if (isTagged('vegetarian')) return ['anything', 'pescatarian', 'vegetarian'];
  const names = namesOf(recipe)
    .map((name) => phraseOf(name).replace(FISH_STEAK, '$1'))
    .join(' ');
  const isFishDish = isTagged('pescatarian') || (namesSeafood(names) && !namesMeat(names));
  return isFishDish ? ['anything', 'pescatarian'] : ['anything'];
}

const plainly = (text) =>
  foldText(text)
    .replace(/['’]/g, '')
    .replace(/[-_\s]+/g, ' ');

/** "Eggs, poached" and "Eggs (poached)" as "poached Eggs". */
const remarkFirst = (name) => name.replace(/^.*?(\S+)(?:, | \()([^,)]+).*$/, '$2 $1');

/** What a recipe has that is best left out in pregnancy, in words for her to read. */
export function pregnancyCautionsOf(recipe) {
  const names = namesOf(recipe);
  const words = plainly([...names, ...names.map(remarkFirst), ...recipe.steps].join('. '));
  const found = Object.keys(PREGNANCY_CAUTIONS).filter((food) =>
    PREGNANCY_CAUTIONS[food].test(words),
  );
  const isOnlyTagged =
    found.length === 0 && recipe.tags.map(plainly).includes(NOT_IN_PREGNANCY_TAG);
  return isOnlyTagged ? ['an ingredient that your instructor advises against'] : found;
}

/** Her reasons to leave a served recipe out while she is pregnant. There are none at other times. */
export const cautionsFor = (recipe, profile) =>
  isPregnant(profile) ? recipe.pregnancyCautions : [];

const isInHerDiet = (recipe, { diet = 'anything' }) => recipe.diets.includes(diet);

export const suitsHer = (recipe, profile) =>
  isInHerDiet(recipe, profile) && cautionsFor(recipe, profile).length === 0;
