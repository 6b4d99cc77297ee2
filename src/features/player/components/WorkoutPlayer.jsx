import { hidesCaptions } from '@fourte/rules/workouts/intervals';
import List from '@lucide/icons/icons/list';
import X from '@lucide/icons/icons/x';
import { StyleSheet, Text } from 'react-native';
import { CastButton } from '@/features/casting/components/CastButton';
import { Chip } from '@/shared/components/controls/Chip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { arrange, text } from '@/shared/theme';
import { useWorkoutPlayer } from '../hooks/useWorkoutPlayer';
import { Guide, NextCard } from './Guide';
import { PlayerLayout } from './PlayerLayout';
import { PlayerSheet } from './PlayerSheet';
import { PlayerStage } from './PlayerStage';
import { ScrubBar } from './ScrubBar';
import { TransportRow } from './TransportRow';

function PlayerHeader({ player }) {
  const { draft, video, guide } = player;
  return (
    <>
      <RoundButton icon={X} label="Leave class" onPress={player.askToLeave} />
      <Text role="heading" aria-level={1} numberOfLines={2} style={styles.title}>
        {draft.current().title}
      </Text>
      <CastButton {...video} hideCaptions={Boolean(guide) && hidesCaptions(guide.interval)} />
      {guide?.intervals.length > 1 && (
        <RoundButton
          icon={List}
          label={guide.personal.moves.length > 0 ? 'Move list' : 'Section list'}
          onPress={() => player.openSheet({ name: 'moves' })}
        />
      )}
      <Chip label="Finish" onPress={player.finish} />
    </>
  );
}

/**
 * The Player, for both kinds of class.
 *
 * @param [props.liveGuide] - What a live class shows in place of her moves.
 */
export function WorkoutPlayer({ draft, source, liveGuide }) {
  const player = useWorkoutPlayer(draft, source);
  const { clock, guide, color } = player;
  return (
    <PlayerLayout
      size={player.size}
      header={<PlayerHeader player={player} />}
      stage={<PlayerStage player={player} />}
      scrubBar={guide && <ScrubBar clock={clock} personal={guide.personal} color={color} />}
      guide={guide ? <Guide player={player} /> : liveGuide}
      next={guide && <NextCard player={player} />}
      transport={<TransportRow playback={clock} transport={player.transport} />}
    >
      <PlayerSheet player={player} />
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  title: { ...text.subheading, ...arrange.fill },
});
