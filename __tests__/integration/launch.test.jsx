import { createTask, TODAY } from '../support/records';
import {
  createClosedPhone,
  createPhone,
  PLATFORMS,
} from './support/createPhone';

const now = '2027-01-11T10:15:00-05:00';
const task = createTask({
  title: 'Call Ana',
  dueDate: TODAY,
  dueTime: '15:00',
  reminderOn: true,
});

describe.each(PLATFORMS)('on %s', os => {
  test('index.js starts the app', async () => {
    const phone = createPhone(os, { now });

    const { screen } = await phone.openApp();

    expect(
      screen.getByText('Nothing planned. Type a task above.'),
    ).toBeTruthy();
    expect(phone.getRuntime().appName).toBe('Sorrel');
    expect(phone.getRuntime().hideSplash).toHaveBeenCalled();
  });

  test('a tap that starts the process opens its task', async () => {
    const phone = await createClosedPhone(os, { now, data: { tasks: [task] } });
    await phone.waitUntil('2027-01-11T15:01:00-05:00');
    phone.killProcess();

    await phone.tapNotification('Call Ana');
    const { screen } = await phone.openApp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Ana');
  });
});
