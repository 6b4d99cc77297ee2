import SearchX from '@lucide/icons/icons/search-x';
import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { Spinner } from '@/shared/components/status/Spinner';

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
