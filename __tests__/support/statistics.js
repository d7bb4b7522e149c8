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

function readTexts(element) {
  return within(element)
    .getAllByText(/./)
    .map(text => text.props.children)
    .join(' ');
}

/** The text of a card's heading, with a space between its parts. */
export function readHeading(name) {
  return readTexts(getCard(name).getAllByRole('heading')[0]);
}

/** The text of a card's last row, which describes one day or month. */
export function readFooter(name) {
  return readTexts(getCard(name).getByTestId('card-footer'));
}

export function listCardNames() {
  return screen
    .getAllByTestId(/-card$/)
    .map(card => card.props.testID.replace('-card', ''));
}

async function fireChartGesture(gestureId, events) {
  // A gesture takes its latest callbacks after the render has been committed.
  await waitForAnimations();
  act(() => fireGestureHandler(getByGestureTestId(gestureId), events));
}

// Charts clamp a point to their nearest item.
export const LEFT_EDGE = { x: 0, y: 0 };
export const RIGHT_EDGE = { x: 10000, y: 0 };

export function tapChart(testId, point) {
  return fireChartGesture(`${testId}-tap`, [{ state: State.ACTIVE, ...point }]);
}

export function dragChart(testId, start, end) {
  return fireChartGesture(`${testId}-drag`, [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
}

/** @param {'increment' | 'decrement'} actionName */
export function adjustChart(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
