import { carryDismissedTokens } from './carryDismissedTokens';
import { parseLine } from './testSupport/parseLine';

/** Dismisses the date chip of `line`, and parses the last of the later `texts`. */
function parseAfterChanges(line, ...texts) {
  const dateTokens = parseLine(line).tokens.filter(
    ({ type }) => type === 'date',
  );
  const dismissedTokens = texts.reduce(
    (tokens, text, index) =>
      carryDismissedTokens(tokens, texts[index - 1] ?? line, text),
    dateTokens,
  );
  return parseLine(texts[texts.length - 1], { dismissedTokens });
}

test.each([
  ['typing on', 'snacks friday', 'snacks friday with Sam'],
  ['a deleted preposition', 'snacks on friday', 'snacks friday'],
  ['a deleted "next"', 'snacks next friday', 'snacks friday'],
  ['a deleted first word', 'buy snacks friday', 'snacks friday'],
  ['a corrected word', 'snaks friday', 'snacks friday'],
  ['a shortened phrase', 'snacks jan 15', 'snacks jan 1'],
  ['an accepted suggestion', 'snacks friday at 7', 'snacks friday at 7pm'],
])('keeps a chip dismissed through %s', (_, line, text) => {
  expect(parseAfterChanges(line, text).tokens).not.toContainEqual(
    expect.objectContaining({ type: 'date' }),
  );
});

test.each([
  ['replaced at once', ['call vet friday']],
  ['emptied', ['', 'buy snacks friday']],
  ['selected and typed over', ['c', 'call vet friday']],
  ['typed again without the phrase', ['buy snacks', 'buy snacks friday']],
])('forgets a dismissal when the line is %s', (_, texts) => {
  expect(parseAfterChanges('buy snacks friday', ...texts).dueDate).toBe(
    '2027-01-15',
  );
});

test('offers no suggestion for a dismissed phrase', () => {
  expect(
    parseAfterChanges('snacks friday', 'snacks friday box').suggestions,
  ).toEqual([]);
});
