import { expectEntry } from './testSupport/expectations';

test.each([
  ['book hotel march 3-5', '2027-03-03'],
  ['trip 3-5 march', '2027-03-03'],
  ['holiday june 3 to june 10', '2027-06-03'],
  ['holiday from monday to wednesday', '2027-01-18'],
  ['wfh thursday and friday', '2027-01-14'],
  ['camp sat and sun', '2027-01-16'],
])(
  'applies the first day of a range or pair and keeps its words: %s',
  (line, dueDate) => {
    expectEntry(line, { dueDate });
  },
);

test.each([
  'prep for monday and tuesday meetings',
  'email notes from thursday and friday',
])('applies no day of a pair that names the task: %s', line => {
  expectEntry(line, {});
});

test('reads "from A to B" as a change after a verb such as move', () => {
  expectEntry('move dentist from tuesday to thursday at 3', {
    title: 'move dentist from tuesday to thursday',
    dueDate: '2027-01-14',
    dueTime: '15:00',
  });
});

test.each([
  ['dentist tuesday at 3pm next week', 'dentist', '2027-01-19', '15:00'],
  ['next week dentist on tuesday', 'dentist', '2027-01-19', null],
])(
  'joins a weekday with a separate "next week": %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);
