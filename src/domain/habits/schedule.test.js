import {
  createHabit,
  createPastSchedule,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { toDayNumber } from '../../utils/dates';
import {
  buildSchedule,
  findNextPendingDay,
  hasHabitHistory,
  isActiveHabit,
  isPlannedStatus,
} from './schedule';
import { formatStatuses } from './testSupport/statuses';

const PAST_DAILY = createPastSchedule('2027-01-04', '2027-01-06');

test.each([
  ['daily', [], 'MMMMMMM PPPPPPP'],
  ['weekdays', [], 'MMMMM-- PPPPP--'],
  ['weekly', [0, 3], '--M---M --P---P'],
  ['none', [], '------- -------'],
])('schedules the days of the rule %s', (repeatRule, repeatDays, expected) => {
  expect(formatStatuses(createTask({ repeatRule, repeatDays }))).toBe(expected);
});

test.each([
  ['starts on dueDate', { dueDate: '2027-01-13' }, '------- --PPPPP'],
  ['is pending on a first day today', { dueDate: TODAY }, '------- PPPPPPP'],
  ['misses no first day', { dueDate: '2027-01-08' }, '-----MM PPPPPPP'],
  [
    'starts on the day it was created when undated',
    { createdAt: '2027-01-08T23:30:00-05:00' },
    '-----MM PPPPPPP',
  ],
  ['includes its end date', { endDate: '2027-01-12' }, 'MMMMMMM PP-----'],
  [
    'stops on the day of a pause',
    { pausedOn: '2027-01-08' },
    'MMMM--- -------',
  ],
  [
    'is not pending when a wrong clock dated its pause later',
    { pausedOn: '2028-01-11' },
    'MMMMMMM -------',
  ],
  [
    'is skipped on past days, today and unscheduled days',
    {
      repeatRule: 'weekdays',
      skippedDates: ['2027-01-05', '2027-01-09', TODAY],
    },
    'MSMMMS- SPPPP--',
  ],
  [
    'judges each day by the rule of that day',
    { repeatRule: 'weekly', repeatDays: [6], pastSchedules: [PAST_DAILY] },
    '-MM--M- -----P-',
  ],
  [
    'does not miss the first day of a new rule',
    { pastSchedules: [PAST_DAILY] },
    '-MM-MMM PPPPPPP',
  ],
  [
    'ends inside a past schedule',
    { pastSchedules: [PAST_DAILY], endDate: '2027-01-05' },
    '-M----- -------',
  ],
  [
    'keeps its past days as a one-off task',
    { repeatRule: 'none', pastSchedules: [PAST_DAILY] },
    '-MM---- -------',
  ],
])('a habit %s', (_, fields, expected) => {
  expect(formatStatuses(createHabit(fields))).toBe(expected);
});

test.each([
  ['outside the rule', { repeatRule: 'weekdays' }],
  ['on a skipped day', { skippedDates: ['2027-01-09'] }],
  ['in a pause', { pausedOn: '2027-01-08' }],
  ['after the end', { endDate: '2027-01-08' }],
])('a check counts as done %s', (_, fields) => {
  expect(formatStatuses(createHabit(fields), { checkedDays: [9] })[5]).toBe(
    'D',
  );
});

test('a check before the start adds no missed day', () => {
  expect(
    formatStatuses(createHabit({ dueDate: TODAY }), { checkedDays: [5] }),
  ).toBe('-D----- PPPPPPP');
});

test('done, pending and missed days are planned', () => {
  expect(
    ['done', 'skipped', 'unscheduled', 'pending', 'missed'].filter(
      isPlannedStatus,
    ),
  ).toEqual(['done', 'pending', 'missed']);
});

test.each([
  ['a habit on its last day', { endDate: TODAY }, true],
  ['a habit that starts later', { dueDate: '2027-02-01' }, true],
  ['a finished habit', { endDate: '2027-01-10' }, false],
  ['a paused habit', { pausedOn: TODAY }, false],
  ['a one-off task', { repeatRule: 'none' }, false],
])('isActiveHabit for %s', (_, fields, expected) => {
  expect(isActiveHabit(createHabit(fields), TODAY)).toBe(expected);
});

test.each([
  ['past schedules', { pastSchedules: [PAST_DAILY] }, [], true],
  ['only a check', {}, [TODAY], true],
  ['neither', {}, [], false],
])('hasHabitHistory for a task with %s', (_, fields, dates, expected) => {
  expect(hasHabitHistory(createTask(fields), new Set(dates))).toBe(expected);
});

test.each([
  [
    'passes checked and skipped days',
    { skippedDates: ['2027-01-12'] },
    toDayNumber('2027-01-13'),
  ],
  [
    'reaches a distant start',
    { dueDate: '2999-01-01' },
    toDayNumber('2999-01-01'),
  ],
  ['finds none after the end', { endDate: TODAY }, Infinity],
  ['finds none in a pause', { pausedOn: '2027-03-01' }, Infinity],
])('findNextPendingDay %s', (_, fields, expected) => {
  const schedule = buildSchedule(createHabit(fields), new Set([TODAY]));
  const todayNumber = toDayNumber(TODAY);

  expect(findNextPendingDay(schedule, todayNumber, todayNumber)).toBe(expected);
});
