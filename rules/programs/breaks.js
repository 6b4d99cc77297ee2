// A break is `{reason, from, to}`, both days included. Away, she may choose that she
// `trainsOn`, with the `equipment` that she has with her.

export const BREAK_REASONS = { ill: 'Unwell', away: 'Away', resting: 'Resting' };

export const LONGEST_BREAK_DAYS = 366;

/** The break that covers a date. Where two do, being ill or resting outweighs being away, and then the one saved last. */
export function breakOn(breaks = [], date) {
  const covering = breaks
    .filter(({ from, to }) => from <= date && date <= to)
    .sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1));
  return covering.find(({ reason }) => reason !== 'away') ?? covering[0];
}

/** Whether no workout is planned on a date. Away, she may choose to train on. */
export function isDayOff(breaks, date) {
  const current = breakOn(breaks, date);
  return Boolean(current) && !current.trainsOn;
}
