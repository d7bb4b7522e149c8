import { screen } from '@testing-library/react-native';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { openTab, pressButton, typeText } from '../support/interactions';
import { NOW } from '../support/records';
import { renderApp } from '../support/renderApp';

test('11. erasing all data empties Today and Stats', async () => {
  await renderApp({ data: createSampleData(NOW) });

  await pressButton('Settings');
  await pressButton('Erase all data');
  typeText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');

  expect(
    screen.getByText('Nothing planned. Type a task above.'),
  ).toBeOnTheScreen();
  await openTab('Stats');
  expect(
    screen.getByText('Complete a task or a focus session to see stats.'),
  ).toBeOnTheScreen();
});
