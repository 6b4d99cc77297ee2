import { countOf, listOf } from '@fourte/rules/basics/text';
import Search from 'lucide-react-native/icons/search';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';

export function NoMatchesCard({ library: { wayOut, chosen, drop } }) {
  if (!wayOut) return <EmptyCard icon={Search} {...trainingCopy.noClasses} />;
  const names = listOf(
    chosen.filter(({ key }) => wayOut.drop.includes(key)).map(({ label }) => label),
  );
  return (
    <EmptyCard
      icon={Search}
      title="No class matches all of that"
      message={`Without ${names}, you get ${countOf(wayOut.count, 'class', 'classes')}.`}
      action={{ label: `Drop ${names}`, onPress: () => drop(wayOut.drop) }}
    />
  );
}
