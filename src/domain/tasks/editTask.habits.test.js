import {
  createDoneTask,
  createHabit,
  createTask,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { pauseHabit, resumeHabit } from '../habits/scheduleChanges';
import { formatStatuses, getJanuaryDate } from '../habits/testSupport/statuses';
import { editTask } from './editTask';

const DAILY = { repeatRule: 'daily' };
const WEEKDAYS = { repeatRule: 'weekdays' };
const NEVER = { repeatRule: 'none' };

/** @param {[number, object][]} edits each a day of January and its changes */
function applyEdits(task, ...edits) {
  return edits.reduce(
    (edited, [day, changes]) =>
      editTask(edited, changes, { today: getJanuaryDate(day), now: NOW }),
    task,
  );
}

describe('a task that becomes a habit', () => {
  test.each([null, '2027-01-02', '2027-01-20'])(
    'starts today when it was due on %s',
    dueDate => {
      const habit = applyEdits(createTask({ dueDate }), [11, DAILY]);

      expect(formatStatuses(habit)).toBe('------- PPPPPPP');
    },
  );

  test('starts on a date chosen in the same edit', () => {
    const changes = { ...DAILY, dueDate: '2027-01-08' };

    expect(formatStatuses(applyEdits(createTask(), [11, changes]))).toBe(
      '-----MM PPPPPPP',
    );
  });

  test('is open again', () => {
    expect(applyEdits(createDoneTask(), [11, DAILY])).toMatchObject({
      status: 'open',
      completedAt: null,
    });
  });
});

test.each([
  ['a new rule applies from its day', [[8, WEEKDAYS]], 'MMMM--- PPPPP--'],
  [
    'new weekly days apply from their day',
    [
      [4, { repeatRule: 'weekly', repeatDays: [2] }],
      [7, { repeatDays: [5] }],
    ],
    '-M--M-- ----P--',
  ],
  [
    'the last of two rules of one day applies',
    [
      [8, WEEKDAYS],
      [8, DAILY],
    ],
    'MMMM-MM PPPPPPP',
  ],
  ['a new title changes no day', [[8, { title: 'New' }]], 'MMMMMMM PPPPPPP'],
  ['Never keeps the past days', [[8, NEVER]], 'MMMM--- -------'],
  [
    'a rule after Never leaves the days between unscheduled',
    [
      [6, NEVER],
      [9, DAILY],
    ],
    'MM----M PPPPPPP',
  ],
  [
    'a later start drops the missed days',
    [[11, { dueDate: TODAY }]],
    '------- PPPPPPP',
  ],
  [
    'a later start cuts a past schedule',
    [
      [9, WEEKDAYS],
      [11, { dueDate: '2027-01-06' }],
    ],
    '---MM-- PPPPP--',
  ],
  [
    'a start after every past schedule drops them',
    [
      [6, WEEKDAYS],
      [11, { dueDate: '2027-01-13' }],
    ],
    '------- --PPP--',
  ],
  [
    'an earlier start extends the first rule',
    [
      [4, { dueDate: '2027-01-08' }],
      [9, WEEKDAYS],
      [11, { dueDate: '2027-01-05' }],
    ],
    '--MMM-- PPPPP--',
  ],
  [
    'a corrected start keeps the days spent as a task unscheduled',
    [
      [7, NEVER],
      [11, DAILY],
      [11, { dueDate: '2027-01-05' }],
    ],
    '--M---- PPPPPPP',
  ],
  [
    'a start and a rule in one edit both apply',
    [[11, { ...WEEKDAYS, dueDate: '2027-01-08' }]],
    '-----MM PPPPP--',
  ],
  [
    'a past end date drops the later missed days',
    [[11, { endDate: '2027-01-06' }]],
    'MMM---- -------',
  ],
  [
    'a later end date continues a running habit',
    [
      [4, { endDate: '2027-01-08' }],
      [8, { endDate: '2027-01-13' }],
    ],
    'MMMMMMM PPP----',
  ],
  [
    'removing a passed end date restarts the habit today',
    [
      [4, { endDate: '2027-01-06' }],
      [11, { endDate: null }],
    ],
    'MMM---- PPPPPPP',
  ],
])('%s', (_, edits, expected) => {
  expect(formatStatuses(applyEdits(createHabit(), ...edits))).toBe(expected);
});

test('a checked Sunday stays done after a change to Weekdays on that day', () => {
  const habit = applyEdits(createHabit(), [10, WEEKDAYS]);

  expect(formatStatuses(habit, { checkedDays: [10] })).toBe('MMMMMMD PPPPP--');
});

test('a rule that is changed during a pause applies from the Resume', () => {
  const paused = pauseHabit(createHabit(), '2027-01-06');
  const habit = resumeHabit(applyEdits(paused, [8, WEEKDAYS]), TODAY);

  expect(formatStatuses(habit)).toBe('MM----- PPPPP--');
});

test('an earlier start keeps a pause that began on the first day', () => {
  const paused = pauseHabit(
    createHabit({ dueDate: '2027-01-08' }),
    '2027-01-08',
  );
  const habit = applyEdits(resumeHabit(paused, TODAY), [
    11,
    { dueDate: '2027-01-05' },
  ]);

  expect(formatStatuses(habit)).toBe('--MM--- PPPPPPP');
});

describe('Never', () => {
  test('makes a task due today, with its time and reminder', () => {
    const fields = { dueTime: '07:00', reminderOn: true };

    expect(applyEdits(createHabit(fields), [11, NEVER])).toMatchObject({
      ...fields,
      dueDate: TODAY,
    });
  });

  test('keeps a date chosen in the same edit', () => {
    const changes = { ...NEVER, dueDate: '2027-01-20' };

    expect(applyEdits(createHabit(), [11, changes]).dueDate).toBe('2027-01-20');
  });

  test.each(['pausedOn', 'endDate'])('removes %s', name => {
    expect(
      applyEdits(createHabit({ [name]: '2027-01-08' }), [11, NEVER]),
    ).not.toHaveProperty(name);
  });
});

describe('after an edit with the clock a year ahead', () => {
  const habit = applyEdits(createHabit(), [376, WEEKDAYS]);

  test('the next rule applies from today', () => {
    const changes = { repeatRule: 'weekly', repeatDays: [3] };

    expect(formatStatuses(applyEdits(habit, [11, changes]))).toBe(
      'MMMMMMM --P----',
    );
  });

  test('any edit makes the shown rule apply from today', () => {
    expect(formatStatuses(applyEdits(habit, [11, { title: 'New' }]))).toBe(
      'MMMMMMM PPPPP--',
    );
  });

  test('any edit dates a pause today', () => {
    const paused = pauseHabit(createHabit(), '2028-01-11');

    expect(applyEdits(paused, [11, { title: 'New' }]).pausedOn).toBe(TODAY);
  });
});
