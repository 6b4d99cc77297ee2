import { countOf, listOf } from '@fourte/rules/basics/text';
import Bookmark from '@lucide/icons/icons/bookmark';
import Search from '@lucide/icons/icons/search';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useState } from 'react';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { trainingCopy } from '@/shared/copy/training';
import { useAction } from '@/shared/hooks/useAction';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useColumnCount } from '@/shared/hooks/useFormFactor';
import { useWithdrawnClasses } from '@/shared/state/useCatalog';
import { BrowseShelves } from '../components/BrowseShelves';
import { FilterBar } from '../components/FilterBar';
import { FilterSheet } from '../components/FilterSheet';
import { useLibrary } from '../hooks/useLibrary';
import { useSavedClasses } from '../hooks/useSavedClasses';

function NoMatchesCard({ library }) {
  const { wayOut, filters, chosen, hasSaved, searchFoundNothing, drop } = library;
  if (!wayOut) return <EmptyCard icon={Search} {...trainingCopy.noClasses} />;
  if (filters.saved && !hasSaved) {
    return (
      <EmptyCard
        icon={Bookmark}
        title="No saved classes yet"
        message="Open a class and tap the bookmark at the top to keep it here."
        action={{ label: 'Browse classes', onPress: () => drop(['saved']) }}
      />
    );
  }
  if (searchFoundNothing) {
    return (
      <EmptyCard
        icon={Search}
        title={`No classes for “${filters.search.trim()}”`}
        message="Try a kind of class, a body part or a length, like “yoga” or “20 min legs”."
        action={{ label: 'Clear the search', onPress: () => drop(['search']) }}
      />
    );
  }
  const names = listOf(
    chosen.filter(({ key }) => wayOut.drop.includes(key)).map(({ label }) => label),
  );
  const others = countOf(wayOut.count, 'class', 'classes');
  return (
    <EmptyCard
      icon={Search}
      title="No class matches all of that"
      message={`Remove ${names} to see ${others}.`}
      action={{ label: `Show ${others}`, onPress: () => drop(wayOut.drop) }}
    />
  );
}

function WithdrawnSavesNotice() {
  const { savedIds, toggleSaved } = useSavedClasses();
  const lost = [...useWithdrawnClasses().values()].filter(({ id }) => savedIds.has(id));
  const removing = useAction(() => Promise.all(lost.map(({ id }) => toggleSaved(id))));
  if (lost.length === 0) return null;
  return (
    <Notice
      message={
        removing.failure ??
        `The instructor has taken down ${listOf(lost.map(({ title }) => title))}, which you had saved.`
      }
      action={{ label: 'Remove from saved', onPress: removing.run }}
    />
  );
}

export function LibraryScreen() {
  const library = useLibrary();
  const viewer = useClassViewer();
  const columns = useColumnCount(4);
  const [openSheet, setOpenSheet] = useState(null);
  const { query, matches, listed, filters, chosen, change } = library;
  const hasClasses = query.data?.length > 0;
  const isBrowsing = hasClasses && chosen.length === 0 && filters.sort === 'fit';

  return (
    <ListPage
      width="page"
      eyebrow={query.data ? countOf(matches.length, 'class', 'classes') : 'On demand'}
      title="Library"
      actions={
        hasClasses && (
          <>
            <RoundButton
              icon={Bookmark}
              label="Saved classes"
              role="checkbox"
              checked={filters.saved}
              active={filters.saved}
              onPress={() => change({ saved: !filters.saved })}
            />
            <RoundButton
              icon={SlidersHorizontal}
              label="Filter and sort"
              onPress={() => setOpenSheet('all')}
            />
          </>
        )
      }
      items={listed}
      columns={columns}
      renderItem={(lesson) => <ClassCard lesson={lesson} viewer={viewer} tile={columns > 1} />}
      empty={<Loaded query={query}>{() => <NoMatchesCard library={library} />}</Loaded>}
    >
      {hasClasses && <OfflineNotice message="Offline. Only downloads will play." />}
      {hasClasses && <FilterBar library={library} onOpenSheet={setOpenSheet} />}
      {filters.saved && <WithdrawnSavesNotice />}
      {isBrowsing && <BrowseShelves library={library} viewer={viewer} columns={columns} />}
      {openSheet && (
        <FilterSheet filter={openSheet} library={library} onClose={() => setOpenSheet(null)} />
      )}
    </ListPage>
  );
}
