import { useEffect, useEffectEvent } from 'react';
import { getLocalDate, getLocalTime, toLocalInstant } from '../src/utils/dates';

/** The browser's own input. Like the iOS picker, it reports its value on mount. */
export const FakeDateTimePicker = ({ mode, value, colorScheme, onChange }) => {
  const parts = { date: getLocalDate(value), time: getLocalTime(value) };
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
    if (target.value) {
      const { date, time } = { ...parts, [mode]: target.value };
      onChange(toLocalInstant(date, time));
    }
  };

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={parts[mode]}
      style={style}
      onChange={reportChange}
    />
  );
};
