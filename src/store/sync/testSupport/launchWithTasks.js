import {
  createServicesWith,
  launchStore,
} from '../../../../__tests__/support/launchStore';
import {
  createHabit,
  createTask,
  TODAY,
} from '../../../../__tests__/support/records';

export const REMINDER = { title: 'Call', dueDate: TODAY, dueTime: '15:00' };
export const remindedTask = createTask({ ...REMINDER, reminderOn: true });
export const remindedHabit = createHabit({ ...REMINDER, reminderOn: true });

export async function launchWithTasks({
  tasks = [],
  permission = 'granted',
} = {}) {
  const services = createServicesWith({ tasks });
  services.notifier.setPermission(permission);
  return { ...(await launchStore(services)), notifier: services.notifier };
}
