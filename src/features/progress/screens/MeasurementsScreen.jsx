import { countOf } from '@fourte/rules/basics/text';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { ListPage } from '@/shared/components/layout/ListPage';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { progressCopy } from '@/shared/copy/progress';
import { useColumnCount } from '@/shared/hooks/useColumnCount';
import { useProfile } from '@/shared/state/useProfile';
import { formatDay } from '@/shared/utils/format';
import { AddMeasurementButton } from '../components/AddMeasurementButton';
import { MeasurementRow } from '../components/MeasurementRow';
import { MeasurementSheet } from '../components/MeasurementSheet';
import { useMeasurements } from '../hooks/useMeasurements';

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
          message={`Your entry for ${formatDay(toDelete.date, 'year')} will leave your charts.`}
          confirmLabel="Delete"
          onConfirm={() => remove(toDelete.id)}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}
