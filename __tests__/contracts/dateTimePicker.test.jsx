import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/adapters/DateTimePicker';

// Jest resolves the iOS files, in which the Android API is an empty stub.
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () => ({ DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }),
);

const VALUE = new Date(2027, 0, 11, 9);
const PICKED_VALUE = new Date(2027, 0, 15, 9);

function renderPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.0');
  const calls = [];
  const createPicker = (label = '') => (
    <DateTimePicker
      mode="date"
      value={new Date(VALUE)}
      colorScheme="dark"
      accentColor="green"
      uses24HourClock
      weekStart={1}
      onChange={date => calls.push([`change${label}`, date])}
      onClose={() => calls.push([`close${label}`])}
    />
  );
  render(createPicker());
  return { calls, rerender: label => screen.rerender(createPicker(label)) };
}

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('DateTimePicker on iOS', () => {
  test('shows a themed inline calendar', () => {
    renderPicker('ios');

    expect(screen.root.props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
      accentColor: 'green',
      date: VALUE.getTime(),
    });
  });

  test('reports the initial value once, then each change', () => {
    const { calls, rerender } = renderPicker('ios');
    rerender();
    fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: PICKED_VALUE.getTime() },
    });

    expect(calls).toEqual([
      ['change', VALUE],
      ['change', PICKED_VALUE],
    ]);
  });
});

describe('DateTimePicker on Android', () => {
  test('opens one dialog with the week start and clock format', () => {
    const { calls, rerender } = renderPicker('android');
    rerender();

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date', value: VALUE, is24Hour: true, firstDayOfWeek: 1 }],
    ]);
    expect(calls).toEqual([]);
  });

  test('calls the latest onChange, then onClose, on OK', () => {
    const { calls, rerender } = renderPicker('android');
    rerender('Latest');
    getDialog().onValueChange({}, PICKED_VALUE);
    screen.unmount();

    expect(calls).toEqual([['changeLatest', PICKED_VALUE], ['closeLatest']]);
    expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
  });

  test.each(['onDismiss', 'onError'])('only closes on %s', callbackName => {
    const { calls } = renderPicker('android');
    getDialog()[callbackName]();

    expect(calls).toEqual([['close']]);
  });

  test('dismisses the dialog on unmount without reporting it', () => {
    const { calls } = renderPicker('android');
    screen.unmount();
    getDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(calls).toEqual([]);
  });
});
