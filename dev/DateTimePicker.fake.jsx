import { useEffect, useEffectEvent } from 'react';
import { getLocalDate, getLocalTime, toLocalInstant } from '../src/utils/dates';

/** The browser's own input. Like the iOS picker, it reports its value on mount. */
export const FakeDateTimePicker = ({
  mode,
  value,
  minimumDate,
  colorScheme,
  onChange,
}) => {
  const parts = { date: getLocalDate(value), time: getLocalTime(value) };
  const min = minimumDate && getLocalDate(minimumDate);
  const style = {
    margin: '0 16px 12px 52px',
    padding: '8px 12px',
    borderRadius: 12,
    colorScheme,
    color: 'FieldText',
    background: '#8882',
    font: '16px system-ui',
  };
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  const reportChange = ({ target }) => {
    if (target.value && !(target.value < min)) {
      const { date, time } = { ...parts, [mode]: target.value };
      onChange(toLocalInstant(date, time));
    }
  };

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={parts[mode]}
      min={min}
      style={style}
      onChange={reportChange}
    />
  );
};
