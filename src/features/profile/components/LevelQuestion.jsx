import { LEVELS } from '@fourte/rules/vocabulary';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { AnswerList } from './AnswerList';

const DETAILS = {
  beginner: { icon: Sprout, detail: 'I can walk for 20 minutes and squat to a chair' },
  intermediate: { icon: TrendingUp, detail: 'I can do 15 squats and hold a plank for 30 seconds' },
  advanced: { icon: Mountain, detail: 'I can do 10 full push-ups and I lift most weeks' },
};

export function LevelQuestion({ form }) {
  return (
    <AnswerList
      control={form.control}
      name="level"
      label="Level"
      titles={LEVELS}
      details={DETAILS}
    />
  );
}
