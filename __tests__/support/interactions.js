import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { DURATIONS_MS } from '../../src/constants/tokens';
import { advanceTime } from './renderApp';

/** Waits until a ticked row has left and a closed overlay is gone. */
export function waitForAnimations() {
  return advanceTime(DURATIONS_MS.hold);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await waitForAnimations();
}

/** @param {string | RegExp} name */
export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export async function toggleSwitch(name) {
  const control = screen.getByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
  await waitForAnimations();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** @param {'Today' | 'Lists' | 'Focus' | 'Stats'} name */
export function openTab(name) {
  return pressElement(screen.getByTestId(`tab-${name}`));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types `text` in the entry bar and presses Return. */
export async function submitEntry(text) {
  typeText('New task', text);
  fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await waitForAnimations();
}

export async function pressNotification({ notifier }, id) {
  act(() => notifier.press(id));
  await waitForAnimations();
}

/** A positive `distance` swipes right. */
export async function dragHorizontally(testId, distance) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: distance / 2 },
    { state: State.END, translationX: distance },
  ]);
  await waitForAnimations();
}

export function swipeRow(task, direction) {
  return dragHorizontally(
    `swipe-${task.id}`,
    direction === 'right' ? 150 : -150,
  );
}

export function listRowTitles() {
  return screen
    .queryAllByRole('checkbox')
    .map(row => row.props.accessibilityLabel);
}
