import {
  createCheck,
  createData,
  createHabit,
  createTask,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { addDays, getLocalDate } from '../../utils/dates';
import { createBreak } from '../focus/focusBreak';
import { createSession, pauseSession } from '../focus/session';
import { deriveNotifications } from './deriveNotifications';

const REMINDER = { dueTime: '15:00', reminderOn: true };
const session = createSession(
  { id: 'session', taskId: null, plannedMinutes: 25 },
  NOW,
);

function deriveFrom(data, now = NOW) {
  return deriveNotifications(
    createData({ focusBreak: null, settings: { remindersOn: true }, ...data }),
    now,
  );
}

function listDates(data) {
  return deriveFrom(data).map(({ at }) => getLocalDate(new Date(at)));
}

test('reminds of a task at its due time', () => {
  const task = createTask({ ...REMINDER, title: 'Call', dueDate: TODAY });

  expect(deriveFrom({ tasks: [task] })).toEqual([
    {
      id: `task:${TODAY}T15:00:${task.id}`,
      kind: 'task',
      at: Date.parse('2027-01-11T15:00:00-05:00'),
      title: 'Call',
    },
  ]);
});

test.each([
  ['without a time', { dueTime: null }],
  ['without a date', { dueDate: null }],
  ['with its reminder off', { reminderOn: false }],
  ['that is done', { status: 'done' }],
  ['that is due this instant', { dueTime: '10:15' }],
  ['that is overdue', { dueDate: '2027-01-10' }],
])('does not remind of a task %s', (_, fields) => {
  expect(
    deriveFrom({
      tasks: [createTask({ ...REMINDER, dueDate: TODAY, ...fields })],
    }),
  ).toEqual([]);
});

describe('the 60 slots', () => {
  const listDays = length =>
    Array.from({ length }, (_, index) => addDays(TODAY, index));
  const createTasks = dates =>
    dates.map(dueDate => createTask({ ...REMINDER, dueDate })).reverse();

  test('hold 60 reminders with no notice', () => {
    const notifications = deriveFrom({ tasks: createTasks(listDays(60)) });

    expect(notifications.map(({ kind }) => kind)).toEqual(
      Array(60).fill('task'),
    );
  });

  test('hold the nearest 59 of more, and a notice at the first left out', () => {
    const tasks = createTasks(listDays(61));

    expect(listDates({ tasks })).toEqual(listDays(60));
    expect(deriveFrom({ tasks })[59]).toMatchObject({ kind: 'refill' });
  });
});

describe('a habit', () => {
  test('gets one reminder per scheduled day', () => {
    const habit = createHabit({
      ...REMINDER,
      repeatRule: 'weekly',
      repeatDays: [3],
    });

    expect(listDates({ tasks: [habit] })).toEqual(
      Array.from({ length: 60 }, (_, index) =>
        addDays('2027-01-13', index * 7),
      ),
    );
  });

  test('gets none on a checked day', () => {
    const habit = createHabit(REMINDER);

    expect(
      listDates({
        tasks: [habit],
        habitChecks: [createCheck(habit, TODAY)],
      })[0],
    ).toBe('2027-01-12');
  });

  test('gets none on a skipped day', () => {
    const tasks = [createHabit({ ...REMINDER, skippedDates: [TODAY] })];

    expect(listDates({ tasks })[0]).toBe('2027-01-12');
  });

  test('gets none after its end date', () => {
    const tasks = [createHabit({ ...REMINDER, endDate: '2027-01-12' })];

    expect(listDates({ tasks })).toEqual([TODAY, '2027-01-12']);
  });

  test('gets none before its start', () => {
    const tasks = [createHabit({ ...REMINDER, dueDate: '2999-01-01' })];

    expect(listDates({ tasks })[0]).toBe('2999-01-01');
  });

  test("fills all 60 slots after today's time has passed", () => {
    const tasks = ['07:00', '08:00'].map(dueTime =>
      createHabit({ ...REMINDER, dueTime }),
    );
    const dates = listDates({ tasks });

    expect([dates.length, dates[0], dates[59]]).toEqual([
      60,
      '2027-01-12',
      '2027-02-10',
    ]);
  });

  test('shares the slots with tasks in order of time', () => {
    const tasks = [
      createHabit(REMINDER),
      createTask({ ...REMINDER, dueDate: '2027-01-12', dueTime: '09:00' }),
    ];

    expect(
      deriveFrom({ tasks })
        .slice(0, 3)
        .map(({ kind }) => kind),
    ).toEqual(['habit', 'task', 'habit']);
  });

  test.each([
    ['paused', { pausedOn: TODAY }],
    ['finished', { endDate: '2027-01-10' }],
  ])('that is %s gets none', (_, fields) => {
    expect(
      deriveFrom({ tasks: [createHabit({ ...REMINDER, ...fields })] }),
    ).toEqual([]);
  });
});

describe('a repeating task', () => {
  function createRent(dueDate, anchorDate = dueDate) {
    const recurrence = {
      unit: 'month',
      interval: 1,
      anchorDate,
      dayOfMonth: 1,
    };
    return createTask({ ...REMINDER, dueDate, recurrence });
  }

  test("that is overdue reminds on the series' later dates", () => {
    const tasks = [createRent('2026-12-01')];

    expect(listDates({ tasks }).slice(0, 2)).toEqual([
      '2027-02-01',
      '2027-03-01',
    ]);
  });

  test("that is postponed reminds on its new date, then on the series'", () => {
    const tasks = [createRent('2027-02-03', '2027-01-01')];

    expect(listDates({ tasks }).slice(0, 2)).toEqual([
      '2027-02-03',
      '2027-03-01',
    ]);
  });

  test('marks only the later dates as overdue', () => {
    const [first, second] = deriveFrom({ tasks: [createRent('2027-02-01')] });

    expect([first.isOverdue, second.isOverdue]).toEqual([undefined, true]);
  });
});

describe('a snooze', () => {
  const snooze = { date: TODAY, until: '2027-01-11T11:00:00-05:00' };

  test('replaces the reminder of its date', () => {
    const tasks = [createHabit({ ...REMINDER, snooze })];

    expect(
      deriveFrom({ tasks })
        .slice(0, 2)
        .map(({ at }) => at),
    ).toEqual([
      Date.parse(snooze.until),
      Date.parse('2027-01-12T15:00:00-05:00'),
    ]);
  });

  test('that has passed reminds no more', () => {
    const task = createTask({
      ...REMINDER,
      dueDate: TODAY,
      dueTime: '10:00',
      snooze,
    });

    expect(deriveFrom({ tasks: [task] }, new Date(snooze.until))).toEqual([]);
  });
});

describe("the timer's alert", () => {
  const alert = {
    id: 'focus',
    kind: 'focus',
    at: Date.parse('2027-01-11T10:40:00-05:00'),
  };

  test('has a slot within the 60, even behind 60 nearer reminders', () => {
    const tasks = Array.from({ length: 60 }, () =>
      createTask({ ...REMINDER, dueDate: TODAY, dueTime: '10:20' }),
    );
    const notifications = deriveFrom({ tasks, focusSessions: [session] });

    expect(notifications).toHaveLength(60);
    expect(notifications).toContainEqual(alert);
  });

  test('is all that remains with reminders off', () => {
    expect(
      deriveFrom({
        tasks: [createHabit(REMINDER)],
        focusSessions: [session],
        settings: { remindersOn: false },
      }),
    ).toEqual([alert]);
  });

  test('is absent while the session is paused', () => {
    expect(deriveFrom({ focusSessions: [pauseSession(session, NOW)] })).toEqual(
      [],
    );
  });

  test('is absent from its end time on', () => {
    expect(
      deriveFrom({ focusSessions: [session] }, new Date(alert.at)),
    ).toEqual([]);
  });

  test('marks the end of a break', () => {
    expect(deriveFrom({ focusBreak: createBreak(NOW) })).toEqual([
      {
        id: 'break',
        kind: 'break',
        at: Date.parse('2027-01-11T10:20:00-05:00'),
      },
    ]);
  });
});
