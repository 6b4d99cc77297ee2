import { Button } from '@/shared/components/controls/Button';
import { Page } from '@/shared/components/layout/Page';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { RecapBody } from '../components/RecapBody';
import { useLogTitle } from '../hooks/useLogTitle';

export function WorkoutRecapScreen({ route, navigation }) {
  const { logs } = useWorkoutLogs();
  const titleOf = useLogTitle();
  const log = logs.find(({ id }) => id === route.params.logId);
  const doneButton = (
    <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Today' })} />
  );

  if (!log) {
    return (
      <Page
        title="Workout not found"
        intro="It may have been deleted, or not have synced to this device yet."
        footer={doneButton}
      />
    );
  }
  return (
    <Page eyebrow={titleOf(log)} title="Workout saved" footer={doneButton}>
      <RecapBody log={log} logs={logs} />
    </Page>
  );
}
