import fc from 'fast-check';
import { addDays, padTwoDigits } from '../../../utils/dates';

const TODAYS = ['2027-01-11', '2027-03-16', '2027-11-08', '2028-03-01'];
const TASK_IDS = Array.from({ length: 14 }, (_, index) => `task-${index}`);
const OFFSETS = ['-11:00', '-05:00', '+00:00', '+05:30', '+14:00'];

function createRecordArbitraries(today, dayCount) {
  const date = fc
    .integer({ min: -dayCount, max: 2 })
    .map(offset => addDays(today, offset));
  const timestamp = fc
    .tuple(date, fc.nat(23), fc.constantFrom(...OFFSETS))
    .map(
      ([day, hour, offset]) => `${day}T${padTwoDigits(hour)}:30:00${offset}`,
    );
  const taskId = fc.constantFrom(...TASK_IDS);
  const repeatDays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const habitRule = fc.constantFrom('daily', 'weekdays', 'weekly');
  const pastSchedules = fc
    .tuple(
      fc.uniqueArray(date, { minLength: 4, maxLength: 4 }),
      fc.array(fc.record({ repeatRule: habitRule, repeatDays }), {
        minLength: 1,
        maxLength: 2,
      }),
    )
    .map(([dates, rules]) => {
      const bounds = [...dates].sort();
      return rules.map((rule, index) => ({
        ...rule,
        startDate: bounds[index * 2],
        endDate: bounds[index * 2 + 1],
      }));
    });
  const task = fc
    .record({
      id: taskId,
      dueDate: fc.option(date, { freq: 3 }),
      categoryId: fc.constantFrom(null, 'work', 'home', 'missing'),
      completedAt: fc.option(timestamp, { freq: 3 }),
      repeatRule: fc.oneof(fc.constant('none'), habitRule),
      repeatDays,
      createdAt: timestamp,
      pastSchedules: fc.option(pastSchedules, { freq: 2, nil: undefined }),
    })
    .map(fields => ({
      ...fields,
      status: fields.completedAt ? 'done' : 'open',
    }));
  const check = fc.record({ taskId, date, checkedAt: timestamp });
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
  return { task, check, session };
}

function createCaseArbitrary([today, dayCount]) {
  const { task, check, session } = createRecordArbitraries(today, dayCount);
  return fc.record({
    today: fc.constant(today),
    data: fc.record({
      tasks: fc.uniqueArray(task, { selector: ({ id }) => id, maxLength: 12 }),
      habitChecks: fc.uniqueArray(check, {
        selector: ({ taskId, date }) => taskId + date,
        maxLength: 70,
        size: 'max',
      }),
      categories: fc.constant([
        { id: 'work', sortOrder: 1 },
        { id: 'home', sortOrder: 0 },
      ]),
      focusSessions: fc.array(session),
    }),
    options: fc.record({
      range: fc.constantFrom('7d', '30d', '12m'),
      pageIndex: fc.constantFrom(0, 0, 1, 2),
      now: fc.constant(new Date(`${today}T23:30:00`)),
      weekStart: fc.constantFrom(0, 1),
    }),
  });
}

/** `{ today, data, options }`, with dangling references and records after today. */
export const STATISTICS_CASE = fc
  .tuple(fc.constantFrom(...TODAYS), fc.constantFrom(6, 20, 70, 800))
  .chain(createCaseArbitrary);
