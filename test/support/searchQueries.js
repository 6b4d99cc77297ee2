// A hundred things that members would type, model-labelled before the search was written.
// Each is `[typed, isRight, contradicts?]`: what the first result must be, and what no result may be.
// NOTHING stands for a search to which the samples have no honest answer.

export const NOTHING = Symbol('nothing');

const all =
  (...tests) =>
  (item) =>
    tests.every((holds) => holds(item));
const any =
  (...tests) =>
  (item) =>
    tests.some((holds) => holds(item));
const not = (holds) => (item) => !holds(item);

const titled = (pattern) => (item) => pattern.test(item.title);
const tagged = (tag) => (item) => item.tags.includes(tag);

const category = (name) => (lesson) => lesson.category === name;
const works = (part) => (lesson) => lesson.bodyParts.includes(part);
const level = (name) => (lesson) => lesson.allLevels || lesson.level === name;
const uses = (item) => (lesson) => lesson.equipment.includes(item);
const lasts = (least, most) => (lesson) =>
  lesson.durationMin >= least && lesson.durationMin <= most;
const hasMove = (pattern) => (lesson) =>
  [...lesson.moves.map(({ move }) => move), ...lesson.exercises].some(({ name }) =>
    pattern.test(name),
  );
const demands = (demand) => (lesson) =>
  lesson.moves.some(({ move }) => move.demands.includes(demand));

const usesAnything = any(uses('bands'), uses('dumbbells'));
const jumps = demands('jumping');
const worksUpperBody = any(...['arms', 'shoulders', 'back', 'chest'].map(works));
const isGentle = any(tagged('recovery'), all(category('yoga'), level('beginner')));
const isAdvanced = (lesson) => !lesson.allLevels && lesson.level === 'advanced';

export const CLASS_QUERIES = [
  ['hiit', category('hiit')],
  ['yoga', category('yoga')],
  ['cardio', category('cardio')],
  ['Pilates', category('pilates')],
  ['barre', category('barre')],
  ['yoga class', category('yoga')],
  ['strength training', category('strength')],
  ['tone up', category('toning')],
  ['tabata', category('hiit')],
  ['weight lifting', all(category('strength'), uses('dumbbells'))],
  ['fat burning', any(category('hiit'), category('cardio'))],
  ['kickboxing', hasMove(/jab/i)],
  ['walking', titled(/walk/i)],
  ['abs', works('core')],
  ['core workout', works('core')],
  ['tummy', works('core')],
  ['booty', works('glutes')],
  ['bum and thighs', all(works('glutes'), works('legs'))],
  ['leg day', works('legs')],
  ['arms', works('arms')],
  ['upper body', worksUpperBody],
  ['lower body', any(works('legs'), works('glutes'))],
  ['total body', works('full_body')],
  ['posture', titled(/posture|tall|upright/i)],
  ['20 min legs', all(works('legs'), lasts(18, 22)), not(lasts(15, 25))],
  ['10 minute abs', all(works('core'), lasts(8, 12)), not(lasts(5, 15))],
  ['15min yoga', all(category('yoga'), lasts(13, 17))],
  ['under 15 minutes', lasts(5, 15), not(lasts(5, 15))],
  ['half hour cardio', all(category('cardio'), lasts(27, 33))],
  ['45 mins', lasts(42, 45)],
  ['quick arm workout', all(works('arms'), lasts(5, 20)), lasts(30, 45)],
  ['express pilates', all(category('pilates'), lasts(5, 29)), lasts(30, 45)],
  ['beginner', level('beginner'), isAdvanced],
  ['pilates for beginners', all(category('pilates'), level('beginner')), isAdvanced],
  ['easy cardio', all(category('cardio'), level('beginner')), isAdvanced],
  ['advanced hiit', all(category('hiit'), level('advanced'))],
  ['dumbbells', uses('dumbbells')],
  ['full body with weights', all(works('full_body'), uses('dumbbells'))],
  ['resistance band glutes', all(uses('bands'), works('glutes'))],
  ['no equipment', not(usesAnything), usesAnything],
  ['bodyweight legs', all(works('legs'), not(usesAnything))],
  ['arms without weights', all(works('arms'), not(uses('dumbbells'))), uses('dumbbells')],
  ['no jumping', not(jumps), jumps],
  ['low impact cardio', all(category('cardio'), not(jumps)), jumps],
  ['hiit no jumps', all(category('hiit'), not(jumps)), jumps],
  ['apartment friendly', not(jumps), jumps],
  ['standing abs', all(works('core'), not(demands('floor'))), demands('lying_on_back')],
  ['knee friendly', not(demands('deep_knee_bend')), any(jumps, demands('deep_knee_bend'))],
  ['wrist free yoga', category('yoga'), demands('weight_on_wrists')],
  ['hiit without burpees', category('hiit'), hasMove(/burpee/i)],
  ['legs no squats or lunges', works('legs'), hasMove(/squat|lunge/i)],
  ['postpartum', tagged('postnatal'), isAdvanced],
  ['pelvic floor', tagged('postnatal'), isAdvanced],
  ['diastasis', tagged('postnatal'), isAdvanced],
  ['after c-section', tagged('postnatal'), isAdvanced],
  ['prenatal', tagged('pregnancy'), isAdvanced],
  ['second trimester', tagged('pregnancy'), isAdvanced],
  ['perimenopause', tagged('menopause')],
  ['stretch', isGentle],
  ['mobility', isGentle],
  ['rest day', isGentle],
  ['morning yoga', titled(/morning|sunrise/i)],
  ['deadlift', hasMove(/deadlift/i)],
  ['pushups', hasMove(/push-up/i)],
  ['glute bridge', hasMove(/glute bridge/i)],
  ['squat school', titled(/^Squat School$/)],
  ['pilaties', category('pilates')],
  ['dumbell arms', all(uses('dumbbells'), works('arms'))],
  ['strenght', category('strength')],
  ['zumba', NOTHING],
];

const has = (pattern) => (recipe) => recipe.ingredients.some(({ name }) => pattern.test(name));
const takesAtMost = (most) => (recipe) => recipe.minutes <= most;

const hasNuts = has(/\b(peanut|walnut|almond|cashew|pecan)/i);
const hasFish = has(/salmon|tuna|cod/i);
const hasMeat = has(/chicken|turkey|steak|beef/i);
const hasDairy = has(/^(milk|butter|greek yogurt)|cheese|feta|cheddar|parmesan/i);

export const RECIPE_QUERIES = [
  ['nut free', tagged('nut free'), hasNuts],
  ['no nuts', tagged('nut free'), hasNuts],
  ['dairy-free dinner', all(tagged('dairy free'), tagged('dinner')), hasDairy],
  ['gluten free', tagged('gluten free'), has(/bread|spaghetti|soy sauce|large tortillas/i)],
  ['breakfast without eggs', tagged('breakfast'), has(/egg/i)],
  ['no meat', not(hasMeat), hasMeat],
  ['dinner no onions', tagged('dinner'), has(/onion/i)],
  ['vegan', tagged('vegan'), any(hasMeat, hasFish, hasDairy)],
  ['veggie lunch', all(tagged('vegetarian'), tagged('lunch')), any(hasMeat, hasFish)],
  ['plant based', tagged('vegan'), any(hasMeat, hasFish)],
  ['bacon', NOTHING],
  ['lamb', NOTHING],
  ['prawn', has(/shrimp/i)],
  ['fish', hasFish, not(any(hasFish, has(/shrimp/i)))],
  ['seafood', any(hasFish, has(/shrimp/i))],
  ['chicken', titled(/chicken/i), not(has(/chicken/i))],
  ['chiken', titled(/chicken/i)],
  ['salmon dinner', all(has(/salmon/i), tagged('dinner'))],
  ['beef', has(/steak|beef/i)],
  ['eggs', has(/egg/i)],
  ['porridge', has(/oats/i)],
  ['yoghurt', has(/yogurt/i)],
  ['garbanzo beans', has(/chickpea/i)],
  ['pasta', has(/spaghetti|pasta/i)],
  ['stir fry', titled(/stir-fry/i)],
  ['high protein breakfast', all(tagged('high protein'), tagged('breakfast'))],
  ['meal prep', tagged('make ahead')],
  ['quick dinner ideas', all(tagged('dinner'), takesAtMost(20))],
  ['10 minute lunch', all(tagged('lunch'), takesAtMost(10)), not(takesAtMost(15))],
  ['snacks under 300 calories', tagged('snack'), (recipe) => recipe.kcal > 300],
];

const sparesBack = not(any(demands('loaded_bending'), demands('swings')));
const isStretch = any(titled(/stretch|mobility/i), isGentle);

// Sixty wordier ones, written before their author had read the synonyms, and model-labelled.
// Where the samples lack one of the things asked for, a result with the others is right.
export const WORDY_CLASS_QUERIES = [
  ['quick morning stretch', all(isStretch, lasts(5, 29))],
  ['something gentle for my back', isGentle, not(sparesBack)],
  ['sweaty cardio before work', category('cardio')],
  ['toned arms for summer', works('arms')],
  ['evening yoga to unwind', all(category('yoga'), isGentle)],
  ['booty burner with bands', all(works('glutes'), uses('bands'))],
  ['lunchtime pilates', category('pilates')],
  ['easy workout for a lazy sunday', level('beginner')],
  ['flat tummy routine', works('core')],
  ['hotel room workout no equipment', tagged('travel'), usesAnything],
  ['quiet apartment cardio no jumping', category('cardio'), jumps],
  ['heavy leg day', all(works('legs'), uses('dumbbells'))],
  ['stretch after running', isStretch],
  ['barre for dancers', category('barre')],
  ['killer abs', works('core')],
  ['beginner strength over 50', all(tagged('menopause'), level('beginner'))],
  ['20 minute full body blast', all(works('full_body'), lasts(15, 25))],
  ['upper body with light weights', all(worksUpperBody, uses('dumbbells'))],
  ['yoga for tight hips', category('yoga')],
  ['fun dance cardio', category('cardio')],
  ['strong shoulders and posture', works('shoulders')],
  ['short hiit while baby naps', all(category('hiit'), lasts(5, 29))],
  ['inner thigh pilates', all(category('pilates'), any(works('legs'), works('glutes')))],
  ['calming bedtime yoga', all(category('yoga'), isGentle)],
  ['advanced dumbbell challenge', all(level('advanced'), uses('dumbbells'))],
  ['wedding arms', works('arms')],
  ['desk worker stretch', any(titled(/desk/i), isStretch)],
  ['core without crunches', works('core'), hasMove(/crunch/i)],
  ['gentle prenatal yoga third trimester', category('yoga'), not(tagged('pregnancy'))],
  ['glutes and hamstrings at home', all(works('glutes'), works('legs'))],
  ['low impact cardio for bad knees', category('cardio'), any(jumps, demands('deep_knee_bend'))],
  ['fat burning hiit', category('hiit')],
  ['first ever pilates class', all(category('pilates'), level('beginner'))],
  ['sculpt my legs fast', works('legs')],
  ['weekend long strength session', all(category('strength'), lasts(30, 45))],
  ['resistance band travel workout', uses('bands')],
];

export const WORDY_RECIPE_QUERIES = [
  ['quick weeknight chicken dinner', all(has(/chicken/i), tagged('dinner'))],
  ['cozy lentil soup', has(/lentil/i)],
  ['healthy breakfast on the go', tagged('breakfast')],
  ['high protein lunch for work', all(tagged('high protein'), tagged('lunch'))],
  ['easy vegan dinner for two', tagged('dinner'), not(tagged('vegan'))],
  ['something sweet after dinner', all(not(tagged('dinner')), has(/cocoa|honey|berr|date/i))],
  ['leftover salmon ideas', has(/salmon/i)],
  ['kid friendly pasta', has(/pasta|spaghetti|penne/i)],
  ['post workout smoothie', titled(/smoothie|shake/i)],
  ['cheap vegetarian meals', tagged('vegetarian'), any(hasMeat, hasFish)],
  ['gluten free snack for the office', tagged('snack'), not(tagged('gluten free'))],
  ['creamy overnight oats', titled(/oats/i)],
  ['spicy tofu', has(/tofu/i)],
  ['light summer salad', titled(/salad/i)],
  ['sunday brunch eggs', all(tagged('breakfast'), has(/egg/i))],
  ['nut free lunchbox snack', tagged('snack'), not(tagged('nut free'))],
  ['crispy chickpeas', has(/chickpea/i)],
  ['hearty beef dinner', has(/beef|steak/i)],
  ['dairy free breakfast with berries', tagged('breakfast'), hasDairy],
  ['homemade turkey meatballs', has(/turkey/i)],
  ['what can i make with spinach', has(/spinach/i)],
  ['fluffy banana pancakes', titled(/pancake/i)],
  ['fresh shrimp tacos', any(has(/shrimp/i), titled(/taco/i))],
  ['filling greek yogurt bowl', has(/yogurt/i)],
];
