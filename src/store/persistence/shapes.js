import * as v from 'valibot';
import { LIST_RECORDS, SINGLE_RECORDS } from '../../domain/records';

/** Shape check by storage key. */
export const SHAPE_CHECKS = Object.fromEntries([
  ...Object.entries(LIST_RECORDS).map(([key, { hasShape }]) => [
    key,
    value => Array.isArray(value) && value.every(hasShape),
  ]),
  ...Object.entries(SINGLE_RECORDS).map(([key, { schema }]) => [
    key,
    value => v.is(schema, value),
  ]),
]);
