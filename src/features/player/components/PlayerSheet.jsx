import { Text } from 'react-native';
import { LinkMonitorSheet } from '@/features/heartRate/components/LinkMonitorSheet';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { StopSigns } from '@/shared/components/training/StopSigns';
import { useAction } from '@/shared/hooks/useAction';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { text } from '@/shared/theme';
import { EditSetSheet } from './EditSetSheet';
import { LogSheet } from './LogSheet';
import { MoveListSheet } from './MoveListSheet';
import { ChangeMoveSheet, HowTo } from './MoveSheets';
import { SoundSheet } from './SoundSheet';

function LeaveSheet({ player: { draft, finish, closeSheet } }) {
  const leave = useGoBack();
  const discard = useAction(() => draft.remove().then(leave));

  function keep() {
    draft.change({ isKept: true });
    draft.sync();
    leave();
  }

  return (
    <Sheet title="Leave this class?" onClose={closeSheet}>
      <Text style={text.secondary}>
        If you keep it for later, you can pick it up from Today, on any device.
      </Text>
      <FieldError message={discard.failure} />
      <Button label="Log it" onPress={finish} />
      <Button label="Keep for later" variant="secondary" onPress={keep} />
      <Button label="Discard" variant="danger" onPress={discard.run} />
    </Sheet>
  );
}

/** Whichever of the Player's sheets is open. There is never more than one. */
export function PlayerSheet({ player }) {
  const { sheet, draft, guide, finish, closeSheet } = player;
  switch (sheet?.name) {
    case 'moves':
      return <MoveListSheet player={player} />;
    case 'change':
      return <ChangeMoveSheet player={player} {...sheet} />;
    case 'set':
      return <EditSetSheet player={player} {...sheet} />;
    case 'sound':
      return <SoundSheet player={player} />;
    case 'leave':
      return <LeaveSheet player={player} />;
    case 'log':
      return <LogSheet draft={draft} sets={guide?.sets} onClose={closeSheet} />;
    case 'monitor':
      return <LinkMonitorSheet monitor={sheet.monitor} onClose={closeSheet} />;
    case 'howTo':
      return (
        <Sheet eyebrow="How to" title={sheet.step.move.name} onClose={closeSheet}>
          <HowTo move={sheet.step.move} />
        </Sheet>
      );
    case 'stopSigns':
      return (
        <Sheet
          title="When to stop"
          onClose={closeSheet}
          footer={<Button label="Stop for today" variant="secondary" onPress={finish} />}
        >
          <StopSigns />
        </Sheet>
      );
    default:
      return null;
  }
}
