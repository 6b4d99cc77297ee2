import SearchX from '@lucide/icons/icons/search-x';
import { useBrowseActions } from '../../hooks/useBrowseActions';
import { EmptyCard } from './EmptyCard';

const OTHERS = {
  class: 'classes',
  'live class': 'live',
  program: 'programs',
  recipe: 'nutrition',
  guide: 'nutrition',
};

/** Answers a link to a `thing` that isn't there, and leads to the others of its kind. */
export function NotFoundCard({ thing }) {
  return (
    <EmptyCard
      icon={SearchX}
      title={`We couldn’t find that ${thing}`}
      message="It may have been taken down, or the link may be incomplete."
      action={useBrowseActions()[OTHERS[thing]]}
    />
  );
}
