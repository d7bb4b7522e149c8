import { openTab, pressControl } from '../support/interactions';
import {
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import { getCard, readFooter, renderStats } from '../support/statistics';

test('4. a streak of 3 becomes 4 when the habit is checked today', async () => {
  const habit = createHabit({ title: 'Stretch' });
  const habitChecks = ['2027-01-08', '2027-01-09', '2027-01-10'].map(date =>
    createCheck(habit, date),
  );

  await renderStats({ tasks: [habit], habitChecks });
  expect(getCard('summary').getByText('3 days')).toBeOnTheScreen();
  expect(getCard('habits').getByText('3')).toBeOnTheScreen();

  await openTab('Today');
  await pressControl('checkbox', /Stretch/);
  await openTab('Stats');
  expect(getCard('summary').getByText('4 days')).toBeOnTheScreen();
  expect(getCard('habits').getByText('4')).toBeOnTheScreen();
});

test('7. three of four tasks due today show a 75% completion rate', async () => {
  const doneTasks = [1, 2, 3].map(() => createDoneTask({ dueDate: TODAY }));

  await renderStats({ tasks: [...doneTasks, createTask({ dueDate: TODAY })] });

  expect(readFooter('completed')).toBe('Today 3 of 4 · 75%');
  expect(getCard('summary').getByText('75%')).toBeOnTheScreen();
});
