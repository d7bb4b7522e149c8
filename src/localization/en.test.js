import {
  FREE_CATEGORY_LIMIT,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_FOCUS_MINUTES,
  MAX_TITLE_LENGTH,
  MIN_FOCUS_MINUTES,
} from '../constants/limits';
import en from './en.json';
import { i18n } from './i18n';

const USER_TEXT_PLACEHOLDER = /\{\{(title|name)\}\}/;

function listStrings(node) {
  return typeof node === 'string'
    ? [node]
    : Object.values(node).flatMap(listStrings);
}

test.each(listStrings(en).filter(text => USER_TEXT_PLACEHOLDER.test(text)))(
  'user text is the last placeholder in: %s',
  text => {
    expect(text.search(USER_TEXT_PLACEHOLDER)).toBe(text.lastIndexOf('{{'));
  },
);

test.each([
  ['errors.titleTooLong', [MAX_TITLE_LENGTH]],
  ['errors.nameTooLong', [MAX_CATEGORY_NAME_LENGTH]],
  ['errors.categoryLimit', [FREE_CATEGORY_LIMIT]],
  ['errors.focusLengthInvalid', [MIN_FOCUS_MINUTES, MAX_FOCUS_MINUTES]],
  ['focus.customLabel', [MIN_FOCUS_MINUTES, MAX_FOCUS_MINUTES]],
])('%s states the limits %j', (key, expectedLimits) => {
  expect(i18n.t(key).match(/\d+/g).map(Number)).toEqual(expectedLimits);
});
