import * as v from 'valibot';
import { SYNC_BATCH_SIZE } from '../sync.js';
import { deviceSchema } from './device.js';
import { enrollmentSchema } from './enrollment.js';
import { day, flag, instant, listUpTo, optional, slug, syncCursor, uuid } from './fields.js';
import { mealSwapSchema } from './mealSwap.js';
import { measurementSchema } from './measurement.js';
import { adjustmentSchema, breakSchema, movedWorkoutSchema } from './schedule.js';
import { shoppingItemSchema } from './shoppingItem.js';
import { workoutDraftSchema } from './workoutDraft.js';
import { workoutLogSchema } from './workoutLog.js';

const savedClassSchema = v.object({ classId: slug });

/** The option that she does in place of a filmed move, and the day on which she chose it. */
const moveChoiceSchema = v.object({ moveId: slug, optionId: slug, day });

const RECORD_SCHEMAS = {
  workoutLog: workoutLogSchema,
  workoutDraft: workoutDraftSchema,
  measurement: measurementSchema,
  shoppingItem: shoppingItemSchema,
  mealSwap: mealSwapSchema,
  enrollment: enrollmentSchema,
  movedWorkout: movedWorkoutSchema,
  break: breakSchema,
  adjustment: adjustmentSchema,
  savedClass: savedClassSchema,
  moveChoice: moveChoiceSchema,
  device: deviceSchema,
};

const version = {
  kind: v.picklist(Object.keys(RECORD_SCHEMAS), 'This kind of record can’t be saved.'),
  id: uuid,
  updatedAt: instant,
  deleted: flag(false),
};

const withoutData = v.object(version);
const editsByKind = new Map(
  Object.entries(RECORD_SCHEMAS).map(([kind, data]) => [kind, v.object({ ...version, data })]),
);

export const changeSchema = v.lazy(
  (change) => (!change?.deleted && editsByKind.get(change?.kind)) || withoutData,
);

/** Changes are checked one by one with `changeSchema`, so that a bad one never holds up the rest. */
export const syncRequestSchema = v.object({
  cursor: syncCursor,
  changes: optional(listUpTo(SYNC_BATCH_SIZE, v.unknown()), []),
});
