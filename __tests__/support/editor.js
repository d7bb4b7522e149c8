import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './interactions';
import { createCategory, createTask, TODAY } from './records';
import { readStored, renderApp } from './renderApp';

export const category = createCategory();

export async function openEditor(
  task = createTask({ title: 'Report', dueDate: TODAY }),
) {
  const services = await renderApp({
    data: { tasks: [task], categories: [category] },
    prepareServices: ({ notifier }) => notifier.setPermission('granted'),
  });
  await pressButton(new RegExp(`^${task.title}`));
  return services;
}

export async function saveTask(services) {
  await pressButton('Save');
  return readStored(services, 'tasks')[0];
}

/** Chooses the option `name` in the Repeat sheet. */
export async function chooseRepeat(name) {
  await pressButton(/^Repeat/);
  await pressControl('radio', name);
  await pressButton('Done');
}

export function pickValue(mode, value) {
  fireEvent(screen.getByLabelText(`${mode} picker`), 'change', {
    target: { value },
  });
}
