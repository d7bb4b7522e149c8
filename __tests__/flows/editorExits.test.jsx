import { screen } from '@testing-library/react-native';
import { openEditor } from '../support/editor';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { openLists } from '../support/navigation';
import { createDoneTask, createTask, TODAY } from '../support/records';
import { readStored } from '../support/renderApp';

describe('closing', () => {
  test('asks nothing without changes', async () => {
    await openEditor();

    await pressButton('Close');

    expect(screen.queryByText('Edit task')).toBeNull();
  });

  test('keeps unsaved changes on Keep editing', async () => {
    await openEditor();
    typeText('Title', 'Annual report');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Annual report');
  });

  test('drops unsaved changes on Discard', async () => {
    await openEditor();
    typeText('Title', 'Annual report');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('checkbox', { name: 'Report' })).toBeOnTheScreen();
  });
});

test('Delete removes the task only after a confirmation', async () => {
  const services = await openEditor();

  await pressButton('Delete');
  expect(readStored(services, 'tasks')).toHaveLength(1);
  await pressButton('Delete');

  expect(
    screen.getByText('Nothing planned. Type a task above.'),
  ).toBeOnTheScreen();
});

test('skipping an occurrence asks before it drops unsaved changes', async () => {
  const recurrence = { unit: 'month', interval: 1 };
  await openEditor(createTask({ dueDate: TODAY, recurrence }));
  typeText('Notes', 'New account number');

  await pressButton('Delete');
  await pressButton('Skip this one');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Start focus saves the edits and runs a linked session', async () => {
  await openEditor();
  typeText('Title', 'Annual report');

  await pressButton('Start focus');

  expect(screen.getByText('Annual report')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

describe('a completed task', () => {
  function openCompletedTask() {
    const tasks = [createDoneTask({ title: 'Report' })];
    return openLists({ tasks }, 'Completed', 'Report');
  }

  test('offers no repeat, which would drop its completion', async () => {
    await openCompletedTask();

    expect(screen.queryByRole('button', { name: /^Repeat/ })).toBeNull();
  });

  test('can be reopened', async () => {
    const services = await openCompletedTask();

    await pressControl('checkbox', 'Done');

    expect(readStored(services, 'tasks')[0].status).toBe('open');
  });
});
