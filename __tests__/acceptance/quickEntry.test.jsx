import { screen } from '@testing-library/react-native';
import { pressButton, submitEntry, typeText } from '../support/interactions';
import { readStored, renderApp } from '../support/renderApp';

test('1. a typed line becomes a dated, high-priority task in a new category', async () => {
  const services = await renderApp();

  await submitEntry('pay rent friday 9am !high #bills');
  expect(screen.getByText("Create category 'bills'?")).toBeOnTheScreen();
  await pressButton('Create');

  const [category] = readStored(services, 'categories');
  expect(category.name).toBe('bills');
  expect(readStored(services, 'tasks')).toMatchObject([
    {
      title: 'pay rent',
      dueDate: '2027-01-15',
      dueTime: '09:00',
      priority: 3,
      categoryId: category.id,
    },
  ]);
});

test('2. a time that has passed today is due tomorrow', async () => {
  const services = await renderApp({ now: new Date('2027-01-11T18:00:00') });

  await submitEntry('stretch 8am');

  expect(readStored(services, 'tasks')).toMatchObject([
    { title: 'stretch', dueDate: '2027-01-12', dueTime: '08:00' },
  ]);
});

test('3. tapping the date chip returns its word to the title', async () => {
  const services = await renderApp();

  typeText('New task', 'call mom tomorrow');
  await pressButton('Remove Tomorrow');
  expect(screen.getByText('call mom tomorrow')).toBeOnTheScreen();
  await pressButton('Save task');

  expect(readStored(services, 'tasks')).toMatchObject([
    { title: 'call mom tomorrow', dueDate: null },
  ]);
});
