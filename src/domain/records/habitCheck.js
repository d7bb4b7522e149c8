import * as v from 'valibot';
import { defineRecord } from './defineRecord';
import { dateSchema, idSchema, timestampSchema } from './fieldSchemas';

/**
 * One completed day of a habit. A task has at most one check per date.
 * @typedef {object} HabitCheck
 * @property {string} id
 * @property {string} taskId
 * @property {string} date the day that the check counts on
 * @property {string} checkedAt a timestamp, on a later day for a correction
 */

export const habitCheckRecord = defineRecord({
  id: idSchema,
  taskId: v.string(),
  date: dateSchema,
  checkedAt: timestampSchema,
});
