import { expectEntry } from './testSupport/expectations';
import { parseLine } from './testSupport/parseLine';

function listSuggestedTexts(line, options) {
  return parseLine(line, options).suggestions.map(({ text }) => text);
}

test.each([
  'prep for Monday meeting',
  'buy Sunday roast',
  'buy sunday morning paper',
  'call Bob re: Dec 3 invoice',
  'pay 10/12 invoice',
  'buy 1/2 ham',
  'give Jan 20 bucks',
  'email notes from friday',
  'move Tuesday meeting to Thursday',
  'clean garage sat',
  'send mondays notes',
  'write monthly report',
  'daily vitamins',
  'i hate mondays',
  'plan my weekends',
  'switch billing to yearly',
])('sets nothing for a phrase that may name the task: %s', line => {
  expectEntry(line, {});
});

test.each([
  ['buy Sunday roast', ['buy Sunday roast on sunday']],
  ['flight 1-22 at 6pm', ['flight on 1-22 at 6pm', 'flight 1-22 at 6pm today']],
  ['pay 10/12 invoice', ['pay 10/12 invoice on 10/12']],
  ['email notes from friday', ['email notes from friday on friday']],
  ['move it to tomorrow', ['move it to tomorrow tomorrow']],
  [
    'move Tuesday meeting to Thursday',
    [
      'move Tuesday meeting to Thursday on thursday',
      'move Tuesday meeting to Thursday on tuesday',
    ],
  ],
  ['clean garage sat', ['clean garage on sat']],
  [
    'doctor on the 15th bring forms',
    ['doctor on the 15th bring forms on the 15th'],
  ],
])('suggests a date that may name the task: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test.each([
  [
    'prep for Friday meeting at 3pm',
    'prep for Friday meeting',
    '2027-01-15',
    '15:00',
  ],
  [
    'move dentist to friday 3pm',
    'move dentist to friday',
    '2027-01-15',
    '15:00',
  ],
  [
    'move dentist to march 3 at 3pm',
    'move dentist to march 3',
    '2027-03-03',
    '15:00',
  ],
  ['dinner sat with Tom at 7', 'dinner sat with Tom', '2027-01-16', '19:00'],
])(
  'applies a suggested weekday, or a date after "to", beside a time: %s',
  (line, title, dueDate, dueTime) => {
    expectEntry(line, { title, dueDate, dueTime });
  },
);

test('keeps the time as text beside any other suggested date', () => {
  expectEntry('buy 1/2 ham at 5pm', {});
});

test.each([
  [
    'buy 1/2 ham at 5pm',
    ['buy 1/2 ham at 5pm on 1/2', 'buy 1/2 ham at 5pm today'],
  ],
  [
    'dentist 21st with Sam 10am',
    [
      'dentist 21st with Sam 10am on 21st',
      'dentist 21st with Sam 10am tomorrow',
    ],
  ],
])('suggests that time with and without the date: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test.each([
  ['meet Sam friday at 7', ['meet Sam friday at 7pm']],
  ['dinner with Sam friday at 7', ['dinner with Sam friday at 7am']],
  ['call mom at 8', ['call mom at 8am']],
  ['call at seven', ['call at seven am']],
  ['call 7ish', ['call 7am']],
  ["call at 7 o'clock", ["call at 7 o'clock am"]],
  ['meeting 7-9 tomorrow', ['meeting 7pm-9 tomorrow']],
])('suggests the other half of the day for 5 to 11: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test.each([
  ['call Ann monday 5pm', ['call Ann today 5pm']],
  ['call Ann on monday', ['call Ann today']],
  ['prep for Monday meeting at 3pm', ['prep for Monday meeting at 3pm today']],
])("suggests Today for today's weekday: %s", (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test('keeps "tomorrow" as the next day before 04:00', () => {
  expectEntry(
    'email tutor tomorrow 9am',
    { title: 'email tutor', dueDate: '2027-01-13', dueTime: '09:00' },
    { now: new Date('2027-01-12T00:40:00') },
  );
});

test.each([['email tutor tomorrow 9am', ['email tutor today 9am']]])(
  'suggests Today for "tomorrow" before 04:00: %s',
  (line, texts) => {
    expect(
      listSuggestedTexts(line, { now: new Date('2027-01-12T00:40:00') }),
    ).toEqual(texts);
  },
);

test.each([
  ['train tomorrow 1430', 'train 1430', '2027-01-12'],
  ['pay Sam tomorrow 20', 'pay Sam 20', '2027-01-12'],
])(
  'keeps another number after a date in the title: %s',
  (line, title, dueDate) => {
    expectEntry(line, { title, dueDate });
  },
);

test.each([
  ['train tomorrow 1430', ['train tomorrow at 14:30']],
  ['standup 9.30 tomorrow', ['standup at 9:30 tomorrow']],
  ["dinner at 7 Luigi's", ["dinner at 7:00 Luigi's"]],
  ['pay Sam tomorrow 12.50', ['pay Sam tomorrow at 12:50']],
])('suggests a number that may be a time: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test('applies the date beside a suggested repeat', () => {
  expectEntry('send weekly update friday', {
    title: 'send weekly update',
    dueDate: '2027-01-15',
  });
});

test.each([
  ['daily vitamins', ['daily vitamins every day']],
  ['write monthly report', ['write monthly report every month']],
  ['plan weekdays menu', ['plan weekdays menu on weekdays']],
  ['drink 8 glasses a day', ['drink 8 glasses a day every day']],
  ['gym tue and thu 6pm', ['gym every tue and thu 6pm']],
  ['gym mon-fri', ['gym every mon-fri']],
  ['recurring call friday', ['recurring call friday every week']],
])('suggests a repeat that is not applied: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test.each([
  [
    'take meds 8am and 8pm every day',
    ['take meds 8am every day', 'take meds 8pm every day'],
  ],
  ['meds 7 and 9pm', ['meds at 7', 'meds 9pm']],
  ['class mon 9am and wed 5pm', ['class mon 9am', 'class wed 5pm']],
  [
    'brush teeth morning and evening',
    ['brush teeth every morning', 'brush teeth every evening'],
  ],
])('suggests each of several times alone: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test.each([
  ['buy beans #he', ['buy beans #Health']],
  ['sketch #si tomorrow', ['sketch #Side-Project tomorrow']],
])('completes an unknown tag: %s', (line, texts) => {
  expect(listSuggestedTexts(line)).toEqual(texts);
});

test.each([['pack #k', ['pack #Kids-stuff']]])(
  'completes a tag without the symbols of the name: %s',
  (line, texts) => {
    expect(
      listSuggestedTexts(line, {
        categories: [{ id: 'kids', name: "👶 Kid's stuff" }],
      }),
    ).toEqual(texts);
  },
);

test.each([
  'buy milk',
  'pay rent friday 9am !high #health',
  'dentist at 4',
  'film tonight at 8',
  'print friday menu tomorrow',
])('suggests nothing on an ordinary line: %s', line => {
  expect(listSuggestedTexts(line)).toEqual([]);
});

test.each([
  ["Friday's meeting at 3pm", ["Friday's meeting at 3pm on friday"]],
  ['tomorrow’s call at 3pm', ['tomorrow’s call at 3pm tomorrow']],
  ["print friday's slides", []],
])(
  'suggests a possessive day only for a time without a date: %s',
  (line, texts) => {
    expect(listSuggestedTexts(line)).toEqual(texts);
  },
);
