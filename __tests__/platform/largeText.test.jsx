import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';
import { openTab, pressButton } from '../support/interactions';
import { createTask, TODAY } from '../support/records';
import { renderApp } from '../support/renderApp';

const data = { tasks: [createTask({ title: 'Report', dueDate: TODAY })] };

function setFontScale(fontScale, height = 568) {
  const window = { width: 320, height, scale: 2, fontScale };
  act(() => Dimensions.set({ window }));
}

beforeEach(() => setFontScale(2));

test('a title in a row has twice the lines at a font scale of 2', async () => {
  await renderApp({ data });
  expect(screen.getByText('Report')).toHaveProp('numberOfLines', 4);

  setFontScale(1);

  expect(screen.getByText('Report')).toHaveProp('numberOfLines', 2);
});

test("a sheet's header scales less than its content", async () => {
  await renderApp({ data });

  await pressButton('Report');

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.3);
  expect(screen.getByText('Repeat')).toHaveProp('maxFontSizeMultiplier', 2);
});

test("Focus's dial gives up height to large text", async () => {
  await renderApp({ data });
  await openTab('Focus');
  const getDigitSize = () =>
    StyleSheet.flatten(screen.getByText('25:00').props.style).fontSize;
  setFontScale(1, 700);
  const regularSize = getDigitSize();

  setFontScale(2, 700);

  expect(getDigitSize()).toBeLessThan(regularSize);
});

test("a dialog's buttons do not scroll with its message", async () => {
  await renderApp({ data });
  await pressButton('Report');

  await pressButton('Delete');

  const dialog = within(screen.getByLabelText('Delete this task?'));
  const scrollView = within(dialog.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText(/will be removed/)).toBeOnTheScreen();
  expect(scrollView.queryByText('Cancel')).toBeNull();
  expect(dialog.getByText('Cancel')).toBeOnTheScreen();
});
