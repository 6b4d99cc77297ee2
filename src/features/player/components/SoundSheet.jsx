import Speech from '@lucide/icons/icons/speech';
import Sun from '@lucide/icons/icons/sun';
import Timer from '@lucide/icons/icons/timer';
import Volume2 from '@lucide/icons/icons/volume-2';
import { Text } from 'react-native';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { text } from '@/shared/theme';
import { useCueSwitches } from '../hooks/useCues';
import { usePlaybackValue } from '../hooks/usePlayback';

const CUES = {
  voice: { icon: Speech, title: 'Voice', detail: 'Names your next move and weight' },
  sound: { icon: Timer, title: '3-2-1 sound', detail: 'Counts you into and out of each move' },
  flash: { icon: Sun, title: '3-2-1 flash', detail: 'Lights the picture on each count' },
};

export function SoundSheet({ player: { clock, guide, closeSheet } }) {
  const [switches, toggle] = useCueSwitches();
  const isMuted = usePlaybackValue(clock, (state) => state.isMuted);
  const hasCues = guide?.personal.moves.length > 0;
  return (
    <Sheet title="Sound and cues" onClose={closeSheet}>
      <OptionRow
        role="switch"
        icon={Volume2}
        title="Class sound"
        detail={
          guide?.personal.hasSound === false ? 'This class has none' : 'What you hear in the video'
        }
        selected={!isMuted}
        onPress={clock.toggleMuted}
      />
      {hasCues &&
        Object.entries(CUES).map(([name, row]) => (
          <OptionRow
            key={name}
            role="switch"
            {...row}
            selected={switches[name]}
            onPress={() => toggle(name)}
          />
        ))}
      <Text style={text.caption}>Your own music keeps playing through the class.</Text>
    </Sheet>
  );
}
