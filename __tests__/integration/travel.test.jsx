import { createDoneTask, createHabit } from '../support/records';
import { createPhone, PLATFORMS } from './support/createPhone';

const habit = createHabit({
  title: 'Read',
  dueTime: '23:45',
  reminderOn: true,
});
const doneTask = createDoneTask();

// [direction, timeZone, departure, the local date and offset on arrival]
const FLIGHTS = [
  ['east', 'Asia/Tokyo', '2027-01-11T18:00:00-05:00', '2027-01-12', '+09:00'],
  [
    'west',
    'Pacific/Honolulu',
    '2027-01-12T01:00:00-05:00',
    '2027-01-11',
    '-10:00',
  ],
];

describe.each(PLATFORMS)('on %s', os => {
  describe.each(FLIGHTS)('a flight %s', (_, timeZone, now, date, offset) => {
    async function flyWithAppInBackground() {
      const data = { tasks: [habit, doneTask] };
      const phone = createPhone(os, { now, data });
      await phone.openApp();
      await phone.leaveApp();
      await phone.changeTimeZone(timeZone);
      return phone;
    }

    test('checks a habit on the local date, and moves no history', async () => {
      const phone = await flyWithAppInBackground();
      const { pressControl } = await phone.openApp();

      await pressControl('checkbox', 'Read');

      const [check] = phone.readStored('habitChecks');
      expect(new Date().getTimezoneOffset()).toBe(300);
      expect([check.date, check.checkedAt.slice(19)]).toEqual([date, offset]);
      expect(phone.readStored('tasks')[1]).toEqual(doneTask);
    });

    test('reads a typed time on the local clock', async () => {
      const phone = await flyWithAppInBackground();
      const { submitEntry } = await phone.openApp();

      await submitEntry('call Ana 10pm');
      await phone.waitUntil(`${date}T22:30:00${offset}`);

      expect(phone.notifications.alerts).toMatchObject([
        { title: 'call Ana', at: Date.parse(`${date}T22:00:00${offset}`) },
      ]);
    });

    test('moves the reminders without the app being opened', async () => {
      const phone = await flyWithAppInBackground();

      await phone.waitUntil(`2027-01-13T23:59:00${offset}`);

      expect(phone.notifications.alerts.at(-1).at).toBe(
        Date.parse(`2027-01-13T23:45:00${offset}`),
      );
    });
  });
});
