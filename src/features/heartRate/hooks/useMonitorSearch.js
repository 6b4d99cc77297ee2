import { useEffect, useEffectEvent, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';

const STARTED = { isSearching: true, found: [], error: null };

/** Searches a HeartRateSource while mounted. `onChosen` gets what she picks in the system's own chooser. */
export function useMonitorSearch(source, onChosen) {
  const [search, setSearch] = useState(STARTED);
  const choose = useEffectEvent(onChosen);

  useEffect(() => {
    if (!search.isSearching) return undefined;
    const searching = new AbortController();
    const { signal } = searching;

    // A monitor announces itself many times a second.
    const onFound = (monitor) =>
      setSearch((now) =>
        now.found.some(({ id }) => id === monitor.id)
          ? now
          : { ...now, found: [...now.found, monitor] },
      );

    function end({ chosen, error = null }) {
      if (error) reportProblem(error);
      if (signal.aborted) return;
      setSearch(({ found }) => ({ isSearching: false, found: chosen ? [chosen] : found, error }));
      if (chosen) choose(chosen);
    }

    source.search({ signal, onFound }).then(
      (chosen) => end({ chosen }),
      (error) => end({ error }),
    );
    return () => searching.abort();
  }, [source, search.isSearching]);

  return { ...search, searchAgain: () => setSearch(STARTED) };
}
