import { screen } from '@testing-library/react-native';
import { pickValue } from '../support/editor';
import {
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import { createDoneTask, createSession } from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

const MINUTES_LABEL = 'Minutes, from 1 to 180';
const task = createDoneTask({ title: 'Report' });
const session = createSession({ state: 'stopped', activeSeconds: 110 });

async function openSessions(focusSessions = [session]) {
  const services = await renderApp({ data: { tasks: [task], focusSessions } });
  await openTab('Focus');
  await pressButton(/^Focus today/);
  return services;
}

async function openEditor(rowName) {
  const services = await openSessions();
  await pressButton(rowName);
  return services;
}

async function pickInRow(rowName, mode, value) {
  await pressButton(rowName);
  pickValue(mode, value);
}

test('three sessions of 1:50 read 2m each and 6m together', async () => {
  await openSessions(['a', 'b', 'c'].map(id => ({ ...session, id })));

  expect(
    screen.getAllByText(/^\d+m$/).map(text => text.props.children),
  ).toEqual(['6m', '2m', '2m', '2m']);
});

describe('editing a session', () => {
  test('shows the new length in its row', async () => {
    await openEditor(/^No task/);

    typeText(MINUTES_LABEL, '90');
    await pressButton('Save');

    expect(screen.getByTestId('session-row')).toHaveTextContent(
      /7:55 – 9:25 AM.*1h 30m/,
    );
  });

  test('links a completed task and keeps the exact seconds', async () => {
    const services = await openEditor(/^No task/);

    await pressButton('Link a task');
    await pressControl('radio', /^Report/);
    await pressButton('Save');

    expect(readStored(services, 'focusSessions')).toEqual([
      { ...session, taskId: task.id },
    ]);
  });

  test('explains a length over the limit', async () => {
    await openEditor(/^No task/);

    typeText(MINUTES_LABEL, '181');
    await pressButton('Save');

    expect(
      screen.getByText('Enter a whole number from 1 to 180.'),
    ).toBeOnTheScreen();
  });

  test('asks before it drops an edit', async () => {
    await openEditor(/^No task/);

    await pressControl('radio', '45 minutes');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the edit when the write fails', async () => {
    const services = await openEditor(/^No task/);
    typeText(MINUTES_LABEL, '90');
    services.storage.failWrites({ count: 1 });

    await pressButton('Save');

    expect(screen.getByLabelText(MINUTES_LABEL)).toHaveDisplayValue('90');
  });
});

describe('deleting a session', () => {
  test('removes its row', async () => {
    await openEditor(/^No task/);

    await pressButton('Delete session');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const services = await openEditor(/^No task/);
    await pressButton('Delete session');

    await pressButton('Undo');

    expect(readStored(services, 'focusSessions')).toEqual([session]);
  });
});

describe('adding a session', () => {
  test('stores it at the chosen date and time', async () => {
    const services = await openEditor('Add a session');

    await pickInRow(/^Date/, 'date', '2027-01-04');
    await pickInRow(/^Ended at/, 'time', '21:30');
    await pressButton('Save');

    expect(readStored(services, 'focusSessions')[1]).toMatchObject({
      endedAt: '2027-01-04T21:30:00-05:00',
      activeSeconds: 1500,
    });
  });

  test('says on which day it counts', async () => {
    await openEditor('Add a session');

    await pickInRow(/^Date/, 'date', '2027-01-10');
    await pressButton('Save');

    expect(
      screen.getByText('Added 25m of focus for yesterday'),
    ).toBeOnTheScreen();
  });

  test('explains an end in the future', async () => {
    await openEditor('Add a session');

    await pickInRow(/^Ended at/, 'time', '21:30');
    await pressButton('Save');

    expect(
      screen.getByText('Choose a time that has already passed.'),
    ).toBeOnTheScreen();
  });
});
