export const trainingCopy = {
  noClasses: {
    title: 'No classes yet',
    message: 'New classes will show here as they’re released.',
  },
  noPrograms: {
    title: 'No programs yet',
    message: 'Until there’s one to follow, pick any class from the Library.',
  },
  lockedClass: {
    title: 'This class comes with a plan',
    message: 'A plan opens every class and program.',
  },
  noWorkouts: {
    title: 'No workouts yet',
    message: 'Finish a class and log it, and it will show here.',
  },
  noExerciseHistory: {
    title: 'Nothing logged yet',
    message: 'Log a class with this move, and your weights and reps will show here.',
  },
};

export const EFFORT_WORDS = {
  1: 'Barely any effort',
  2: 'Very light',
  3: 'Light, you could go all day',
  4: 'Comfortable, breathing a little faster',
  5: 'Steady, with plenty to spare',
  6: 'Working, with about four reps to spare',
  7: 'Challenging, with about three reps to spare',
  8: 'Hard, with about two reps to spare',
  9: 'Very hard, with one rep to spare',
  10: 'All you had',
};
