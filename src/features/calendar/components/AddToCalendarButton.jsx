import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Button } from '@/shared/components/Button';
import { PlanClassSheet } from './PlanClassSheet';

export function AddToCalendarButton({ lesson, style }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Add to calendar"
        icon={CalendarPlus}
        variant="secondary"
        style={style}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PlanClassSheet lesson={lesson} onClose={() => setOpen(false)} />}
    </>
  );
}
