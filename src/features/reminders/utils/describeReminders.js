import { WEEKDAYS } from '@fourte/rules/basics/days';
import { listOf } from '@fourte/rules/basics/text';

export const formatHour = (hour) => `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;

/** "Monday and Thursday at 6 PM, or on your program’s own days". */
export const describeReminders = (weekdays, hour) =>
  `${listOf(weekdays.map((weekday) => WEEKDAYS[weekday]))} at ${formatHour(hour)}, or on your program’s own days`;
