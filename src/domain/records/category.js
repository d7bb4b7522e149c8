import * as v from 'valibot';
import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { defineRecord } from './defineRecord';
import { createNameSchema, idSchema } from './fieldSchemas';

/**
 * @typedef {object} Category
 * @property {string} id
 * @property {string} name unique, ignoring case
 * @property {string} color as #RRGGBB
 * @property {number} sortOrder
 */

export const categoryRecord = defineRecord({
  id: idSchema,
  name: createNameSchema(MAX_CATEGORY_NAME_LENGTH),
  color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i, 'expected #RRGGBB')),
  sortOrder: v.pipe(v.number(), v.safeInteger()),
});
