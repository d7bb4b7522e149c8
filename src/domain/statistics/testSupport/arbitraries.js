import fc from 'fast-check';
import { addDays, padTwoDigits } from '../../../utils/dates';

const TODAYS = ['2027-01-11', '2027-03-16', '2027-11-08', '2028-03-01'];
const TASK_IDS = Array.from({ length: 14 }, (_, index) => `task-${index}`);
const OFFSETS = ['-11:00', '-05:00', '+00:00', '+05:30', '+14:00'];

const taskId = fc.constantFrom(...TASK_IDS);
const repeatDays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const habitRule = fc.constantFrom('daily', 'weekdays', 'weekly');
const time = fc
  .tuple(fc.nat(23), fc.nat(59), fc.nat(59), fc.constantFrom(...OFFSETS))
  .map(parts => `T${parts.slice(0, 3).map(padTwoDigits).join(':')}${parts[3]}`);

function createOptional(arbitrary, freq = 2) {
  return fc.option(arbitrary, { freq, nil: undefined });
}

/** One or two earlier rules with gaps between them, as pauses leave. */
function createPastSchedules(date) {
  const rule = fc.record({ repeatRule: habitRule, repeatDays });
  return fc
    .tuple(
      fc.uniqueArray(date, { minLength: 4, maxLength: 4 }),
      fc.array(rule, { minLength: 1, maxLength: 2 }),
    )
    .map(([dates, rules]) => {
      const bounds = [...dates].sort();
      return rules.map((fields, index) => ({
        ...fields,
        startDate: bounds[index * 2],
        endDate: bounds[index * 2 + 1],
      }));
    });
}

function createTask(date, pastDate, timestamp) {
  const commonFields = {
    id: taskId,
    title: fc.constantFrom('Essay', 'Maths', 'Piano', 'Rent'),
    dueDate: fc.option(date, { freq: 3 }),
    categoryId: fc.constantFrom(null, 'work', 'home', 'missing'),
    repeatDays,
    createdAt: timestamp,
    pastSchedules: createOptional(createPastSchedules(date)),
  };
  const openFields = {
    ...commonFields,
    status: fc.constant('open'),
    completedAt: fc.constant(null),
    repeatRule: fc.constant('none'),
  };
  const doneTask = fc.record({
    ...openFields,
    status: fc.constant('done'),
    completedAt: timestamp,
  });
  const repeatingTask = fc.record({
    ...openFields,
    dueDate: date,
    recurrence: fc.record({
      unit: fc.constantFrom('day', 'week', 'month', 'year'),
      interval: fc.integer({ min: 2, max: 3 }),
      anchorDate: date,
    }),
  });
  const habit = fc.record({
    ...openFields,
    repeatRule: habitRule,
    skippedDates: createOptional(fc.uniqueArray(date).map(list => list.sort())),
    pausedOn: createOptional(pastDate),
    endDate: createOptional(date),
  });
  return fc.oneof(
    fc.record(openFields),
    repeatingTask,
    { arbitrary: doneTask, weight: 3 },
    { arbitrary: habit, weight: 3 },
  );
}

function createData(today, dayCount) {
  const createDate = max =>
    fc.integer({ min: -dayCount, max }).map(offset => addDays(today, offset));
  const date = createDate(2);
  const timestamp = fc.tuple(date, time).map(parts => parts.join(''));
  const check = fc
    .tuple(taskId, date, fc.constantFrom(0, 0, 0, 2), time)
    .map(([id, day, delayDays, checkTime]) => ({
      id: id + day,
      taskId: id,
      date: day,
      checkedAt: addDays(day, delayDays) + checkTime,
    }));
  const session = fc
    .record({
      taskId: fc.option(taskId),
      endedAt: timestamp,
      activeSeconds: fc.integer({ min: 60, max: 10800 }),
      state: fc.constantFrom('completed', 'stopped', 'running', 'paused'),
    })
    .map(fields =>
      ['running', 'paused'].includes(fields.state)
        ? { ...fields, endedAt: null }
        : fields,
    );
  return fc.record({
    tasks: fc.uniqueArray(createTask(date, createDate(0), timestamp), {
      selector: ({ id }) => id,
      maxLength: 12,
      size: 'max',
    }),
    habitChecks: fc.uniqueArray(check, {
      selector: ({ id }) => id,
      maxLength: 70,
      size: 'max',
    }),
    categories: fc.constant([
      { id: 'work', sortOrder: 1 },
      { id: 'home', sortOrder: 0 },
    ]),
    focusSessions: fc.array(session, { maxLength: 24, size: 'max' }),
  });
}

/** `{ today, data, options }`, with dangling references and records after today. */
const STATISTICS_CASE = fc
  .tuple(fc.constantFrom(...TODAYS), fc.constantFrom(6, 10, 20, 70, 800))
  .chain(([today, dayCount]) =>
    fc.record({
      today: fc.constant(today),
      data: createData(today, dayCount),
      options: fc.record({
        range: fc.constantFrom('7d', '30d', '12m'),
        pageIndex: fc.constantFrom(0, 0, 1, 2),
        now: fc.constant(new Date(`${today}T23:30:00`)),
        weekStart: fc.constantFrom(0, 1),
      }),
    }),
  );

export function assertProperty(assertCase) {
  fc.assert(fc.property(STATISTICS_CASE, assertCase), {
    seed: 20270111,
    numRuns: 100,
  });
}
