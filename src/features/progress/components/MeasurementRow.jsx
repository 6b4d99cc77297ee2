import { MEASURES } from '@fourte/rules/progress/measurements';
import { awaitsUpload } from '@fourte/rules/sync';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { arrange, colors, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';

export function MeasurementRow({ measurement, units, onEdit, onDelete }) {
  const date = formatDay(measurement.date, 'year');
  return (
    <Card style={styles.row}>
      <View style={arrange.fill}>
        <Text style={text.subheading}>{date}</Text>
        {MEASURES.filter(({ field }) => measurement[field]).map(({ field, label, unitIn }) => (
          <Text key={field} style={text.secondary}>
            {label} {unitIn[units].format(measurement[field])}
          </Text>
        ))}
        {awaitsUpload(measurement) && <Text style={styles.waiting}>Waiting to sync</Text>}
        <FieldError message={measurement.rejection} />
      </View>
      <RoundButton icon={Pencil} label={`Edit ${date}`} onPress={() => onEdit(measurement)} />
      <RoundButton icon={Trash} label={`Delete ${date}`} onPress={() => onDelete(measurement)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, flexGrow: 1 },
  waiting: { ...text.captionStrong, color: colors.lilac },
});
