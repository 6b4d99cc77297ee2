import { MINUTE_MS } from '@fourte/rules/basics/days';

/** A live class that starts so many minutes from now, or that long ago if negative. */
export function liveSessionOf(title, minutesAhead) {
  return {
    id: title.toLowerCase().replaceAll(' ', '-'),
    title,
    description: 'Small moves and long holds. Bring a chair for balance.',
    startsAt: new Date(Date.now() + minutesAhead * MINUTE_MS).toISOString(),
    durationMin: 30,
  };
}
