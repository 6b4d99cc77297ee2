import { GOALS } from '@fourte/rules/vocabulary';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { AnswerList } from './AnswerList';

const DETAILS = {
  lose_fat: { icon: Flame, detail: 'More HIIT and cardio, with strength' },
  tone: { icon: Sparkles, detail: 'More sculpt, Pilates and barre' },
  strength: { icon: BicepsFlexed, detail: 'More lifting, a little heavier each week' },
};

export function GoalQuestion({ form }) {
  return (
    <AnswerList control={form.control} name="goal" label="Goal" titles={GOALS} details={DETAILS} />
  );
}
