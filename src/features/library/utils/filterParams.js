import { CHOICE_FILTERS } from '@fourte/rules/classes/filters';

// Filters live in the route's params, which on the web are the address: ?categories=pilates,barre&express=1

export const SWITCH_LABELS = {
  express: 'Express',
  fitsMe: 'Fits me',
  noJumping: 'No jumping',
  standing: 'Standing only',
  captions: 'With captions',
  saved: 'Saved',
  notDone: 'Not done yet',
  free: 'Free',
  downloaded: 'Downloaded',
};

export const SORT_LABELS = { fit: 'Best fit', newest: 'Newest', shortest: 'Shortest' };

/** Anything in an address that isn't a known choice is left out. */
export function readFilters(params = {}) {
  const filters = {
    search: String(params.search ?? ''),
    sort: Object.keys(SORT_LABELS).find((sort) => sort === params.sort) ?? 'fit',
  };
  for (const key of Object.keys(SWITCH_LABELS)) filters[key] = ['1', 'true'].includes(params[key]);
  for (const [key, { choices }] of Object.entries(CHOICE_FILTERS)) {
    const named = String(params[key])
      .toLowerCase()
      .split(/[,\s]+/);
    filters[key] = Object.keys(choices).filter((choice) => named.includes(choice));
  }
  return filters;
}

export function toParams(changes) {
  const write = (value) => (value === true ? '1' : String(value || '') || undefined);
  return Object.fromEntries(Object.entries(changes).map(([key, value]) => [key, write(value)]));
}

/** Each thing that she has chosen, as `{key, label, without}`, where `without` is its filter's value once it is removed. */
export function listChosen(filters) {
  const choices = Object.entries(CHOICE_FILTERS).flatMap(([key, filter]) =>
    filters[key].map((choice) => ({
      key,
      label: filter.choices[choice],
      without: filters[key].filter((other) => other !== choice),
    })),
  );
  const switches = Object.entries(SWITCH_LABELS)
    .filter(([key]) => filters[key])
    .map(([key, label]) => ({ key, label }));
  const search = filters.search.trim();
  return [...choices, ...switches, ...(search ? [{ key: 'search', label: `“${search}”` }] : [])];
}
