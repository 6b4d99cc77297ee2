import { surveyClasses } from '@fourte/rules/classes/filters';
import { judgeFit } from '@fourte/rules/classes/fit';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDownloadedIds } from '@/features/downloads/hooks/useDownloads';
import { oncePer } from '@/lib/oncePer';
import { useClasses, useMoves } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useDoneClassIds } from '@/shared/state/useWorkoutLogs';
import { createWordSearch } from '@/shared/utils/wordSearch';
import { listChosen, readFilters, toParams } from '../utils/filterParams';
import { useSavedClasses } from './useSavedClasses';

/** The catalog in her chosen order, and the classes that fit her. Filter taps leave both as they are. */
function useSortedClasses(classes, sort) {
  const { profile } = useProfile();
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

function useClassSearch(classes, text) {
  const { movesById } = useMoves();
  const search = useMemo(
    () =>
      createWordSearch(
        classes,
        oncePer(({ moveIds }) => moveIds.map((id) => movesById.get(id)?.name ?? id)),
      ),
    [classes, movesById],
  );
  return useMemo(() => (text ? search(text) : null), [search, text]);
}

/** Her filters, and what they make of the catalog; see `surveyClasses`. */
export function useLibrary() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const filters = useMemo(() => readFilters(params), [params]);
  const { query, classes } = useClasses();
  const { sorted, fitting } = useSortedClasses(classes, filters.sort);
  const found = useClassSearch(classes, filters.search);
  const { savedIds } = useSavedClasses();
  const doneIds = useDoneClassIds();
  const downloadedIds = useDownloadedIds();

  const survey = useMemo(() => {
    const result = surveyClasses(sorted, filters, {
      fitsMe: (lesson) => fitting.has(lesson),
      saved: ({ id }) => savedIds.has(id),
      notDone: ({ id }) => !doneIds.has(id),
      free: ({ premium }) => !premium,
      downloaded: ({ id }) => downloadedIds.has(id),
      search: (lesson) => found?.has(lesson),
    });
    if (found && filters.sort === 'fit') result.matches.sort((a, b) => found.get(b) - found.get(a));
    return result;
  }, [sorted, filters, fitting, savedIds, doneIds, downloadedIds, found]);

  const change = (changes) => navigation.setParams(toParams(changes));
  const drop = (keys) => change(Object.fromEntries(keys.map((key) => [key, undefined])));
  const chosen = listChosen(filters);
  return {
    ...survey,
    query,
    filters,
    chosen,
    change,
    drop,
    clearAll: () => drop(chosen.map(({ key }) => key)),
  };
}
