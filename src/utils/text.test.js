import { compareStrings, countCharacters, normalizeWhitespace } from './text';

test('trims and collapses every kind of Unicode whitespace', () => {
  expect(normalizeWhitespace('\u00A0a\t\n b\u3000\u0085c\u2028')).toBe('a b c');
});

test('keeps the joiners of emoji and Persian text', () => {
  const text = '👩\u200D💻 می\u200Cروم';

  expect(normalizeWhitespace(text)).toBe(text);
});

test('counts a surrogate pair as one character', () => {
  expect(countCharacters('a🌱')).toBe(2);
});

test.each([
  ['09:00', '10:00', -1],
  ['10:00', '09:00', 1],
  ['09:00', '09:00', 0],
])('compares %s with %s as %i', (first, second, expected) => {
  expect(compareStrings(first, second)).toBe(expected);
});
