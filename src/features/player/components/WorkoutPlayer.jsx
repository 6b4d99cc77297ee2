import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { CastButton } from '@/features/casting/components/CastButton';
import { Button } from '@/shared/components/controls/Button';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { arrange, breakpoints, colorOfWorkout, text } from '@/shared/theme';
import { useWorkoutPlayer } from '../hooks/useWorkoutPlayer';
import { MoveGuide } from './MoveGuide';
import { MoveHeadline } from './MoveHeadline';
import { PlayerLayout } from './PlayerLayout';
import { PlayerSheet } from './PlayerSheet';
import { ScrubBar } from './ScrubBar';
import { StageButtons } from './StageButtons';
import { TransportRow } from './TransportRow';
import { VideoStage } from './VideoStage';

/**
 * The Player, for both kinds of class.
 *
 * @param [props.timeline] - An on-demand class's `{steps, sections}`. A live class has a `liveGuide` instead.
 */
export function WorkoutPlayer({ draft, source, timeline, liveGuide }) {
  const { video, transport, sheet, setSheet, isFilled, toggleFilled, finish, askToLeave } =
    useWorkoutPlayer(draft, source, timeline?.steps);
  const { width, height } = useWindowDimensions();
  const { playback } = video;
  const { title, dayIndex, loads } = draft.current();
  const color = colorOfWorkout(dayIndex);
  const large = Math.min(width, height) >= breakpoints.tablet;
  const following = { playback, color, ...timeline };

  return (
    <PlayerLayout
      isFilled={isFilled}
      header={
        <>
          <RoundButton icon={X} label="Leave class" onPress={askToLeave} />
          <Text role="heading" aria-level={1} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <CastButton {...video} />
          {timeline && (
            <RoundButton
              icon={List}
              label="Move list"
              onPress={() => setSheet({ name: 'moves' })}
            />
          )}
        </>
      }
      stage={
        <VideoStage {...video} style={arrange.fill}>
          <StageButtons
            playback={playback}
            draft={draft}
            isFilled={isFilled}
            onToggleFilled={toggleFilled}
          />
        </VideoStage>
      }
      caption={timeline && <MoveHeadline {...following} />}
      scrubBar={timeline && <ScrubBar {...following} lengthSec={Math.round(source.lengthSec)} />}
      guide={
        liveGuide ?? (
          <>
            <MoveHeadline {...following} large={large} />
            <MoveGuide
              {...following}
              large={large}
              notedLoads={loads}
              onNoteLoad={(step) => setSheet({ name: 'load', step })}
            />
          </>
        )
      }
      controls={<TransportRow playback={playback} transport={transport} />}
      finishButton={<Button label="Finish" color={color} onPress={finish} />}
    >
      <PlayerSheet
        sheet={sheet}
        draft={draft}
        following={following}
        onLog={finish}
        onClose={() => setSheet(null)}
      />
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  title: { ...text.subheading, ...arrange.fill, textAlign: 'center' },
});
