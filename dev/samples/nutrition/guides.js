const prose = (heading, body) => ({ heading, body });
const list = (heading, ...points) => ({ heading, points });

export const GUIDES = [
  {
    id: 'build-a-strong-plate',
    title: 'Build a Strong Plate',
    description: 'A way to put any meal together, with no scale and no counting.',
    premium: false,
    goals: ['lose_fat', 'tone', 'strength'],
    sections: [
      prose(
        'Start with protein',
        'Choose it first and build around it. A palm-sized piece of chicken, fish or tofu, three eggs or a bowl of Greek yogurt is a good start.',
      ),
      list(
        'Fill in the rest',
        'Half the plate: vegetables or fruit, fresh or frozen.',
        'A quarter: rice, potatoes, pasta, oats or bread.',
        'A spoonful of olive oil, nuts, cheese or avocado.',
      ),
      prose(
        'Let hunger have a say',
        'Portions are a starting point. If you’re hungry an hour later or flat in your workouts, eat more. If you’re pregnant, nursing or managing a health condition, follow your clinician’s advice first.',
      ),
    ],
  },
  {
    id: 'eating-around-your-workout',
    title: 'Eating Around Your Workout',
    description: 'What to have before and after class, even at six in the morning.',
    goals: ['strength', 'tone'],
    sections: [
      list(
        'Before class',
        'Two to three hours ahead: a normal meal.',
        'Under an hour: something light, like a banana or toast.',
        'First thing in the morning: water, and a few bites if they help.',
      ),
      prose(
        'After class',
        'Have a meal with protein and carbs within a couple of hours. Your next regular meal counts.',
      ),
      prose(
        'On rest days',
        'Eat about the same. Rest days are when you recover for the next workout.',
      ),
    ],
  },
  {
    id: 'steady-habits',
    title: 'Steady Habits for Fat Loss',
    description: 'Small changes that you can keep, with enough food to train well.',
    goals: ['lose_fat'],
    sections: [
      list(
        'Pick one habit',
        'Have protein at breakfast.',
        'Add a vegetable to lunch and dinner.',
        'Sit down for snacks, and put them on a plate.',
      ),
      prose(
        'Give it two weeks',
        'Add the next habit once the first feels ordinary. A missed day changes nothing: carry on at the next meal.',
      ),
      prose(
        'Watch the trend',
        'Weight moves from day to day with water, salt and your cycle. Compare month to month, and count your energy and your lifts as progress too.',
      ),
    ],
  },
  {
    id: 'protein-at-a-glance',
    title: 'Protein at a Glance',
    description: 'Everyday foods and roughly how much protein is in a serving.',
    kind: 'resource',
    goals: ['strength', 'tone'],
    sections: [
      list(
        'Meat and fish',
        'Chicken breast, 100 g cooked: 31 g',
        'Canned tuna, 100 g drained: 24 g',
        'Salmon, 100 g cooked: 22 g',
      ),
      list(
        'Eggs and dairy',
        'Two large eggs: 12 g',
        'Greek yogurt, 170 g: 17 g',
        'Cottage cheese, 150 g: 16 g',
      ),
      list(
        'Plants',
        'Firm tofu, 150 g: 20 g',
        'Lentils, 200 g cooked: 18 g',
        'Edamame, 100 g shelled: 11 g',
      ),
    ],
  },
  {
    id: 'sunday-prep-hour',
    title: 'The Sunday Prep Hour',
    description: 'One hour in the kitchen that covers the first half of your week.',
    kind: 'template',
    goals: ['lose_fat', 'tone'],
    sections: [
      list(
        'First 15 minutes',
        'Heat the oven to 425°F (220°C).',
        'Start a pot of quinoa or rice.',
        'Chop a pan of vegetables and season your protein.',
      ),
      list(
        'Next 30 minutes',
        'Roast the vegetables and the protein.',
        'Boil six eggs.',
        'Stir together three jars of overnight oats.',
      ),
      list(
        'Last 15 minutes',
        'Pack everything in shallow containers and chill it right away.',
        'Freeze what you won’t eat within three days.',
      ),
    ],
  },
  {
    id: 'weekly-grocery-formula',
    title: 'Weekly Grocery Formula',
    description: 'Fill in five lines and you have a week of meals.',
    kind: 'template',
    sections: [
      list(
        'Choose each week',
        'Five vegetables, two of them frozen.',
        'Four proteins, one that needs no cooking.',
        'Three fruits.',
        'Two grains or starches.',
        'One thing just because you love it.',
      ),
      list(
        'Keep in the pantry',
        'Canned beans, tomatoes and tuna.',
        'Oats, rice and pasta.',
        'Olive oil, soy sauce, cumin and paprika.',
      ),
    ],
  },
];
