import { capitalized } from '@fourte/rules/basics/text';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { NotFoundCard } from '@/shared/components/status/NotFoundCard';
import { Spinner } from '@/shared/components/status/Spinner';

/** Stands in for a recipe or guide that is still loading, can't be loaded or doesn't exist. */
export function MissingPage({ thing, query }) {
  return (
    <Page back title={capitalized(thing)}>
      <Loaded query={query}>
        {() => (query.isFetching ? <Spinner /> : <NotFoundCard thing={thing} />)}
      </Loaded>
    </Page>
  );
}
