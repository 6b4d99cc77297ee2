import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { PlanClassSheet } from './PlanClassSheet';

export function AddToCalendarButton({ lesson }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Add to calendar"
        icon={CalendarPlus}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlanClassSheet lesson={lesson} onClose={() => setIsOpen(false)} />}
    </>
  );
}
