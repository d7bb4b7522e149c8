import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TYPING_PAUSE_MS } from '../../src/components/entry/useHintAnnouncement';
import { getButton, pressButton, typeText } from '../support/interactions';
import { createCategory } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const REPEAT_NOTICE = "Sorrel can't repeat it that way.";

async function renderWithLine(text) {
  await renderApp({ data: { categories: [createCategory({ name: 'Home' })] } });
  AccessibilityInfo.announceForAccessibility.mockClear();
  typeText('New task', text);
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

describe('a suggestion', () => {
  test.each([
    ['meet Sam friday at 7', '7:00 PM'],
    ['call mom at 8', 'Tomorrow, 8:00 AM'],
    ['prep for friday meeting', 'Fri, Jan 15'],
    ['send weekly update', 'Every Monday'],
    ['buy soap #ho', 'Home'],
  ])('on "%s" applies %s when it is tapped', async (text, label) => {
    await renderWithLine(text);

    await pressButton(`Use ${label}`);

    expect(getButton(`Remove ${label}`)).toBeOnTheScreen();
  });

  test('completes a tag in the line', async () => {
    await renderWithLine('buy soap #ho');

    await pressButton('Use Home');

    expect(screen.getByLabelText('New task')).toHaveDisplayValue(
      'buy soap #Home',
    );
  });

  test('leaves a dismissed chip dismissed', async () => {
    await renderWithLine('buy soap !high #ho');
    await pressButton('Remove High');

    await pressButton('Use Home');

    expect(screen.queryByRole('button', { name: 'Remove High' })).toBeNull();
  });

  test('is absent from an ordinary line', async () => {
    await renderWithLine('call dentist tomorrow 3pm #home');

    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });
});

test.each([
  ['book club first monday of the month', REPEAT_NOTICE],
  ['take meds 8am and 8pm', 'A task has one time. Add a line for each.'],
])('"%s" shows the notice "%s"', async (text, notice) => {
  await renderWithLine(text);

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

describe('a screen reader', () => {
  test.each([
    ['meet Sam friday at 7 #ho', /^Suggested: .*7:00 PM/],
    ['swim 3 times a week', /^Sorrel can't repeat/],
  ])('hears the hint of "%s" after a pause', async (text, expectedHint) => {
    await renderWithLine(text);

    await advanceTime(TYPING_PAUSE_MS);

    expect(listAnnouncements()).toEqual([expect.stringMatching(expectedHint)]);
  });

  test('does not hear a suggestion that the next keys remove', async () => {
    await renderWithLine('meet Sam friday at 7');
    await advanceTime(TYPING_PAUSE_MS / 2);

    typeText('New task', 'meet Sam friday at 7pm');
    await advanceTime(TYPING_PAUSE_MS);

    expect(listAnnouncements()).toEqual([]);
  });

  test('hears an unchanged suggestion once', async () => {
    await renderWithLine('buy soap #h');
    await advanceTime(TYPING_PAUSE_MS);

    typeText('New task', 'buy soap #ho');
    await advanceTime(TYPING_PAUSE_MS);

    expect(listAnnouncements()).toEqual(['Suggested: Home']);
  });
});
