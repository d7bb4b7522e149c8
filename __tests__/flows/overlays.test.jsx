import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { openSettings } from '../support/navigation';

test.each([
  ['sheet', 'Privacy', 'Close'],
  ['dialog', 'Erase all data', 'Cancel'],
])('a closed %s leaves no backdrop behind', async (_, rowName, buttonName) => {
  await openSettings();
  await pressButton(rowName);

  await pressButton(buttonName);

  expect(
    screen.queryByTestId('backdrop', { includeHiddenElements: true }),
  ).toBeNull();
});
