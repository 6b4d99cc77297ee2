import { ICalCalendar } from 'ical-generator';
import { serverUrl } from '../server/serverUrl';

const ALERT_BEFORE_SEC = 10 * 60;

/** Hands her the event as an .ics file, which every calendar app opens. */
export async function addToCalendar({ title, notes, start, end, path }) {
  const url = `${serverUrl}/${path}`;
  const calendar = new ICalCalendar({ prodId: { company: 'Fourte', product: 'Fourte' } });
  calendar.createEvent({
    summary: title,
    description: `${notes}\n\n${url}`,
    url,
    start,
    end,
    alarms: [{ type: 'display', trigger: ALERT_BEFORE_SEC }],
  });

  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
  link.download = 'fourte-class.ics';
  link.click();
  return 'downloaded';
}
