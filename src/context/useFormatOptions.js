import { useShallow } from 'zustand/react/shallow';
import { useAppState } from './StoreContext';

/** The options that the functions in utils/formatting take. */
export function useFormatOptions() {
  return useAppState(
    useShallow(({ locale, settings, today }) => ({
      dateOrder: locale.dateOrder,
      uses24HourClock: locale.uses24HourClock,
      weekStart: settings.weekStart,
      today,
    })),
  );
}
