import { sumOf } from '@fourte/rules/basics/numbers';
import { isStored, roomUsed } from '@fourte/rules/plans/downloads';
import { Text, View } from 'react-native';
import { ProgressBar } from '@/shared/components/status/ProgressBar';
import { useOnline } from '@/shared/hooks/useOnline';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { arrange, text } from '@/shared/theme';
import { formatBytes } from '@/shared/utils/format';
import { PROGRESS_KEY } from '../utils/downloadShelf';

/** How much of `downloads` has arrived. Nothing else redraws as it does. */
export function DownloadProgress({ downloads }) {
  const [progress] = useDeviceValue(PROGRESS_KEY);
  const waiting = useOnline() ? 'Waiting its turn' : 'Waiting for a connection';
  const isArriving = (download) =>
    !isStored(download) && download.localPath === progress?.localPath;
  const total = roomUsed(downloads).bytes;
  const received =
    roomUsed(downloads.filter(isStored)).bytes +
    sumOf(downloads.filter(isArriving), ({ bytes }) => (bytes * progress.percent) / 100);

  return (
    <View style={arrange.tight}>
      <Text style={text.figureSmall}>
        {downloads.some(isArriving) ? `${formatBytes(received)} of ${formatBytes(total)}` : waiting}
      </Text>
      <ProgressBar share={received / total} label="Download progress" />
    </View>
  );
}
