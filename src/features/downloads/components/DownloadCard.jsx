import { isPending, isStored } from '@fourte/rules/plans/downloads';
import Trash from '@lucide/icons/icons/trash';
import X from '@lucide/icons/icons/x';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Picture } from '@/shared/components/display/Picture';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { Notice } from '@/shared/components/status/Notice';
import { useAction } from '@/shared/hooks/useAction';
import { useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { arrange, colors, radius, sizes, text } from '@/shared/theme';
import { joinFacts, formatBytes } from '@/shared/utils/format';
import { useClassPicture } from '../hooks/useClassPicture';
import { useDownloadLock } from '../hooks/useDownloadLicense';
import { useDownloadShelf } from '../hooks/useDownloadShelf';
import { useStartDownloads } from '../hooks/useStartDownloads';
import { lessonKey } from '../utils/downloadShelf';
import { DownloadProgress } from './DownloadProgress';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';

export function DownloadCard({ download }) {
  const { classId, bytes, failure } = download;
  const navigation = useNavigation();
  const [lesson] = useDeviceValue(lessonKey(classId));
  const picture = useClassPicture(lesson);
  const lock = useDownloadLock(download);
  const isWithdrawn = useWithdrawnClasses().has(classId);
  const shelf = useDownloadShelf();
  const cancel = useAction(() => shelf.remove([classId]));
  const retry = useStartDownloads([classId]);
  const [isRemoving, setIsRemoving] = useState(false);
  const { title, durationMin } = lesson;

  return (
    <Card style={styles.card}>
      <View style={arrange.row}>
        <Tappable
          style={styles.summary}
          onPress={() => navigation.navigate('ClassDetail', { classId })}
        >
          <Picture uri={picture} style={styles.picture} />
          <View style={arrange.fill}>
            <Text style={text.subheading}>{title}</Text>
            <Text style={text.secondary}>
              {joinFacts(`${durationMin} min`, formatBytes(bytes))}
            </Text>
            {(isWithdrawn || lock) && (
              <Text style={styles.locked}>
                {isWithdrawn ? 'Taken down by the instructor' : 'Locked'}
              </Text>
            )}
          </View>
        </Tappable>
        {isStored(download) ? (
          <RoundButton icon={Trash} label={`Remove ${title}`} onPress={() => setIsRemoving(true)} />
        ) : (
          <RoundButton icon={X} label={`Cancel ${title}`} onPress={cancel.run} />
        )}
      </View>
      {isPending(download) && <DownloadProgress downloads={[download]} />}
      {failure && (
        <Notice
          tone="error"
          message={retry.failure ?? failure}
          action={{ label: retry.busy ? 'Retrying…' : 'Retry', onPress: retry.run }}
        />
      )}
      <FieldError message={cancel.failure} />
      {isRemoving && (
        <RemoveDownloadSheet
          title={title}
          download={download}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: sizes.rowGap },
  summary: { ...arrange.row, ...arrange.fill, gap: sizes.rowGap },
  picture: { width: 84, height: 64, borderRadius: radius.sm },
  locked: { ...text.captionStrong, color: colors.warm },
});
