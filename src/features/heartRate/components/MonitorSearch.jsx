import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { Spinner } from '@/shared/components/status/Spinner';
import { describeFailure } from '@/shared/copy/failures';
import { heartRateCopy, monitorKinds } from '@/shared/copy/heartRate';
import { useAction } from '@/shared/hooks/useAction';
import { text } from '@/shared/theme';
import { useMonitors } from '../hooks/useMonitors';
import { useMonitorSearch } from '../hooks/useMonitorSearch';

function SearchOutcome({ error, found }) {
  if (error?.code === 'denied') return <PermissionHint message={error.message} />;
  if (error) return <Notice tone="error" message={describeFailure(error)} />;
  return found.length === 0 && <EmptyCard icon={BluetoothSearching} {...heartRateCopy.noneFound} />;
}

export function MonitorSearch({ monitor, onLinked }) {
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
