import { WEEKDAYS } from '@fourte/rules/basics/days';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { goalOf } from '@fourte/rules/profile/lifeStage';
import { describeEquipment, GO_EASY_CHOICES, GOALS, LEVELS } from '@fourte/rules/vocabulary';
import BicepsFlexed from '@lucide/icons/icons/biceps-flexed';
import Flame from '@lucide/icons/icons/flame';
import Mountain from '@lucide/icons/icons/mountain';
import Sparkles from '@lucide/icons/icons/sparkles';
import Sprout from '@lucide/icons/icons/sprout';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { joinFacts } from '@/shared/utils/format';
import { AnswerList } from './components/AnswerList';
import { DaysQuestion } from './components/DaysQuestion';
import { EquipmentQuestion } from './components/EquipmentQuestion';
import { GoEasyQuestion, PelvicFloorNote } from './components/GoEasyQuestion';
import { LifeStageNote, LifeStageQuestion } from './components/LifeStageQuestion';

const MOST_WEIGHTS_LISTED = 7;

function describeDumbbells({ equipment, dumbbellsKg, units }) {
  if (!equipment.includes('dumbbells') || dumbbellsKg.length === 0) return null;
  const { show, symbol } = WEIGHT_UNITS[units];
  const weights = dumbbellsKg.map(show);
  return weights.length > MOST_WEIGHTS_LISTED
    ? `${weights.length} weights, ${weights[0]} to ${weights.at(-1)} ${symbol}`
    : `${weights.join(', ')} ${symbol}`;
}

const GOAL_DETAILS = {
  lose_fat: { icon: Flame, detail: 'More HIIT and cardio, with strength' },
  tone: { icon: Sparkles, detail: 'More sculpt, Pilates and barre' },
  strength: { icon: BicepsFlexed, detail: 'More lifting, with weights that follow your effort' },
};

const { lose_fat, ...GOALS_IN_PREGNANCY } = GOALS;

function GoalQuestion({ form }) {
  const isPregnant = form.getValues('lifeStage') === 'pregnant';
  return (
    <AnswerList
      control={form.control}
      name="goal"
      label="Goal"
      titles={isPregnant ? GOALS_IN_PREGNANCY : GOALS}
      details={GOAL_DETAILS}
    />
  );
}

const LEVEL_DETAILS = {
  beginner: { icon: Sprout, detail: 'I can walk for 20 minutes and squat to a chair' },
  intermediate: { icon: TrendingUp, detail: 'I can do 15 squats and hold a plank for 30 seconds' },
  advanced: { icon: Mountain, detail: 'I can do 10 full push-ups and I lift most weeks' },
};

function LevelQuestion({ form }) {
  return (
    <AnswerList
      control={form.control}
      name="level"
      label="Level"
      titles={LEVELS}
      details={LEVEL_DETAILS}
    />
  );
}

export const LIFE_STAGE_QUESTION = {
  label: 'Life stage',
  title: 'Is one of these you right now?',
  intro: 'Optional, and only you see it. You can remove it any time.',
  fields: ['lifeStage', 'dueDate', 'birthDate'],
  Answers: LifeStageQuestion,
  Note: LifeStageNote,
  // Once she has one, it is shown in full in place of this.
  summarize: () => 'Not set',
};

/** Onboarding asks these in order, and her training profile edits them one at a time. */
export const QUESTIONS = [
  {
    label: 'Goal',
    title: 'What’s your main goal?',
    intro: 'It decides which classes we show you first.',
    fields: ['goal'],
    Answers: GoalQuestion,
    summarize: (profile) => GOALS[goalOf(profile)],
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
      joinFacts(describeEquipment(profile.equipment), describeDumbbells(profile)),
  },
  {
    label: 'Training days',
    title: 'How many days a week?',
    intro: 'Pick what you can keep up. A missed day waits for you.',
    fields: ['daysPerWeek', 'weekdays', 'usualMinutes'],
    Answers: DaysQuestion,
    summarize: ({ weekdays, usualMinutes }) =>
      joinFacts(
        weekdays.map((weekday) => WEEKDAYS[weekday].slice(0, 3)).join(', '),
        usualMinutes ? `${usualMinutes} min` : 'Whole classes',
      ),
  },
  {
    label: 'Go easy on',
    title: 'Anything to go easy on?',
    intro: 'Optional, and only you see it. We’ll give you other moves where you need them.',
    fields: ['goEasyOn'],
    Answers: GoEasyQuestion,
    Note: PelvicFloorNote,
    summarize: ({ goEasyOn }) =>
      goEasyOn
        .filter((choice) => choice !== 'pregnancy')
        .map((choice) => GO_EASY_CHOICES[choice])
        .join(', ') || 'Nothing',
  },
  LIFE_STAGE_QUESTION,
];
