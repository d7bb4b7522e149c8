import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { MAX_YEAR, MIN_YEAR } from '../constants/limits';

const CENTERED_STYLE = { alignSelf: 'center' };

// In range in every zone, which keeps a date importable.
// Android's dialog is limited to 1900-2100 by default.
const MINIMUM_DATE = new Date(Date.UTC(MIN_YEAR, 0, 2));
const MAXIMUM_DATE = new Date(Date.UTC(MAX_YEAR, 11, 31));

/** iOS takes the week start and the 12/24-hour format from the system only. */
const InlinePicker = ({
  mode,
  value,
  minimumDate = MINIMUM_DATE,
  colorScheme,
  accentColor,
  onChange,
}) => {
  // The picker shows `value` as selected, and emits nothing when it is tapped.
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportInitialValue();
  }, [mode]);

  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={CENTERED_STYLE}
      {...(mode === 'date' && { minimumDate, maximumDate: MAXIMUM_DATE })}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
};

/** The Android dialog takes its colours from the activity's theme. */
const DialogPicker = ({
  mode,
  value,
  minimumDate,
  uses24HourClock,
  weekStart,
  onChange,
  onClose,
}) => {
  const getDialogOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    is24Hour: uses24HourClock,
    firstDayOfWeek: weekStart,
  }));
  const reportResult = useEffectEvent(date => {
    if (date) {
      onChange(date);
    }
    onClose();
  });

  useEffect(() => {
    // `dismiss` also calls `onDismiss`, which must not close a later picker.
    let isOpen = true;
    function handleClose(date) {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
};

/** Mount it while it is open. */
export const DateTimePicker = props =>
  Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
