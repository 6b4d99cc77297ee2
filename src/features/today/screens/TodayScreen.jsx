import { Page } from '@/shared/components/Page';
import { useToday } from '@/shared/hooks/useToday';
import { formatDay } from '@/shared/utils/format';

export function TodayScreen() {
  return <Page width="page" eyebrow={formatDay(useToday(), 'weekday')} title="Today" />;
}
