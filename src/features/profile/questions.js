import { WEEKDAYS } from '@fourte/rules/basics/days';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { describeEquipment, GO_EASY_CHOICES, GOALS, LEVELS } from '@fourte/rules/vocabulary';
import { dotted } from '@/shared/utils/format';
import { DaysQuestion } from './components/DaysQuestion';
import { EquipmentQuestion } from './components/EquipmentQuestion';
import { GoalQuestion } from './components/GoalQuestion';
import { GoEasyQuestion } from './components/GoEasyQuestion';
import { LevelQuestion } from './components/LevelQuestion';

function describeDumbbells({ equipment, dumbbellsKg, units }) {
  if (!equipment.includes('dumbbells') || dumbbellsKg.length === 0) return null;
  const { show, symbol } = WEIGHT_UNITS[units];
  return `${dumbbellsKg.map(show).join(', ')} ${symbol}`;
}

/** Onboarding asks these in order, and her training profile edits them one at a time. */
export const QUESTIONS = [
  {
    label: 'Goal',
    title: 'What’s your main goal?',
    intro: 'It decides which classes we show you first.',
    fields: ['goal'],
    Answers: GoalQuestion,
    summarize: ({ goal }) => GOALS[goal],
  },
  {
    label: 'Level',
    title: 'What can you do today?',
    intro: 'It sets your reps and options. You can change it any time.',
    fields: ['level'],
    Answers: LevelQuestion,
    summarize: ({ level }) => LEVELS[level],
  },
  {
    label: 'Equipment',
    title: 'What do you have at home?',
    intro: 'Every method workout has a version for what you own.',
    fields: ['equipment', 'dumbbellsKg', 'units'],
    Answers: EquipmentQuestion,
    summarize: (profile) =>
      dotted(describeEquipment(profile.equipment), describeDumbbells(profile)),
  },
  {
    label: 'Training days',
    title: 'How many days a week?',
    intro: 'Pick what you can keep up. A missed day waits for you.',
    fields: ['daysPerWeek', 'weekdays'],
    Answers: DaysQuestion,
    summarize: ({ weekdays }) =>
      weekdays.map((weekday) => WEEKDAYS[weekday].slice(0, 3)).join(', '),
  },
  {
    label: 'Go easy on',
    title: 'Anything to go easy on?',
    intro:
      'Optional, and only you see it. We’ll say what a class contains and offer the easier option.',
    fields: ['goEasyOn'],
    Answers: GoEasyQuestion,
    summarize: ({ goEasyOn }) =>
      goEasyOn.map((choice) => GO_EASY_CHOICES[choice]).join(', ') || 'Nothing',
  },
];
