import { countOf, listOf } from '@fourte/rules/basics/text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { trainingCopy } from '@/shared/copy/training';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useColumnCount } from '@/shared/hooks/useFormFactor';
import { BrowseShelves } from '../components/BrowseShelves';
import { FilterBar } from '../components/FilterBar';
import { FilterSheet } from '../components/FilterSheet';
import { useLibrary } from '../hooks/useLibrary';

function NoMatchesCard({ library: { wayOut, chosen, drop } }) {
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

export function LibraryScreen() {
  const library = useLibrary();
  const viewer = useClassViewer();
  const columns = useColumnCount(4);
  const [openSheet, setOpenSheet] = useState(null);
  const { query, matches, filters, chosen, change } = library;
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
      items={matches}
      columns={columns}
      renderItem={(lesson) => <ClassCard lesson={lesson} viewer={viewer} tile={columns > 1} />}
      empty={<Loaded query={query}>{() => <NoMatchesCard library={library} />}</Loaded>}
    >
      {hasClasses && <OfflineNotice message="Offline. Only downloads will play." />}
      {hasClasses && <FilterBar library={library} onOpenSheet={setOpenSheet} />}
      {isBrowsing && <BrowseShelves library={library} viewer={viewer} columns={columns} />}
      {openSheet && (
        <FilterSheet filter={openSheet} library={library} onClose={() => setOpenSheet(null)} />
      )}
    </ListPage>
  );
}
