import { screen } from '@testing-library/react-native';
import { pressButton, submitEntry } from '../support/interactions';
import { readStored, renderApp } from '../support/renderApp';

test('9. with notifications denied, a reminder saves and Settings shows the banner', async () => {
  const services = await renderApp({
    prepareServices: ({ notifier }) => notifier.setPromptAnswer('denied'),
  });

  await submitEntry('call dentist tomorrow 3pm');
  await pressButton('Settings');

  expect(readStored(services, 'tasks')).toMatchObject([
    { title: 'call dentist', dueTime: '15:00', reminderOn: true },
  ]);
  expect(services.notifier.getPending()).toEqual([]);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
