import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  submitEntry,
  swipeRow,
} from '../support/interactions';
import { createCategory, createCheck, createHabit } from '../support/records';
import { renderApp } from '../support/renderApp';

describe.each([
  '🧘‍♀️ yoga',
  'قراءة كتاب',
  '<b>bold</b>',
  '{{count}}',
  '$t(common.ok)',
  '$& $1',
])('the text %s', text => {
  test('stays as typed in a row', async () => {
    await renderApp();

    await submitEntry(`${text} today`);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('stays as typed in a dialog', async () => {
    const habit = createHabit({ title: text });
    await renderApp({
      data: { tasks: [habit], habitChecks: [createCheck(habit, '2027-01-10')] },
    });

    await swipeRow(habit, 'left');

    expect(
      screen.getByText(
        `“${text}” will be removed. Its 1 check-in will leave your statistics.`,
      ),
    ).toBeOnTheScreen();
  });

  test('stays as typed in the placeholder of a category', async () => {
    await renderApp({ data: { categories: [createCategory({ name: text })] } });
    await openTab('Lists');

    await pressButton(text);

    expect(screen.getByPlaceholderText(`Add to ${text}…`)).toBeOnTheScreen();
  });
});

test('a category name in another script stays as typed in a toast', async () => {
  await renderApp({
    data: { categories: [createCategory({ name: 'مشاريع' })] },
  });
  await openTab('Lists');
  await pressButton(/^Inbox/);

  await submitEntry('plan #مشاريع');

  expect(screen.getByText('Added to مشاريع')).toBeOnTheScreen();
});
