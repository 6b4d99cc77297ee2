import { countOf } from '@fourte/rules/basics/text';
import { MEASURES } from '@fourte/rules/progress/measurements';
import { awaitsUpload } from '@fourte/rules/sync';
import Pencil from '@lucide/icons/icons/pencil';
import Ruler from '@lucide/icons/icons/ruler';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { ListPage } from '@/shared/components/layout/ListPage';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { progressCopy } from '@/shared/copy/progress';
import { useColumnCount } from '@/shared/hooks/useFormFactor';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { AddMeasurementButton } from '../components/AddMeasurementButton';
import { MeasurementSheet } from '../components/MeasurementSheet';
import { useMeasurements } from '../hooks/useMeasurements';

function MeasurementRow({ measurement, units, onEdit, onDelete }) {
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

export function MeasurementsScreen() {
  const { measurements, remove } = useMeasurements();
  const { units } = useProfile().profile;
  const columns = useColumnCount(2);
  const [toEdit, setToEdit] = useState(null);
  const [toDelete, setToDelete] = useState(null);

  return (
    <>
      <ListPage
        back
        eyebrow={countOf(measurements.length, 'entry', 'entries')}
        title="Measurements"
        items={[...measurements].reverse()}
        renderItem={(measurement) => (
          <MeasurementRow
            measurement={measurement}
            units={units}
            onEdit={setToEdit}
            onDelete={setToDelete}
          />
        )}
        columns={columns}
        empty={<EmptyCard icon={Ruler} {...progressCopy.noMeasurements} />}
      >
        <OfflineNotice message={progressCopy.offline} />
        <AddMeasurementButton />
      </ListPage>
      {toEdit && <MeasurementSheet measurement={toEdit} onClose={() => setToEdit(null)} />}
      {toDelete && (
        <ConfirmSheet
          destructive
          title="Delete this measurement?"
          message={`Your entry for ${formatDay(toDelete.date, 'year')} will be removed from your charts.`}
          confirmLabel="Delete"
          onConfirm={() => remove(toDelete.id)}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, flexGrow: 1 },
  waiting: { ...text.captionStrong, color: colors.lilac },
});
