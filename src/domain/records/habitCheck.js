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

function hasCommonShape(check) {
  return (
    typeof check.id === 'string' &&
    typeof check.taskId === 'string' &&
    typeof check.date === 'string' &&
    typeof check.checkedAt === 'string'
  );
}

export const habitCheckRecord = defineRecord(
  {
    id: idSchema,
    taskId: v.string(),
    date: dateSchema,
    checkedAt: timestampSchema,
  },
  { hasCommonShape },
);
