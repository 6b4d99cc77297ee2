import { useToday } from '../hooks/useToday';
import { useRecords } from './useRecords';

// Only today's answers matter, so all her devices write to one record.
const ADJUSTMENT_ID = 'ad105700-0000-4000-8000-000000000001';

/** Her last answers in "Adjust today", and `adjust({minutes?, energy?, equipment?})`. */
export function useAdjustment() {
  const { items, save } = useRecords('adjustment');
  const today = useToday();
  const [adjustment] = items;
  const adjust = (answers) =>
    save({
      id: ADJUSTMENT_ID,
      day: today,
      answers: { ...(adjustment?.day === today && adjustment.answers), ...answers },
    });
  return { adjustment, adjust };
}
