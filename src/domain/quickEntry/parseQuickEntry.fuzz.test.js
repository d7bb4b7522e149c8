import fc from 'fast-check';
import { normalizeWhitespace } from '../../utils/text';
import { parseLine } from './testSupport/parseLine';

const RUN_OPTIONS = { seed: 20270111, numRuns: 2000 };

const FRAGMENTS = [
  'call mom café 日本語 😀 İ <b> constructor at on by for from due in the of and to',
  'today tonight tomorrow this next every other day week month daily mondays',
  'fri sat sun monday may march jan first twenty one half past quarter a an',
  'morning night noon midnight am p.m. hours minutes now between until except',
  'twice times weekly monthly end before after eod 4ish 14h30 28.1. mon/wed 2-3',
  '0 1 5 7 12 30 31st 99 0730 2027 9999 3pm 3:30 2-4pm 12/3 2/30 2027-02-01',
  '! !! !high #health #new #1 # https://example.org/3/4 kim@friday.example',
].flatMap(line => line.split(' '));
const SEPARATORS = [
  ' ',
  ' ',
  ' ',
  ' ',
  ' ',
  ' ',
  '',
  ', ',
  '.',
  '-',
  ' (',
  ') ',
  '"',
  '\n',
  '\u00A0',
];

const grammarLine = fc
  .array(
    fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(...SEPARATORS)),
    { maxLength: 14, size: 'max' },
  )
  .map(pairs => pairs.flat().join(''));
const anyLine = fc.oneof(
  { arbitrary: grammarLine, weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const anyOptions = fc.record({
  now: fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  }),
  dateOrder: fc.constantFrom('MDY', 'DMY'),
  uses24HourClock: fc.boolean(),
  weekStart: fc.constantFrom(0, 1, 6),
});

function assertForAnyLine(checkResult) {
  fc.assert(
    fc.property(anyLine, anyOptions, (line, options) => {
      checkResult(parseLine(line, options), line, options);
    }),
    RUN_OPTIONS,
  );
}

// A word inside a tag leaves the title with the tag.
function listTitleWords(text) {
  return text
    .replace(/#[^\s"(),]*/g, '')
    .match(/call|mom|café|日本語|😀|constructor/g);
}

test('returns a real date and time, or null', () => {
  assertForAnyLine(({ dueDate, dueTime }) => {
    expect(dueDate && new Date(dueDate).toISOString().slice(0, 10)).toBe(
      dueDate,
    );
    expect(String(dueTime)).toMatch(/^(null|([01]\d|2[0-3]):[0-5]\d)$/);
  });
});

test('returns ordered, disjoint tokens of distinct types that slice the input', () => {
  assertForAnyLine(({ tokens }, line) => {
    expect(new Set(tokens.map(({ type }) => type)).size).toBe(tokens.length);
    tokens.forEach(({ text, startIndex, endIndex }, index) => {
      expect(line.slice(startIndex, endIndex)).toBe(text);
      expect(endIndex).toBeGreaterThan(startIndex);
      expect(startIndex).toBeGreaterThanOrEqual(
        tokens[index - 1]?.endIndex ?? 0,
      );
    });
  });
});

test('keeps every word that no phrase can contain', () => {
  assertForAnyLine(({ title }, line) => {
    expect(listTitleWords(title)).toEqual(listTitleWords(line));
  });
});

test('returns the whole line once every chip is dismissed', () => {
  assertForAnyLine((entry, line, options) => {
    const dismissedTokens = [];
    let { title, tokens } = entry;
    while (tokens.length > 0) {
      dismissedTokens.push(...tokens);
      ({ title, tokens } = parseLine(line, { ...options, dismissedTokens }));
    }

    expect(title).toBe(normalizeWhitespace(line));
  });
});

test('parses the text of a suggestion to what its chip shows', () => {
  assertForAnyLine(({ suggestions }, _, options) => {
    suggestions.forEach(({ kind, text, ...fields }) => {
      expect(parseLine(text, options)).toMatchObject(fields);
    });
  });
});

test('loses no word of the title to a suggestion', () => {
  assertForAnyLine(({ suggestions }, line, options) => {
    suggestions.forEach(({ text }) => {
      const { title } = parseLine(text, options);

      expect(listTitleWords(title)).toEqual(listTitleWords(line));
    });
  });
});

test('offers at most three suggestions, each with its own text', () => {
  assertForAnyLine(({ suggestions }, line) => {
    const texts = [line, ...suggestions.map(({ text }) => text)];

    expect(suggestions.length).toBeLessThanOrEqual(3);
    expect(new Set(texts).size).toBe(texts.length);
  });
});

test('gives a repeating task a first date, and a habit no end before its start', () => {
  assertForAnyLine(({ dueDate, recurrence, endDate }) => {
    expect(recurrence !== null && dueDate === null).toBe(false);
    expect(endDate !== null && endDate < (dueDate ?? '')).toBe(false);
  });
});

test('drops a token once it is dismissed', () => {
  assertForAnyLine(({ tokens }, line, options) => {
    tokens.forEach(token => {
      const result = parseLine(line, { ...options, dismissedTokens: [token] });

      expect(result.tokens).not.toContainEqual(token);
    });
  });
});

test.each([
  'a',
  ' ',
  '.',
  '(',
  '1 ',
  'a.',
  'at 1 ',
  'every mon, ',
  '#a ',
  '5pm-',
])('finds the last token after 10,000 characters of %j', fragment => {
  const paste = fragment.repeat(10000 / fragment.length);

  expect(parseLine(`task ${paste} tomorrow`).dueDate).toBe('2027-01-12');
});
