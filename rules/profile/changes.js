import { USUAL_WEEKDAYS } from '../programs/schedule.js';
import { MOST_DUMBBELLS } from './answers.js';

// These change item by item, so that "knees" ticked on one device never undoes a pregnancy noted on another.
const SHARED_LISTS = ['goEasyOn', 'dumbbellsKg'];

const without = (items, others = []) => items.filter((item) => !others.includes(item));

/**
 * Her profile after a change that she made `at` an ISO time. The server stores this, and the app
 * shows it while the change waits to be sent.
 */
export function changedProfile(profile, { added = {}, removed = {}, ...answers }, at) {
  const changed = { ...profile, ...answers };
  for (const list of SHARED_LISTS) {
    const kept = without(changed[list], removed[list]);
    changed[list] = [...kept, ...without(added[list] ?? [], kept)];
  }
  changed.dumbbellsKg = changed.dumbbellsKg.slice(0, MOST_DUMBBELLS).sort((a, b) => a - b);
  // Choosing a level again, even the same one, answers any offer to change it.
  if (answers.level && profile.level) changed.levelReviewedAt = at;
  if (answers.daysPerWeek && answers.daysPerWeek !== changed.weekdays.length) {
    changed.weekdays = USUAL_WEEKDAYS[answers.daysPerWeek];
  }
  return changed;
}

/** The change that leads from one set of stored answers to another, and touches nothing else. */
export function changeBetween(before, after) {
  const change = {};
  for (const [field, value] of Object.entries(after)) {
    if (JSON.stringify(value) === JSON.stringify(before[field])) continue;
    if (SHARED_LISTS.includes(field)) {
      change.added = { ...change.added, [field]: without(value, before[field]) };
      change.removed = { ...change.removed, [field]: without(before[field], value) };
    } else change[field] = value;
  }
  return change.weekdays ? { ...change, daysPerWeek: change.weekdays.length } : change;
}
