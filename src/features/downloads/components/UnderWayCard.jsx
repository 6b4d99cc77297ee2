import { isPending } from '@fourte/rules/plans/downloads';
import X from '@lucide/icons/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { useAction } from '@/shared/hooks/useAction';
import { arrange, sizes, spacing, text } from '@/shared/theme';
import { useDownloadShelf } from '../hooks/useDownloadShelf';
import { DownloadProgress } from './DownloadProgress';

/** Stands where a download button was. Cancel keeps those of `downloads` that are already whole. */
export function UnderWayCard({ title, downloads }) {
  const shelf = useDownloadShelf();
  const cancel = useAction(() =>
    shelf.remove(downloads.filter(isPending).map(({ classId }) => classId)),
  );
  return (
    <Card style={styles.card}>
      <View style={arrange.fill}>
        <Text style={text.label}>{title}</Text>
        <DownloadProgress downloads={downloads} />
        <FieldError message={cancel.failure} />
      </View>
      <RoundButton icon={X} label="Cancel download" onPress={cancel.run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...arrange.row, gap: spacing.md, paddingVertical: sizes.rowGap },
});
