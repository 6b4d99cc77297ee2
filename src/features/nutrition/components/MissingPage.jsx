import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { Loaded } from '@/shared/components/Loaded';
import { Page } from '@/shared/components/Page';
import { Spinner } from '@/shared/components/Spinner';

/** Stands in for a recipe or guide that is still loading, can't be loaded or doesn't exist. */
export function MissingPage({ title, query, copy }) {
  return (
    <Page back title={title}>
      <Loaded query={query}>
        {() => (query.isFetching ? <Spinner /> : <EmptyCard icon={SearchX} {...copy} />)}
      </Loaded>
    </Page>
  );
}
