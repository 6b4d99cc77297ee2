import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { monitorKinds } from '@/shared/copy/heartRate';
import { useProfile } from '@/shared/state/useProfile';
import { BirthYearForm } from './BirthYearForm';
import { MonitorSearch } from './MonitorSearch';

/** Finds and links a monitor. Before a new link it asks for her birth year, if that is missing. */
export function LinkMonitorSheet({ monitor, onClose }) {
  const { profile } = useProfile();
  const [isAsking, setIsAsking] = useState(!profile.birthYear && !monitor.record);
  const goOn = () => setIsAsking(false);
  return (
    <Sheet title={`Link a ${monitorKinds[monitor.kind].title}`} onClose={onClose}>
      {isAsking ? (
        <>
          <BirthYearForm submitLabel="Continue" onSaved={goOn} />
          <Button label="Skip for now" variant="quiet" onPress={goOn} />
        </>
      ) : (
        <MonitorSearch monitor={monitor} onLinked={onClose} />
      )}
    </Sheet>
  );
}
