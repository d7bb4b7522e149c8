import { screen } from '@testing-library/react-native';
import { pressButton, submitEntry } from '../support/interactions';
import { createHabit } from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

test('10. a fourth habit opens the paywall and is not saved', async () => {
  const tasks = [createHabit(), createHabit(), createHabit()];
  const services = await renderApp({ data: { tasks } });

  await submitEntry('meditate every day');
  expect(screen.getByText('Sorrel Premium')).toBeOnTheScreen();
  await pressButton('Close');

  expect(readStored(services, 'tasks')).toEqual(tasks);
});
