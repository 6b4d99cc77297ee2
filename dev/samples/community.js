// Sample members go by their keys here, and the test logins by theirs in TEST_LOGINS.

export const SAMPLE_MEMBERS = {
  priya: 'Priya',
  joanne: 'Joanne',
  tess: 'Tess',
  carmen: 'Carmen',
  imani: 'Imani',
};

const MAT_AND_WEIGHTS = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
  <path fill="#5B4A7D" d="M0 0h960v540H0z"/><path fill="#3B3150" d="M0 400h960v140H0z"/>
  <path fill="#FFD9A8" d="M380 330V170a110 110 0 0 1 220 0v160z"/>
  <path stroke="#5B4A7D" stroke-width="10" d="M490 50v290M370 200h240"/>
  <g fill="#6FD8B5"><ellipse cx="790" cy="265" rx="24" ry="85"/>
    <ellipse cx="790" cy="285" rx="20" ry="68" transform="rotate(-36 790 355)"/>
    <ellipse cx="790" cy="285" rx="20" ry="68" transform="rotate(36 790 355)"/></g>
  <path fill="#FFB86B" d="M745 345h90l-12 85h-66z"/>
  <path fill="#FF7A85" d="M220 425h460l50 80H150z"/>
  <rect x="150" y="325" width="44" height="100" rx="14" fill="#B79CFF"/>
  <rect x="160" y="307" width="24" height="22" rx="5" fill="#FAF5F7"/>
  <g stroke="#27202B" stroke-linecap="round"><path stroke-width="14" d="M330 455h80M480 448h80"/>
    <path stroke-width="32" d="M330 442v26M410 442v26M480 435v26M560 435v26"/></g>
</svg>`;

/** Oldest first. A `drawing` is the SVG of the post's photo. */
export const SAMPLE_POSTS = [
  {
    author: 'joanne',
    hoursAgo: 120,
    text: 'Day 1 at 58. I took the chair option for every squat and I still count it.',
    likedBy: ['priya', 'tess', 'carmen', 'imani', 'subscriber'],
    comments: [
      ['imani', 'It counts! I started with the chair too.'],
      ['subscriber', 'Welcome, Joanne.'],
    ],
  },
  {
    author: 'carmen',
    hoursAgo: 75,
    text: 'Downstairs neighbors and a napping baby. Which cardio classes are properly quiet?',
    likedBy: ['tess'],
    comments: [
      ['priya', 'Tell your training profile to go easy on jumping. It changed my whole week.'],
      ['carmen', 'Done. Baby slept through it.'],
    ],
  },
  {
    author: 'subscriber',
    hoursAgo: 49,
    text: 'Four days a week for two months now. I carried all the groceries in one trip today.',
    likedBy: ['priya', 'joanne', 'imani'],
    comments: [['tess', 'The only test that matters.']],
  },
  {
    author: 'imani',
    hoursAgo: 26,
    text: 'First full push-up from my toes. Just the one, but I’m telling everybody.',
    likedBy: ['priya', 'joanne', 'tess', 'carmen'],
    comments: [['joanne', 'Tell them twice!']],
  },
  {
    author: 'tess',
    hoursAgo: 6,
    text: 'Had 15 minutes between meetings and nearly skipped it. So glad I didn’t.',
    likedBy: ['carmen', 'subscriber'],
    comments: [],
  },
  {
    author: 'priya',
    hoursAgo: 2,
    text: 'Leaving the mat out overnight is the only trick that has ever worked for me.',
    drawing: MAT_AND_WEIGHTS,
    likedBy: ['joanne', 'tess', 'imani'],
    comments: [
      ['carmen', 'That light! Trying this tonight.'],
      ['tess', 'Mine would have a cat on it by morning.'],
    ],
  },
];

/** The subscriber's conversations, oldest first. */
export const SAMPLE_CONVERSATIONS = [
  {
    other: 'imani',
    hoursAgo: 25,
    lines: [
      ['imani', 'Which dumbbells did you end up buying?'],
      ['subscriber', 'Plain hex ones. They don’t roll away mid-plank.'],
    ],
  },
  {
    other: 'priya',
    hoursAgo: 1,
    lines: [
      ['priya', 'Are you doing the next live class?'],
      ['subscriber', 'Planning to, if my legs forgive me for day 1.'],
      ['priya', 'They will. See you on the mat!'],
    ],
  },
];
