import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { openTab, waitForAnimations } from './interactions';
import { renderApp } from './renderApp';

const CARD_HEIGHT = 300;
const VIEWPORT = { x: 0, y: 0, width: 390, height: 4000 };

/**
 * Launches the app on `data` and opens Stats, in a viewport tall enough that
 * the list mounts every card. `options` and the result are those of renderApp.
 */
export async function renderStats(data, options) {
  const services = await renderApp({ data, ...options });
  await openTab('Stats');
  const list = screen.getByTestId('stats-cards');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', VIEWPORT.width, CARD_HEIGHT);
  await mountRemainingCards();
  return services;
}

/** The list mounts one batch of cards per layout of its last card. */
export async function mountRemainingCards() {
  let cardCount = 0;
  let cards = screen.queryAllByTestId(/-card$/);
  while (cards.length > cardCount) {
    cardCount = cards.length;
    cards.forEach((card, index) => {
      const layout = {
        ...VIEWPORT,
        y: index * CARD_HEIGHT,
        height: CARD_HEIGHT,
      };
      fireEvent(card, 'layout', { nativeEvent: { layout } });
    });
    await waitForAnimations();
    cards = screen.queryAllByTestId(/-card$/);
  }
}

export function getCard(name) {
  return within(screen.getByTestId(`${name}-card`));
}

/** The text of a card's heading, with a space between its parts. */
export function readHeading(name) {
  const [heading] = getCard(name).getAllByRole('heading');
  return within(heading)
    .getAllByText(/./)
    .map(text => text.props.children)
    .join(' ');
}

export function measureChart(testId, width) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

async function fireChartGesture(gestureId, events) {
  // A gesture takes its latest callbacks after the render has been committed.
  await waitForAnimations();
  act(() => fireGestureHandler(getByGestureTestId(gestureId), events));
}

export function tapChart(testId, point) {
  return fireChartGesture(`${testId}-tap`, [{ state: State.ACTIVE, ...point }]);
}

export function dragChart(testId, startX, endX) {
  return fireChartGesture(`${testId}-drag`, [
    { state: State.BEGAN, x: startX },
    { state: State.ACTIVE, x: startX },
    { state: State.ACTIVE, x: endX },
    { state: State.END, x: endX },
  ]);
}

/** @param {'increment' | 'decrement'} actionName */
export function adjustChart(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
