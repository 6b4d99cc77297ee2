import { inHerVersions } from '@fourte/rules/classes/browsing';
import { filterClasses } from '@fourte/rules/classes/filters';
import { judgeFit } from '@fourte/rules/classes/fit';
import { createClassSearch } from '@fourte/rules/search/classSearch';
import { byScore } from '@fourte/rules/search/search';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useDownloadedIds } from '@/features/downloads/hooks/useDownloads';
import { useClasses, useMoves } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useDoneClassIds } from '@/shared/state/useWorkoutLogs';
import { listChosen, readFilters, toParams } from '../utils/filterParams';
import { useSavedClasses } from './useSavedClasses';

/** The catalog in her chosen order, and the classes that fit her. Filter taps leave both as they are. */
function useSortedClasses(classes, profile, sort) {
  return useMemo(() => {
    const judged = classes.map((lesson) => ({ lesson, fit: judgeFit(lesson, profile) }));
    // The catalog comes newest first.
    if (sort === 'fit') judged.sort((a, b) => a.fit.rank - b.fit.rank);
    if (sort === 'shortest') judged.sort((a, b) => a.lesson.durationMin - b.lesson.durationMin);
    return {
      sorted: judged.map(({ lesson }) => lesson),
      fitting: new Set(judged.filter(({ fit }) => fit.fits).map(({ lesson }) => lesson)),
    };
  }, [classes, profile, sort]);
}

function useClassSearch(classes, programs, text) {
  const { movesById } = useMoves();
  const search = useMemo(
    () => createClassSearch(classes, movesById, programs),
    [classes, movesById, programs],
  );
  return useMemo(() => (text ? search(text) : {}), [search, text]);
}

/**
 * Her filters, and what they make of the catalog; see `filterClasses`. `listed` are the cards to draw:
 * the matches, with one version of each workout while nothing is chosen.
 */
export function useLibrary() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const filters = useMemo(() => readFilters(params), [params]);
  const profile = useTrainingProfile();
  const { query, classes, classesById } = useClasses();
  const { programs } = usePrograms();
  const { sorted, fitting } = useSortedClasses(classes, profile, filters.sort);
  const { scores, searchedFor } = useClassSearch(classes, programs, filters.search);
  const { savedIds } = useSavedClasses();
  const doneIds = useDoneClassIds();
  const downloadedIds = useDownloadedIds();

  const { matches, counts, wayOut } = useMemo(
    () =>
      filterClasses(sorted, filters, {
        fitsMe: (lesson) => fitting.has(lesson),
        saved: ({ id }) => savedIds.has(id),
        notDone: ({ id }) => !doneIds.has(id),
        downloaded: ({ id }) => downloadedIds.has(id),
        search: (lesson) => scores?.has(lesson),
      }),
    [sorted, filters, fitting, savedIds, doneIds, downloadedIds, scores],
  );

  const chosen = listChosen(filters);
  const isUnfiltered = chosen.length === 0;
  const listed = useMemo(() => {
    if (isUnfiltered) return inHerVersions(matches, programs, profile, classesById);
    if (!scores || filters.sort !== 'fit') return matches;
    return byScore(matches, scores, (lesson) => fitting.has(lesson));
  }, [matches, isUnfiltered, scores, filters.sort, fitting, programs, profile, classesById]);

  const change = useCallback((changes) => navigation.setParams(toParams(changes)), [navigation]);
  const drop = (keys) => change(Object.fromEntries(keys.map((key) => [key, undefined])));
  return {
    query,
    matches,
    listed,
    counts,
    wayOut,
    searchedFor,
    searchFoundNothing: scores?.size === 0,
    hasSaved: [...savedIds].some((id) => classesById.has(id)),
    filters,
    chosen,
    change,
    drop,
    clearAll: () => drop(chosen.map(({ key }) => key)),
  };
}
