import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  getButton,
  pressButton,
  pressElement,
  submitEntry,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import { createCategory } from '../support/records';
import { readStored, relaunchApp, renderApp } from '../support/renderApp';

function getEntryInput() {
  return screen.getByLabelText('New task');
}

describe('the preview', () => {
  test.each([
    ['report friday', 'Fri, Jan 15'],
    ['report friday 3pm', '3:00 PM'],
    ['report 8am', 'Tomorrow, 8:00 AM'],
    ['report !med', 'Medium'],
    ['report #WORK', 'Work'],
    ['report #bills', 'bills · new'],
    ['report every mon and thu', 'Mon, Thu'],
    ['rent every month', 'Every month from today'],
    ['rent friday every month', 'Every month'],
    ['stretch every day until friday', 'Until Fri, Jan 15'],
  ])('"%s" shows the chip "%s"', async (text, label) => {
    await renderApp({ data: { categories: [createCategory()] } });

    typeText('New task', text);

    expect(
      screen.getByRole('button', { name: `Remove ${label}` }),
    ).toBeOnTheScreen();
  });

  test("follows the device's date order and clock", async () => {
    await renderApp({
      prepareServices: ({ deviceLocale }) =>
        deviceLocale.setPreferences({
          dateOrder: 'DMY',
          uses24HourClock: true,
        }),
    });

    typeText('New task', 'flight 12/3 3pm');

    expect(screen.getByText('Fri, 12 Mar')).toBeOnTheScreen();
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('keeps a chip dismissed while typing goes on', async () => {
    await renderApp();
    typeText('New task', 'print friday');
    await pressButton('Remove Fri, Jan 15');

    typeText('New task', 'print friday menu');

    expect(screen.queryByText('Fri, Jan 15')).toBeNull();
  });

  test('keeps a chip dismissed when the word before it is deleted', async () => {
    await renderApp();
    typeText('New task', 'call on friday');
    await pressButton('Remove Fri, Jan 15');

    typeText('New task', 'call friday');

    expect(screen.queryByText('Fri, Jan 15')).toBeNull();
  });

  test('forgets a dismissed chip when the line is replaced', async () => {
    await renderApp();
    typeText('New task', 'buy snacks friday');
    await pressButton('Remove Fri, Jan 15');

    typeText('New task', 'call vet friday');

    expect(getButton('Remove Fri, Jan 15')).toBeOnTheScreen();
  });

  test('does not repeat a title that equals the line', async () => {
    await renderApp();

    typeText('New task', ' buy  milk ');

    expect(screen.queryByText('buy milk')).toBeNull();
  });

  test('shows the title after a dismissal', async () => {
    await renderApp();
    typeText('New task', 'print friday');

    await pressButton('Remove Fri, Jan 15');

    expect(screen.getByText('print friday')).toBeOnTheScreen();
  });

  test('forgets a dismissed chip once the line is emptied', async () => {
    await renderApp();
    typeText('New task', 'print friday');
    await pressButton('Remove Fri, Jan 15');

    typeText('New task', '');
    typeText('New task', 'call friday');

    expect(screen.getByText('Fri, Jan 15')).toBeOnTheScreen();
  });
});

describe('Return', () => {
  test('empties the bar and keeps the keyboard', async () => {
    await renderApp();

    await submitEntry('water plants today');

    expect(getEntryInput()).toHaveDisplayValue('');
    expect(getEntryInput()).toHaveProp('submitBehavior', 'submit');
  });

  test.each(['buy milk\n', 'buy\n milk'])(
    'saves when the keyboard sends it as the text %j',
    async text => {
      const services = await renderApp();
      typeText('New task', 'buy milk');

      typeText('New task', text);
      await waitForAnimations();

      expect(readStored(services, 'tasks')).toMatchObject([
        { rawInput: 'buy milk' },
      ]);
    },
  );

  test('is not triggered by pasted line breaks, which become spaces', async () => {
    const services = await renderApp();

    typeText('New task', 'buy milk\r\n\r\nand eggs\n');
    await waitForAnimations();

    expect(getEntryInput().props.value).toBe('buy milk and eggs ');
    expect(readStored(services, 'tasks')).toEqual([]);
  });

  test('saves a task that survives a restart', async () => {
    const services = await renderApp();
    await submitEntry('water plants today');

    await relaunchApp(services);

    expect(
      screen.getByRole('checkbox', { name: 'water plants' }),
    ).toBeOnTheScreen();
  });

  test('does nothing on blank input', async () => {
    const services = await renderApp();

    await submitEntry('   ');

    expect(readStored(services, 'tasks')).toEqual([]);
  });

  test('keeps the keyboard on blank input', async () => {
    await renderApp();
    TextInput.prototype.blur.mockClear();

    await submitEntry('');

    expect(TextInput.prototype.blur).not.toHaveBeenCalled();
  });

  test('keeps a title of over 200 characters in the bar, with a message', async () => {
    const services = await renderApp();

    await submitEntry('a'.repeat(201));

    expect(
      screen.getByText('A title can have 200 characters. This one has 201.'),
    ).toBeOnTheScreen();
    expect(getEntryInput()).toHaveDisplayValue('a'.repeat(201));
    expect(readStored(services, 'tasks')).toEqual([]);
  });

  test('keeps the line in the bar when the write fails', async () => {
    const services = await renderApp();
    services.storage.failWrites();

    await submitEntry('water plants today');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getEntryInput()).toHaveDisplayValue('water plants today');
  });
});

describe('the category prompt', () => {
  test('leaves a declined tag in the title', async () => {
    const services = await renderApp();
    await submitEntry('pay rent #bills');

    await pressButton('Keep in title');

    expect(readStored(services, 'tasks')).toMatchObject([
      { title: 'pay rent #bills', categoryId: null },
    ]);
  });

  test('is skipped for #inbox, which stays in the title', async () => {
    const services = await renderApp();

    await submitEntry('pay rent #Inbox');

    expect(readStored(services, 'tasks')).toMatchObject([
      { title: 'pay rent #Inbox', categoryId: null },
    ]);
  });

  test('returns to the unsaved line when dismissed', async () => {
    const services = await renderApp();
    await submitEntry('pay rent #bills');

    await pressElement(
      screen.getByTestId('backdrop', { includeHiddenElements: true }),
    );

    expect(readStored(services, 'tasks')).toEqual([]);
    expect(getEntryInput()).toHaveDisplayValue('pay rent #bills');
  });
});
