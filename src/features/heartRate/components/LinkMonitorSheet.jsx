import BluetoothSearching from '@lucide/icons/icons/bluetooth-searching';
import HeartPulse from '@lucide/icons/icons/heart-pulse';
import { useEffect, useEffectEvent, useState } from 'react';
import { Text } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { Spinner } from '@/shared/components/status/Spinner';
import { describeFailure } from '@/shared/copy/failures';
import { heartRateCopy, monitorKinds } from '@/shared/copy/heartRate';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';
import { useMonitors } from '../hooks/useMonitors';
import { BirthYearForm } from './BirthYearForm';

function SearchOutcome({ error, found }) {
  if (error?.code === 'denied') return <PermissionHint message={error.message} />;
  if (error) return <Notice tone="error" message={describeFailure(error)} />;
  return found.length === 0 && <EmptyCard icon={BluetoothSearching} {...heartRateCopy.noneFound} />;
}

const STARTED = { isSearching: true, found: [], error: null };

/** Searches a HeartRateSource while mounted. `onChosen` gets what she picks in the system's own chooser. */
function useMonitorSearch(source, onChosen) {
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

function MonitorSearch({ monitor, onLinked }) {
  const { link } = useMonitors();
  const linking = useAction(async (chosen) => {
    await link(monitor, chosen);
    onLinked();
  });
  const search = useMonitorSearch(monitor.source, linking.run);
  return (
    <>
      <Text style={text.secondary}>{heartRateCopy.wakeMonitor}</Text>
      {search.found.map((nearby) => (
        <Row
          key={nearby.id}
          icon={HeartPulse}
          title={nearby.name || monitorKinds[monitor.kind].title}
          onPress={() => linking.run(nearby)}
        />
      ))}
      <FieldError message={linking.failure} />
      {search.isSearching ? (
        <Spinner />
      ) : (
        <>
          <SearchOutcome {...search} />
          <Button label="Search again" onPress={search.searchAgain} />
        </>
      )}
    </>
  );
}

/** Finds and links a monitor. Before a new link it asks for her birth year, if that is missing. */
export function LinkMonitorSheet({ monitor, onClose }) {
  const { profile } = useProfile();
  const [isAsking, setIsAsking] = useState(!profile.birthYear && !monitor.record);
  const goOn = () => setIsAsking(false);
  return (
    <Sheet title={`Link a ${monitorKinds[monitor.kind].title}`} onClose={onClose}>
      {isAsking ? (
        <>
          <BirthYearForm submitLabel="Continue" onSaved={goOn} />
          <Button label="Skip for now" variant="quiet" onPress={goOn} />
        </>
      ) : (
        <MonitorSearch monitor={monitor} onLinked={onClose} />
      )}
    </Sheet>
  );
}
