import { fireEvent, screen } from '@testing-library/react-native';
import { QuickEntryBar } from '../../src/components/entry/QuickEntryBar';
import { TaskSummary } from '../../src/components/tasks/TaskSummary';
import { FocusDial } from '../../src/screens/focus/components/FocusDial';
import {
  openTab,
  pressButton,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import {
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const data = {
  tasks: [
    ...['A', 'B', 'C'].map(title => createTask({ title, dueDate: TODAY })),
    ...['X', 'Y'].map(title => createHabit({ title })),
    createDoneTask(),
  ],
};

/** A node gets a new props object exactly when the component that owns it renders. */
async function listUpdatedNodes(runInteraction) {
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const propsByNode = new Map(listNodes().map(node => [node, node.props]));
  await runInteraction();
  return listNodes().filter(node => node.props !== propsByNode.get(node));
}

function isInside(node, Component) {
  const type = Component.type ?? Component;
  return (
    node.parent !== null &&
    (node.parent.type === type || isInside(node.parent, Component))
  );
}

function listNodesTickedBy(title) {
  return listUpdatedNodes(async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: title }));
    await advanceTime(0);
  });
}

test('a keystroke renders only the entry bar', async () => {
  await renderApp({ data });

  const nodes = await listUpdatedNodes(() =>
    typeText('New task', 'call friday'),
  );

  expect(new Set(nodes.map(node => isInside(node, QuickEntryBar)))).toEqual(
    new Set([true]),
  );
});

test.each(['B', 'X'])('ticking %s renders no other row', async title => {
  await renderApp({ data });

  const nodes = await listNodesTickedBy(title);

  const rows = nodes.filter(node => node.type === TaskSummary);
  expect(rows.map(row => row.props.row.task.title)).toEqual([title]);
});

test('a tick does not render the entry bar', async () => {
  await renderApp({ data });

  const nodes = await listNodesTickedBy('B');

  expect(nodes.some(node => isInside(node, QuickEntryBar))).toBe(false);
});

test('a timer second renders only the dial', async () => {
  await renderApp({ data });
  await openTab('Focus');
  await pressButton('Start');
  await waitForAnimations();

  const nodes = await listUpdatedNodes(() => advanceTime(1000));

  expect(new Set(nodes.map(node => isInside(node, FocusDial)))).toEqual(
    new Set([true]),
  );
});
