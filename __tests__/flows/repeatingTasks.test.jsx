import { screen } from '@testing-library/react-native';
import {
  listRowTitles,
  openTab,
  pressButton,
  pressControl,
  swipeRow,
} from '../support/interactions';
import { createTask, TODAY } from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

const rent = createTask({
  title: 'Rent',
  dueDate: TODAY,
  recurrence: { unit: 'month', interval: 1, anchorDate: TODAY, dayOfMonth: 11 },
});
const data = { tasks: [rent] };

test('the row names the repeat', async () => {
  await renderApp({ data });

  expect(
    screen.getByRole('button', { name: 'Rent, Every month' }),
  ).toBeOnTheScreen();
});

test('the toast of a completion names the next date', async () => {
  await renderApp({ data });

  await pressControl('checkbox', 'Rent');

  expect(screen.getByText('Done. Next due Thu, Feb 11')).toBeOnTheScreen();
});

test('the next occurrence is in Upcoming', async () => {
  await renderApp({ data });
  await pressControl('checkbox', 'Rent');

  await openTab('Lists');
  await pressButton(/^Upcoming/);

  expect(listRowTitles()).toEqual(['Rent']);
});

describe('a left swipe', () => {
  test.each([
    ['Skip this one', [{ dueDate: '2027-02-11', status: 'open' }]],
    ['End the series', []],
    ['Cancel', [rent]],
  ])('and "%s" store that choice', async (buttonName, expectedTasks) => {
    const services = await renderApp({ data });
    await swipeRow(rent, 'left');

    await pressButton(buttonName);

    expect(readStored(services, 'tasks')).toMatchObject(expectedTasks);
  });

  test.each(['Skip this one', 'End the series'])(
    'and "%s" can be undone',
    async buttonName => {
      const services = await renderApp({ data });
      await swipeRow(rent, 'left');
      await pressButton(buttonName);

      await pressButton('Undo');

      expect(readStored(services, 'tasks')).toEqual([rent]);
    },
  );
});
