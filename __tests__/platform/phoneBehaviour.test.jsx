import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  ScrollView,
  StatusBar,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  getButton,
  listRowTitles,
  openTab,
  pressButton,
  pressControl,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import { createDoneTask, createTask, TODAY } from '../support/records';
import { advanceTime, readStored, renderApp } from '../support/renderApp';

const data = { tasks: [createTask({ title: 'Report', dueDate: TODAY })] };

async function emitSystemEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await waitForAnimations();
}

describe('the keyboard', () => {
  afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

  test('hides the tab bar', async () => {
    await renderApp({ data });

    await emitSystemEvent('keyboardDidShow', {
      endCoordinates: { height: 300 },
    });

    expect(screen.queryByTestId('tab-Today')).toBeNull();
  });

  test('closes when a row opens the editor', async () => {
    await renderApp({ data });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Report');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('does not take the first tap on a chip or a row', async () => {
    await renderApp({ data });

    expect(
      screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps,
    ).toBe('handled');
  });
});

describe('the dark theme', () => {
  const darkData = { ...data, settings: { theme: 'dark' } };

  test('has a light status bar', async () => {
    await renderApp({ data: darkData });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });

  test('has a dark keyboard', async () => {
    await renderApp({ data: darkData });

    expect(screen.getByLabelText('New task')).toHaveProp(
      'keyboardAppearance',
      'dark',
    );
  });
});

describe('a screen reader', () => {
  async function runRowAction(actionName) {
    fireEvent(
      screen.getByRole('button', { name: 'Report' }),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );
    await waitForAnimations();
  }

  test('can postpone a row without a swipe', async () => {
    const services = await renderApp({ data });

    await runRowAction('postpone');

    expect(readStored(services, 'tasks')[0].dueDate).toBe('2027-01-12');
  });

  test('can delete a row without a swipe', async () => {
    await renderApp({ data });

    await runRowAction('delete');

    expect(listRowTitles()).toEqual([]);
  });

  test('hears a toast', async () => {
    await renderApp({ data });

    await pressControl('checkbox', 'Report');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Task completed',
    );
  });
});

test('dragging a sheet down closes it', async () => {
  await renderApp({ data });
  await pressButton('Report');

  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.ACTIVE },
    { state: State.END, translationY: 200 },
  ]);
  await waitForAnimations();

  expect(screen.queryByText('Edit task')).toBeNull();
});

test('a sheet drag that the system cancels leaves the sheet open', async () => {
  await renderApp({ data });
  await pressButton('Report');

  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.ACTIVE },
    { state: State.CANCELLED, translationY: 200 },
  ]);
  await waitForAnimations();

  expect(screen.getByText('Edit task')).toBeOnTheScreen();
});

test('the pinned pager responds although it is measured at its unpinned position', async () => {
  const task = createDoneTask({ completedAt: '2027-01-02T09:00:00-05:00' });
  await renderApp({ data: { tasks: [task] } });
  await openTab('Stats');
  const { props } = getButton('Previous period');
  const event = {
    persist() {},
    currentTarget: { measure: report => report(0, 0, 44, 44, 10, -900) },
    nativeEvent: { pageX: 30, pageY: 80 },
  };

  act(() => {
    props.onResponderGrant(event);
    props.onResponderMove(event);
    props.onResponderRelease(event);
  });
  await waitForAnimations();

  expect(getButton('Next period')).toBeEnabled();
});

test('a swipe that interrupts the return of the previous one shows its action', async () => {
  await renderApp({ data });
  const getHandlers = () =>
    getByGestureTestId(`swipe-${data.tasks[0].id}`).handlers;
  const dragRow = async translationX => {
    act(() => {
      getHandlers().onStart();
      getHandlers().onUpdate({ translationX });
    });
    await advanceTime(0);
  };
  await dragRow(-40);
  act(() => getHandlers().onEnd({ translationX: -40 }, true));

  await dragRow(-60);
  await waitForAnimations();

  expect(
    screen.getByText('Delete', { includeHiddenElements: true }),
  ).toBeTruthy();
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    test('closes only the top layer', async () => {
      await renderApp({ data });
      await pressButton('Report');
      await pressButton(/^Category/);

      await emitSystemEvent('hardwareBackPress');

      expect(screen.queryByText('New category')).toBeNull();
      expect(screen.getByText('Edit task')).toBeOnTheScreen();
    });

    test('asks before it drops unsaved changes', async () => {
      await renderApp({ data });
      await pressButton('Report');
      typeText('Title', 'Annual report');

      await emitSystemEvent('hardwareBackPress');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
}
