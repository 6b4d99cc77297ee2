import { toRecipe } from './toRecipe.js';

export const LUNCHES = [
  {
    title: 'Chickpea Crunch Salad',
    description: 'It stays crisp, so tomorrow’s lunch is done too.',
    premium: false,
    kcal: 440,
    protein: 19,
    minutes: 10,
    servings: 2,
    tags: ['lunch', 'vegetarian', 'quick'],
    goals: ['lose_fat', 'tone'],
    ingredients:
      '300 g canned chickpeas, 1 cucumbers, 200 g cherry tomatoes, 80 g feta, 1 tbsp olive oil, 1 lemons',
    steps: [
      'Rinse the chickpeas and chop the cucumber and tomatoes.',
      'Toss with the oil, the lemon’s juice, salt and pepper.',
      'Crumble the feta on top.',
    ],
  },
  {
    title: 'Chicken Caesar Wrap',
    description: 'All the crunch, with a lemony yogurt dressing.',
    kcal: 460,
    protein: 48,
    minutes: 10,
    servings: 2,
    tags: ['lunch', 'high protein', 'quick'],
    goals: ['tone', 'strength'],
    ingredients:
      '220 g cooked chicken, 2 large tortillas, 100 g romaine, 80 g Greek yogurt, 20 g Parmesan, 0.5 lemons, 1 tsp mustard',
    steps: [
      'Mix the yogurt, grated Parmesan, mustard and lemon juice.',
      'Slice the chicken and romaine and toss them in the dressing.',
      'Pile onto the tortillas and roll up tightly.',
    ],
  },
  {
    title: 'Tuna and White Bean Bowl',
    description: 'A pantry lunch that keeps you going.',
    kcal: 410,
    protein: 36,
    minutes: 10,
    servings: 2,
    tags: ['lunch', 'high protein', 'quick'],
    goals: ['lose_fat', 'tone'],
    ingredients:
      '200 g canned tuna, 250 g canned white beans, 150 g cherry tomatoes, 60 g arugula, 2 tbsp olive oil, 1 lemons',
    steps: [
      'Drain the tuna, rinse the beans and halve the tomatoes.',
      'Toss with the oil and lemon juice, season and serve over the arugula.',
    ],
  },
  {
    title: 'Red Lentil Soup',
    description: 'One pot, and it freezes well.',
    kcal: 370,
    protein: 21,
    minutes: 35,
    servings: 4,
    tags: ['lunch', 'vegan', 'vegetarian', 'make ahead'],
    goals: ['lose_fat'],
    ingredients:
      '320 g red lentils, 2 carrots, 1 onions, 400 g canned tomatoes, 1400 ml vegetable broth, 1 tbsp olive oil, 2 tsp cumin',
    steps: [
      'Chop the onion and carrots and soften them in the oil for 5 minutes.',
      'Add the cumin, rinsed lentils, tomatoes and broth.',
      'Simmer for 25 minutes, stirring now and then, and season.',
    ],
  },
  {
    title: 'Turkey Avocado Sandwich',
    description: 'The desk lunch that you’ll look forward to.',
    kcal: 440,
    protein: 28,
    minutes: 5,
    servings: 1,
    tags: ['lunch', 'quick'],
    goals: ['tone'],
    ingredients:
      '2 whole-grain bread slices, 100 g sliced turkey, 0.5 avocados, 20 g arugula, 1 tsp mustard',
    steps: [
      'Mash the avocado onto one slice and spread the mustard on the other.',
      'Fill with the turkey and arugula.',
    ],
  },
  {
    title: 'Sesame Edamame Noodles',
    description: 'Good warm today and cold tomorrow.',
    kcal: 530,
    protein: 27,
    minutes: 15,
    servings: 2,
    tags: ['lunch', 'vegan', 'vegetarian', 'make ahead'],
    goals: ['strength'],
    ingredients:
      '140 g soba noodles, 220 g shelled edamame, 2 carrots, 2 tbsp soy sauce, 1 tbsp peanut butter, 1 tbsp sesame oil, 1 limes',
    steps: [
      'Boil the noodles as the package says, adding the edamame for the last 4 minutes. Drain and rinse.',
      'Whisk the soy sauce, peanut butter, oil and lime juice.',
      'Grate the carrots and toss everything together.',
    ],
  },
  {
    title: 'Greek Chicken Quinoa Bowl',
    description: 'Bright, filling and easy to pack.',
    kcal: 530,
    protein: 50,
    minutes: 20,
    servings: 2,
    tags: ['lunch', 'high protein', 'make ahead'],
    goals: ['tone', 'strength'],
    ingredients:
      '120 g quinoa, 220 g cooked chicken, 0.5 cucumbers, 150 g cherry tomatoes, 50 g feta, 80 g Greek yogurt, 0.5 lemons',
    steps: [
      'Rinse the quinoa and simmer it, covered, in twice its volume of water for 15 minutes.',
      'Stir the lemon juice and a pinch of salt into the yogurt.',
      'Top the quinoa with the chopped chicken, vegetables, feta and sauce.',
    ],
  },
  {
    title: 'Black Bean Quesadillas',
    description: 'Crisp outside and melting inside.',
    kcal: 540,
    protein: 26,
    minutes: 15,
    servings: 2,
    tags: ['lunch', 'vegetarian', 'quick'],
    goals: ['strength'],
    ingredients:
      '2 large tortillas, 250 g canned black beans, 80 g cheddar, 60 g spinach, 100 g salsa, 1 tsp cumin',
    steps: [
      'Rinse the beans and mash them with the cumin.',
      'Spread over half of each tortilla, add the spinach and grated cheese, and fold.',
      'Toast in a dry skillet for 3 minutes a side. Serve with the salsa.',
    ],
  },
].map(toRecipe);
