import { createTextResult, expectEntry } from '../testSupport/expectations';
import { parseLine } from '../testSupport/parseLine';

test.each([
  ['fix !high', 'fix', 3],
  ['fix !MED', 'fix', 2],
  ['fix !medium', 'fix', 2],
  ['fix !low', 'fix', 1],
  ['!!! fix', 'fix', 3],
  ['fix !! tap', 'fix tap', 2],
  ['fix !', 'fix', 1],
])('reads a priority: %s', (line, title, priority) => {
  expect(parseLine(line)).toMatchObject({ title, priority });
});

test.each([
  'Wow! card',
  'Wow!!',
  'a!high',
  'fix !highest',
  'fix !!!!',
  'fix !low-key',
])('keeps a mark that does not stand alone: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test.each([
  ['run #HEALTH', 'run', 'health'],
  ['sketch #sideproject', 'sketch', 'side-project'],
  ['sketch #Side-Project.', 'sketch', 'side-project'],
])(
  'matches a category ignoring case, spaces and hyphens: %s',
  (line, title, categoryId) => {
    expect(parseLine(line)).toMatchObject({ title, categoryId });
  },
);

test.each([
  ['pay #Bills', 'pay', 'Bills'],
  ['buy #café', 'buy', 'café'],
  ['study #日本語', 'study', '日本語'],
  ['read #עברית', 'read', 'עברית'],
])(
  'proposes a new category in any script, as typed: %s',
  (line, title, newCategoryName) => {
    expect(parseLine(line)).toMatchObject({ title, newCategoryName });
  },
);

test('matches a decomposed accent to a composed one', () => {
  const categories = [{ id: 'cafe', name: 'Caf\u00E9' }];

  expect(parseLine('buy #cafe\u0301', { categories }).categoryId).toBe('cafe');
});

test.each([
  ['#coop', 'second'],
  ['#co-op', 'first'],
  ['#c-oop', 'first'],
])('prefers the exact name among similar categories: %s', (tag, categoryId) => {
  const categories = [
    { id: 'first', name: 'Co-op' },
    { id: 'second', name: 'Coop' },
  ];

  expect(parseLine(`shop ${tag}`, { categories }).categoryId).toBe(categoryId);
});

test('matches an existing category whose name is digits', () => {
  const categories = [{ id: 'year', name: '2027' }];

  expect(parseLine('plan #2027', { categories }).categoryId).toBe('year');
});

test('proposes a name of 30 characters but not of 31', () => {
  expect(parseLine(`task #${'a'.repeat(30)}`).newCategoryName).toHaveLength(30);
  expect(parseLine(`task #${'a'.repeat(31)}`).tokens).toEqual([]);
});

test.each([
  'close ticket #123',
  'practise F# scale',
  'change phone #',
  "pack #kid's bag",
  'send #️⃣',
])('keeps as text: %s', line => {
  expect(parseLine(line)).toEqual(createTextResult(line));
});

test('matches a category ignoring emoji and punctuation', () => {
  expectEntry(
    'fix tap #home',
    { title: 'fix tap', categoryId: 'home' },
    { categories: [{ id: 'home', name: '🏠 Home!' }] },
  );
});

test('proposes no category named Inbox', () => {
  expectEntry('sort mail #inbox', {});
});
