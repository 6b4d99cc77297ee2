import Captions from '@lucide/icons/icons/captions';
import Gauge from '@lucide/icons/icons/gauge';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { useCaptionsSwitch, useDataSaver } from '@/shared/state/useVideoSettings';

export function VideoRows() {
  const [showsCaptions, toggleCaptions] = useCaptionsSwitch();
  const [savesData, toggleDataSaver] = useDataSaver();
  return (
    <>
      <OptionRow
        role="switch"
        icon={Captions}
        title="Captions"
        detail="In every class that has them"
        selected={showsCaptions}
        onPress={toggleCaptions}
      />
      <OptionRow
        role="switch"
        icon={Gauge}
        title="Data saver"
        detail="Streams at lower quality, and loads no video until you tap Play"
        selected={savesData}
        onPress={toggleDataSaver}
      />
    </>
  );
}
