/** On a phone, the screens that she visited go with her navigator. */
export function hideHistory() {}
