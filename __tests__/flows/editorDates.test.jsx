import { screen } from '@testing-library/react-native';
import { openEditor, pickValue, saveTask } from '../support/editor';
import { pressButton, pressControl } from '../support/interactions';
import { createHabit, createTask, TODAY } from '../support/records';

const createUndatedTask = () =>
  createTask({ createdAt: `${TODAY}T09:00:00-05:00` });

test.each([
  ['Today', '2027-01-11'],
  ['Tomorrow', '2027-01-12'],
  ['Next week', '2027-01-18'],
])('the quick date %s is %s', async (name, expectedDate) => {
  const services = await openEditor(createUndatedTask());

  await pressControl('radio', name);

  expect((await saveTask(services)).dueDate).toBe(expectedDate);
});

describe('a time on an undated task', () => {
  test('implies tomorrow once it has passed', async () => {
    const services = await openEditor(createUndatedTask());
    await pressButton(/^Time/);

    pickValue('time', '08:00');

    expect((await saveTask(services)).dueDate).toBe('2027-01-12');
  });

  test('leaves no date when it is cleared', async () => {
    const services = await openEditor(createUndatedTask());
    await pressButton(/^Time/);

    await pressButton('Clear time');

    expect((await saveTask(services)).dueDate).toBeNull();
  });

  test('leaves nothing to discard when it is cleared', async () => {
    await openEditor(createUndatedTask());
    await pressButton(/^Time/);
    await pressButton('Clear time');

    await pressButton('Close');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('closes its picker when the date is cleared', async () => {
    await openEditor(createUndatedTask());
    await pressButton(/^Time/);

    await pressButton('Clear date');

    expect(screen.queryByLabelText('time picker')).toBeNull();
  });

  test('keeps a chosen date that equals the implied one', async () => {
    const services = await openEditor(createUndatedTask());
    await pressButton(/^Time/);
    pickValue('time', '08:00');
    await pressControl('radio', 'Tomorrow');

    pickValue('time', '16:00');

    expect((await saveTask(services)).dueDate).toBe('2027-01-12');
  });
});

describe('a habit', () => {
  test('is unchanged by opening its start picker', async () => {
    const habit = createHabit();
    const services = await openEditor(habit);

    await pressButton(/^Starts/);

    expect(await saveTask(services)).toEqual(habit);
  });

  test('can start on a past date', async () => {
    const services = await openEditor(createHabit({ dueDate: TODAY }));
    await pressButton(/^Starts/);

    pickValue('date', '2026-11-02');

    expect((await saveTask(services)).dueDate).toBe('2026-11-02');
  });

  test('stores an end date', async () => {
    const services = await openEditor(createHabit());
    await pressButton(/^Ends/);

    pickValue('date', '2027-01-20');

    expect((await saveTask(services)).endDate).toBe('2027-01-20');
  });

  test('offers no Resume that would remove a newly chosen past end', async () => {
    await openEditor(createHabit());
    await pressButton(/^Ends/);

    pickValue('date', '2027-01-08');

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('loses its end date when that is cleared', async () => {
    const services = await openEditor(createHabit({ endDate: '2027-01-20' }));

    await pressButton('Clear end date');

    expect(await saveTask(services)).not.toHaveProperty('endDate');
  });

  test('cannot be saved with a start after its end', async () => {
    await openEditor(createHabit({ endDate: '2027-01-20' }));
    await pressButton(/^Starts/);

    pickValue('date', '2027-02-01');

    expect(screen.getByRole('alert')).toHaveTextContent(/end/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
