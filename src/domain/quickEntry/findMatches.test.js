import { expectEntry } from './testSupport/expectations';

test.each([
  [
    'can you remind me friday buy stamps',
    'can you remind me buy stamps',
    '2027-01-15',
    null,
  ],
  [
    'set a reminder at 4 call the vet',
    'set a reminder call the vet',
    '2027-01-11',
    '16:00',
  ],
  [
    'new alarm 6am thursday gym bag',
    'new alarm gym bag',
    '2027-01-14',
    '06:00',
  ],
])(
  'reads a phrase after a request as the start of the line: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test('keeps a date after a request in the title when it modifies the next word', () => {
  expectEntry('set a reminder for 23rd march meeting', {
    dueDate: '2027-03-23',
  });
});

test('applies the only date of a line after "about"', () => {
  expectEntry('remind me about march 3rd', { dueDate: '2027-03-03' });
});

test('prefers another date to one after "about"', () => {
  expectEntry('call Ann tomorrow about friday', {
    title: 'call Ann about friday',
    dueDate: '2027-01-12',
  });
});
