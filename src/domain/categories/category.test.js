import { createCategory as createRecord } from '../../../__tests__/support/records';
import { CATEGORY_COLORS } from '../../constants/tokens';
import {
  createCategory,
  findCategoryNameError,
  getLeastUsedColor,
  sortCategories,
} from './category';

const COLORS = Object.values(CATEGORY_COLORS);

test.each([
  ['whitespace alone', ' \t', 'nameEmpty'],
  ['31 characters', 'a'.repeat(31), 'nameTooLong'],
  ['the name of the Inbox', ' inBox ', 'nameReserved'],
  ['another letter case', ' CAFÉ ', 'nameDuplicate'],
  ['a decomposed accent', 'Cafe\u0301', 'nameDuplicate'],
])('refuses a name with %s', (_, name, expected) => {
  expect(findCategoryNameError(name, [createRecord({ name: 'Café' })])).toBe(
    expected,
  );
});

test('accepts a name of 30 emoji', () => {
  expect(findCategoryNameError('🌱'.repeat(30), [])).toBeNull();
});

test('picks the first colour that the fewest categories use', () => {
  const categories = [...COLORS, COLORS[0]].map(color =>
    createRecord({ color }),
  );

  expect(getLeastUsedColor(categories)).toBe(COLORS[1]);
});

test('creates a category with a trimmed name, last in the order', () => {
  const categories = [createRecord({ sortOrder: 4, color: COLORS[0] })];

  expect(
    createCategory({ id: 'new', name: ' Side  jobs ' }, categories),
  ).toEqual({
    id: 'new',
    name: 'Side jobs',
    color: COLORS[1],
    sortOrder: 5,
  });
});

test('sorts a copy by sortOrder', () => {
  const categories = Object.freeze(
    [10, 2].map(sortOrder => createRecord({ sortOrder })),
  );

  expect(sortCategories(categories)).toEqual([categories[1], categories[0]]);
});
