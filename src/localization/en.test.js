import {
  FREE_CATEGORY_LIMIT,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_FOCUS_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_FOCUS_MINUTES,
} from '../constants/limits';
import { i18n } from './i18n';

test.each([
  ['errors.titleTooLong', [MAX_TITLE_LENGTH]],
  ['errors.nameTooLong', [MAX_CATEGORY_NAME_LENGTH]],
  ['errors.categoryLimit', [FREE_CATEGORY_LIMIT]],
  ['errors.focusLengthInvalid', [MIN_FOCUS_MINUTES, MAX_FOCUS_MINUTES]],
  ['focus.customLabel', [MIN_FOCUS_MINUTES, MAX_FOCUS_MINUTES]],
])('%s states the limits %j', (key, expectedLimits) => {
  expect(i18n.t(key).match(/\d+/g).map(Number)).toEqual(expectedLimits);
});
