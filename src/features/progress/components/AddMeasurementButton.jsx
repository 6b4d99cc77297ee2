import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { MeasurementSheet } from './MeasurementSheet';

export function AddMeasurementButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Add measurement" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && <MeasurementSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
